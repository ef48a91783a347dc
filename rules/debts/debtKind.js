import { describeFieldChange } from "../fields/fieldWords.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { limits } from "../limits.js";
import { invalid } from "../problems.js";
import { defineRecordKind } from "../records/defineRecordKind.js";
import { formatCount } from "../text.js";
import { assetTitle } from "../workflow/assetFields.js";
import { sectionId } from "../workflow/sectionKind.js";
import { debtFields } from "./debtFields.js";

const fields = {
  caseId: { kind: "link", label: "Case", required: true, fixed: true },
  source: {
    kind: "choice",
    label: "Source",
    initial: "manual",
    fixed: true,
    options: optionsFrom({ manual: "Entered by hand", credit: "Credit report", intake: "Questionnaire" }),
  },
  ...debtFields,
};

function describe(change, record, findRecord) {
  const words = describeFieldChange(fields, change, record);
  if (change.path[0] !== "collateralId" || !findRecord || !record.caseId) return words;
  const { assets } = findRecord("section", sectionId(record.caseId, "assets")).payload;
  const named = (side) => (assets?.[change[side]] ? assetTitle(assets[change[side]], {}) : words[side]);
  return { ...words, from: named("from"), to: named("to") };
}

export const debtKind = defineRecordKind({
  name: "debt",
  noun: "debt",
  collection: "debts",
  fields,
  describe,
  titleOf: ({ creditorName }) => creditorName,
});

/** Refuses one more debt in a case that has `count` of them. */
export function checkRoomForDebt(count) {
  if (count >= limits.debtsInCase)
    throw invalid(
      { caseId: `A case can hold at most ${formatCount(limits.debtsInCase)} debts.` },
      "too_many_debts",
    );
}
