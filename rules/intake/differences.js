import { debtKind } from "../debts/debtKind.js";
import { validValues } from "../fields/checkFields.js";
import { fieldNamed } from "../fields/fieldTree.js";
import { hiddenSsn } from "../fields/ssnMasks.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { applyPatch, listChanges, patchOf, valueAt } from "../patches.js";
import { invalid } from "../problems.js";
import { checkVersion } from "../records/versions.js";
import { blankSection, sectionId, sectionKind } from "../workflow/sectionKind.js";
import { stepNamed, steps } from "../workflow/steps.js";
import { isBlank, saysTheSame } from "./sameAnswer.js";

// `caseData` is a case's `{ caseRecord, sections, debts }`.

export const sectionIn = ({ caseRecord, sections }, name) =>
  sections.find(({ section }) => section === name) ?? blankSection(sectionId(caseRecord.id, name));

export const payloadsIn = (caseData) =>
  Object.fromEntries(
    steps.map(({ name }) => [name, sectionKind.valuesOf(sectionIn(caseData, name)).payload]),
  );

const fieldOf = ({ section, field }) => fieldNamed(stepNamed(section).fields, field);

function againstDebt(conflict, debt) {
  if (!debt) return conflict.debtorValue && { ...conflict, staffValue: null };
  const { creditorName, amountCents, accountLast4, description } = debt;
  return { ...conflict, staffValue: { creditorName, amountCents, accountLast4, description } };
}

function againstPayload(conflict, payload) {
  const path = conflict.field.split(".");
  const field = fieldOf(conflict);
  const ours = isBlank(valueAt(payload, path)) ? null : valueAt(payload, path);
  if (field.secret) return { ...conflict, staffValue: ours && hiddenSsn(ours) };
  const isRowGone = !valueAt(payload, path.slice(0, -1));
  return !isRowGone && !saysTheSame(field, ours, conflict.debtorValue) && { ...conflict, staffValue: ours };
}

/** The conflicts that edits since the import have not ended, each with the `staffValue` that the case has now. */
export function openConflicts(conflicts, caseData) {
  if (!conflicts.length) return conflicts;
  const payloads = payloadsIn(caseData);
  const debts = new Map(caseData.debts.map((debt) => [debt.id, debt]));
  return conflicts
    .map((conflict) =>
      conflict.section === "debts"
        ? againstDebt(conflict, debts.get(conflict.debtId))
        : againstPayload(conflict, payloads[conflict.section]),
    )
    .filter(Boolean);
}

export const settlementFields = {
  section: { kind: "text", label: "Section", required: true },
  field: { kind: "text", label: "Field", max: 300, required: true },
  keep: {
    kind: "choice",
    label: "Value to keep",
    required: true,
    options: optionsFrom({ staff: "The case's", debtor: "The client's", both: "Both" }),
  },
};

function debtWrite({ debtId, staffValue, debtorValue }, keep, newId) {
  if (!debtorValue) return { action: "delete", id: debtId };
  return staffValue && keep === "debtor"
    ? { action: "update", id: debtId, values: { amountCents: debtorValue.amountCents } }
    : { action: "create", id: newId(), values: debtorValue };
}

export const canKeepBoth = ({ section, staffValue, debtorValue }) =>
  section === "debts" && Boolean(staffValue && debtorValue);

/** The plan (see planImport.js) that settles one conflict. `version` is that of the step or debt that was looked at. */
export function planSettlement(intake, caseData, { version, ...decision }, newId) {
  const { section, field, keep } = validValues(settlementFields, decision);
  const open = openConflicts(intake.conflicts, caseData);
  const conflict = open.find((each) => each.section === section && each.field === field);
  if (!conflict) throw invalid({ field: "This difference has already been settled." }, "already_settled");
  if (keep === "both" && !canKeepBoth(conflict)) throw invalid({ keep: "Only two debts can both be kept." });

  const plan = {
    patches: {},
    debtWrites: [],
    intake: { ...intake, conflicts: open.filter((each) => each !== conflict) },
  };
  const checkSeen = (kind, record) =>
    keep === "debtor" && record && version !== undefined && checkVersion(kind, record, version);

  if (section === "debts") {
    checkSeen(
      debtKind,
      caseData.debts.find(({ id }) => id === conflict.debtId),
    );
    if (keep !== "staff") plan.debtWrites.push(debtWrite(conflict, keep, newId));
    const placed = { debts: { [field]: plan.debtWrites[0]?.id ?? conflict.debtId } };
    plan.intake.lastImport = applyPatch(intake.lastImport, { placed });
  } else if (keep === "debtor") {
    checkSeen(sectionKind, sectionIn(caseData, section));
    const path = field.split(".");
    // A conflict holds only the end of an SSN.
    const theirs = fieldOf(conflict).secret
      ? valueAt(intake.lastImport.answers.debtor, path)
      : conflict.debtorValue;
    plan.patches[section] = patchOf(listChanges(conflict.staffValue, theirs, path));
  }
  return plan;
}
