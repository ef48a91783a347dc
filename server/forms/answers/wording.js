import { gapsIn } from "../../../rules/fields/answers.js";
import { joined } from "../../../rules/forms/printedText.js";
import { inSentence, listInWords } from "../../../rules/text.js";
import { stepNamed } from "../../../rules/workflow/steps.js";

const MOST_LINES_NAMED = 6;

export const optionLabel = (field, value) => field.options.find((option) => option.value === value)?.label;

/** The needed answers that are missing, where `namesByLine` says which of the `fields` each line prints. */
export const missingAnswers = (fields, values, workflow, namesByLine, whose) =>
  Object.entries(namesByLine).flatMap(([line, names]) => {
    const gaps = gapsIn(Object.fromEntries(names.map((name) => [name, fields[name]])), values, workflow);
    return gaps.length ? `${joined([`line ${line}`, whose])}: ${listInWords(gaps.map(inSentence))}` : [];
  });

/** One gap for each thing that any of the entries lack. `lacks` maps its wording to a test of an entry. */
export const entryGaps = (entries, lacks) =>
  Object.entries(lacks).flatMap(([what, isLacking]) => {
    const lines = [...new Set(entries.filter(isLacking).map(({ line }) => line))];
    const more = lines.length > MOST_LINES_NAMED ? [`${lines.length - MOST_LINES_NAMED} more`] : [];
    const named = listInWords([...lines.slice(0, MOST_LINES_NAMED), ...more]);
    return lines.length ? `${lines.length > 1 ? "lines" : "line"} ${named}: ${what}` : [];
  });

/** The entries past those that a line has `room` for, as attachments. */
export const overflow = (line, entries, room, describe = String) =>
  entries.slice(room).map((entry) => ({ line, text: describe(entry) }));

/** An empty list or amount means "none" only once a person has gone through its step. Until then it says nothing. */
export function reviewOf({ reviewedSteps }, ...stepNames) {
  const unreviewed = stepNames
    .filter((name) => !reviewedSteps.includes(name))
    .map((name) => stepNamed(name).label);
  const isReviewed = unreviewed.length === 0;
  return {
    hasAny: (entries) => entries.length > 0 || (isReviewed ? false : null),
    amount: (cents) => cents || (isReviewed ? 0 : null),
    gaps: isReviewed
      ? []
      : [`lines with no entry: “No” or 0.00, once Next is pressed on ${listInWords(unreviewed)}`],
  };
}
