import { addDays, formatDate } from "../dates.js";
import { countOf } from "../text.js";
import { closureOn, countDays } from "./countDays.js";
import { deadlineRules } from "./deadlineRules.js";
import { remembered } from "./remembered.js";

const anchorWords = { petitionDate: "the petition date", first341Date: "the first 341 meeting date" };
const inWords = remembered(formatDate);

const countPeriod = remembered((ruleName, anchorDate) => {
  const { anchor, days, neverRolls } = deadlineRules[ruleName];
  const lastDay = addDays(anchorDate, days);
  const period = `${countOf(Math.abs(days), "day")} ${days < 0 ? "before" : "after"}`;
  const sum = `${period} ${anchorWords[anchor]} (${inWords(anchorDate)}) is ${inWords(lastDay)}`;
  const closure = closureOn(lastDay);
  if (!closure) return { date: lastDay, sum };
  if (neverRolls) return { date: lastDay, sum: `${sum}, a ${closure}; to be safe it is not moved` };
  const date = countDays(anchorDate, days);
  return { date, sum: `${sum}, a ${closure}, so it moves ${days < 0 ? "back " : ""}to ${inWords(date)}` };
});

/** A rule's `date` in a case, and its `basis`: the authority and the arithmetic. Null until its anchor is known. */
export function countDeadline(ruleName, caseRecord) {
  const { anchor, authority, note, endsAtMeeting } = deadlineRules[ruleName];
  if (!caseRecord[anchor]) return null;
  const { date, sum } = countPeriod(ruleName, caseRecord[anchor]);
  const { first341Date } = caseRecord;
  const isCutShort = endsAtMeeting && first341Date && first341Date < date;
  const ending = isCutShort ? `, but the 341 meeting on ${inWords(first341Date)} comes first` : "";
  return {
    date: isCutShort ? first341Date : date,
    basis: `${authority}: ${sum}${ending}.${note ? ` ${note}` : ""}`,
  };
}
