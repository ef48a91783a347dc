import { checkEveryField, checkFields } from "../fields/checkFields.js";
import { fieldsAlong, shapedValues, withoutNulls } from "../fields/fieldTree.js";
import { describeFieldChange, rowTitle } from "../fields/fieldWords.js";
import { importDeedsOf } from "../intake/intakeDeeds.js";
import { applyPatch, isEmpty, isMap, valueAt } from "../patches.js";
import { invalid, notFound } from "../problems.js";
import { defineRecordKind } from "../records/defineRecordKind.js";
import { sharedWork } from "../sharedWork.js";
import { setSsnsApart, showSsnActions, strayMaskErrors, withSsnMasks } from "./sectionSsns.js";
import { stepNamed, steps } from "./steps.js";

export function sectionId(caseId, name) {
  if (!stepNamed(name)) throw notFound(sectionKind.noun);
  return `${caseId}.${name}`;
}

/** A step of a case's workflow before anyone has saved it. */
export function blankSection(id) {
  const [caseId, section] = id.split(".");
  return { id, caseId, section, version: 0, payload: {}, reviewed: false, ssnEntries: {} };
}

const stepOf = ({ id }) => stepNamed(blankSection(id).section);

// Pressing Next marks a step as reviewed.
const marks = { reviewed: { kind: "flag", label: "Reviewed", initial: false } };

const valuesOf = sharedWork((record) => ({
  payload: withoutNulls(shapedValues(stepOf(record).fields, withSsnMasks(record))),
  reviewed: record.reviewed,
}));

/**
 * Answers that do not apply to the case as it now is are kept, so that a change to the case loses nobody's
 * typing. Read a payload through readWorkflow, which leaves them out.
 */
function check(current, { payload: patch = {}, reviewed = current.reviewed }) {
  if (!isMap(patch)) throw invalid({ payload: "The payload must be an object of fields." });
  const { fields } = stepOf(current);
  const before = valuesOf(current).payload;
  const { values: payload, errors: fieldErrors } = checkEveryField(fields, applyPatch(before, patch));
  const marked = checkFields(marks, { reviewed });
  const errors = { ...strayMaskErrors(before, payload), ...fieldErrors, ...marked.errors };
  if (!isEmpty(errors)) throw invalid(errors);
  return { payload, ...marked.values };
}

function withPatch(record, patch) {
  const { payload, reviewed = false } = applyPatch(valuesOf(record), patch);
  const { ssns, ...shown } = setSsnsApart({ ...record, payload });
  return { ...record, ...shown, reviewed };
}

function describe(change, record) {
  const [part, ...path] = change.path;
  if (part === "payload")
    return describeFieldChange(stepOf(record).fields, { ...change, path }, record.payload);
  return { ...describeFieldChange(marks, change), sentence: change.to ? "Step reviewed" : "Step reopened" };
}

/** The step's name and, when a save changed only the fields of one row, that row's. */
function titleOf(record, changes = []) {
  const { label, fields } = stepOf(record);
  const rowTitles = changes
    .filter(({ path }) => path[0] === "payload")
    .map(({ path }) => {
      const [outer, inner] = fieldsAlong(fields, path.slice(1));
      return (
        inner &&
        outer.field.kind === "rows" &&
        rowTitle(outer.field, valueAt(record.payload, outer.path) ?? {})
      );
    });
  return rowTitles[0] && new Set(rowTitles).size === 1 ? `${label}, ${rowTitles[0]}` : label;
}

export const sectionKind = defineRecordKind({
  name: "section",
  noun: "workflow step",
  collection: "sections",
  fields: { caseId: { kind: "link", label: "Case", fixed: true }, ...marks },
  deeds: {
    ...importDeedsOf(steps),
    [showSsnActions.debtor]: "The debtor's full SSN was shown",
    [showSsnActions.spouse]: "The joint debtor's full SSN was shown",
    makeSsnStatement: "Form 121 was made, with the full SSN",
  },
  valuesOf,
  check,
  withPatch,
  describe,
  titleOf,
});
