import { v5 as namedId } from "uuid";
import { debtorNames } from "../cases/caseDebtors.js";
import { formatDate } from "../dates.js";
import { searchWords } from "../search.js";
import { listInWords } from "../text.js";
import { groupSameAccounts } from "./sameAccounts.js";

const PEOPLE = ["debtor", "spouse"];

const idFrom = (...parts) => namedId(JSON.stringify(parts), namedId.URL);

function isNamed({ firstName, lastName }, name = "") {
  const words = searchWords(name);
  return [firstName, lastName].every((part) => searchWords(part).some((word) => words.includes(word)));
}

/** Which debtor each of a report's two places stands for. An uploaded report may put the joint debtor first. */
function peopleInOrder([first], names) {
  const isSwapped = first && isNamed(first, names[1]) && !isNamed(first, names[0]);
  return isSwapped ? [...PEOPLE].reverse() : PEOPLE;
}

function warningsOf({ subjects, missingFiles, bankruptcies }, names) {
  const nameOf = ({ firstName, lastName }) => `${firstName} ${lastName}`;
  const strangers = subjects.filter((subject) => !names.some((name) => isNamed(subject, name)));
  const stranger = strangers.length > 0 && {
    kind: "otherPerson",
    text: `This report covers ${listInWords(strangers.map(nameOf))}, whom the case does not name as a debtor.`,
  };
  const missing = missingFiles.map(({ bureau, isFrozen, holders: [holder] }) => {
    const whose = subjects.length > 1 && subjects[holder] ? ` for ${nameOf(subjects[holder])}` : "";
    const what = isFrozen ? "is frozen" : "returned no file";
    return {
      kind: isFrozen ? "frozen" : "missing",
      bureau,
      text: `${bureau} ${what}${whose}, so creditors may be missing.`,
    };
  });
  const earlier = bankruptcies.map(({ chapter, filedOn }) => ({
    kind: "bankruptcy",
    text: `An earlier ${chapter ? `Chapter ${chapter}` : "bankruptcy"} case is on record${filedOn ? `, filed ${formatDate(filedOn)}` : ""}.`,
  }));
  const all = [stranger, ...missing, ...earlier].filter(Boolean);
  return [...new Map(all.map((warning) => [warning.text, warning])).values()];
}

/**
 * The `tradelines` and `warnings` that a case keeps of a finished report. Of an account's number only the last four
 * digits remain. Lines of one account share an `accountId`, which is the same each time the case is given that
 * account and becomes its debt's id, so that it cannot be imported twice.
 */
export function reportFindings(reply, caseRecord) {
  const names = debtorNames(caseRecord);
  const people = peopleInOrder(reply.subjects, names);
  const timesSeen = new Map();

  const tradelines = groupSameAccounts(reply.liabilities).flatMap((group) => {
    const [fullest] = [...group].sort((a, b) => b.accountNumber.length - a.accountNumber.length);
    const accountLast4 = /\d{4}$/.exec(fullest.accountNumber.replace(/[ -]/g, ""))?.[0] ?? null;
    const key = String([fullest.creditor, accountLast4, fullest.openedOn, fullest.loanType]);
    timesSeen.set(key, (timesSeen.get(key) ?? 0) + 1);
    const accountId = idFrom(caseRecord.id, key, timesSeen.get(key));
    return group.map(({ accountNumber, holders, ...line }, place) => ({
      id: idFrom(accountId, place, line.balanceCents),
      ...line,
      accountId,
      accountLast4,
      owners: (holders.length ? holders : [0]).map((holder) => people[holder]),
    }));
  });
  return { tradelines, warnings: warningsOf(reply, names) };
}
