import { fieldNamed, mapValues } from "../fields/fieldTree.js";
import { hiddenSsn } from "../fields/ssnMasks.js";
import { applyPatch, isEmpty } from "../patches.js";
import { readWorkflow } from "../workflow/readWorkflow.js";
import { sectionId } from "../workflow/sectionKind.js";
import { steps } from "../workflow/steps.js";
import { openConflicts, payloadsIn } from "./differences.js";
import { asImported, checkImportable } from "./intakeRequest.js";
import { completedDebts, mergeDebts } from "./mergeDebts.js";
import { editedNames, mergeSection } from "./mergeSection.js";
import { countedAnswers, questionsIn } from "./questionnaire.js";

/** A section's conflicts from before, with those about newly reviewed answers replaced. */
function conflictsAfter(intake, section, reviewed) {
  const standing = intake.conflicts.filter((old) => old.section === section && !reviewed.has(old.field));
  const found = [...reviewed]
    .filter(([, difference]) => difference)
    .map(([field, { debtorValue, debtId }]) => {
      const isSsn = debtorValue && fieldNamed(questionsIn(section).fields, field).secret;
      return { section, field, debtId, debtorValue: isSsn ? hiddenSsn(debtorValue) : debtorValue };
    });
  return [...standing, ...found];
}

/** The client's answers, with what they imply: giving an SSN says that there is one. */
function answersToImport(caseRecord, intake) {
  const answers = countedAnswers(caseRecord, intake.answers);
  answers.assets.assets = mapValues(answers.assets.assets ?? {}, (asset) => ({
    category: "other",
    ...asset,
  }));
  for (const person of [answers.debtor, answers.debtor.spouse]) if (person?.ssn) person.hasNoSsn = false;
  return answers;
}

/**
 * What importing does to a case: `patches` by section, `debtWrites` (mergeDebts.js) and the `intake` afterwards.
 * Only what the client has changed since the last import is looked at. `ssns` are the case's full numbers, and
 * `staffSaves` the history's entries for the steps that people saved.
 */
export function planImport(intake, caseData, { ssns, staffSaves, newId }) {
  checkImportable(intake);
  const plan = { patches: {}, debtWrites: [] };
  if (!intake.awaitsImport)
    return { ...plan, intake: { ...intake, conflicts: openConflicts(intake.conflicts, caseData) } };

  const { caseRecord, sections, debts } = caseData;
  const { lastImport } = intake;
  const context = readWorkflow(caseRecord, sections, debts);
  const ours = applyPatch(payloadsIn(caseData), {
    debtor: { ssn: ssns.debtor, spouse: { ssn: ssns.spouse } },
  });
  const answers = answersToImport(caseRecord, intake);
  // A home is told from other property by its street, whoever gave that.
  context.debtor.address.street ??= answers.debtor.address?.street;
  const [placed, conflicts] = [{}, []];

  function assetIdFor(clientsId) {
    const id = placed.assets[`assets.${clientsId}`];
    return ours.assets.assets[id] || plan.patches.assets?.assets[id] ? id : undefined;
  }

  function importDebts() {
    answers.debts.debts = completedDebts(answers.debts.debts, assetIdFor);
    const sides = { ours: debts, theirs: answers.debts.debts, earlier: lastImport.answers.debts?.debts };
    const merged = mergeDebts(sides, { placed: lastImport.placed.debts, newId });
    plan.debtWrites = merged.writes;
    return merged;
  }

  function importSection({ name, fields }) {
    const saves = staffSaves.filter(({ recordId }) => recordId === sectionId(caseRecord.id, name));
    const edited = editedNames(saves.flatMap(({ changes }) => changes));
    const sides = { ours: ours[name], theirs: answers[name], earlier: lastImport.answers[name] };
    const merged = mergeSection(fields, sides, { edited, placed: lastImport.placed[name], context });
    if (!isEmpty(merged.patch)) plan.patches[name] = merged.patch;
    return merged;
  }

  for (const step of steps) {
    const merged = step.name === "debts" ? importDebts() : importSection(step);
    placed[step.name] = merged.placed;
    conflicts.push(...conflictsAfter(intake, step.name, merged.reviewed));
  }
  return {
    ...plan,
    intake: {
      ...asImported(intake),
      lastImport: { answers, placed },
      conflicts: openConflicts(conflicts, caseData),
    },
  };
}
