import { checkFields, isAsked } from "../fields/checkFields.js";
import { shapedValues } from "../fields/fieldTree.js";
import { describeFieldChange } from "../fields/fieldWords.js";
import { applyPatch, isEmpty } from "../patches.js";
import { invalid } from "../problems.js";

/**
 * The rules of one kind of versioned record, shared by the forms, the outbox, the server and the in-memory api.
 *
 * - `name`, `noun`, `collection`: its key, the word for it in a sentence, and its plural in paths and replies.
 * - `fields`: what a person edits (see checkFields.js).
 * - `authorise(current, patch, context)`: throws when `context.actor` may not make this save.
 * - `crossCheck(values, current, context)`: errors by field name, from rules between fields.
 * - `derive(current, values)`: what follows from a save but is not edited directly.
 * - `titleOf(values)`: tells this record from others of its kind in a case's history.
 * - `isFromProcess(added, existing)`: whether another device may add the same record under the same id, or has.
 *
 * `current` is null for a new record. `context` is `{ actor, caseRecord }`. A definition may also replace any
 * function below.
 */
export function defineRecordKind(definition) {
  const { fields, authorise, crossCheck } = definition;
  const names = Object.keys(fields);
  const fixedNames = names.filter((name) => fields[name].fixed);
  const pick = (record, wanted) => Object.fromEntries(wanted.map((name) => [name, record[name] ?? null]));

  const kind = {
    derive: () => ({}),
    titleOf: () => null,
    isFromProcess: () => false,
    caseIdOf: (record) => record.caseId ?? null,

    /** The part of a record that a person edits. */
    valuesOf: (record) => shapedValues(fields, record),

    /** The record's tidied values once the patch is applied, or a refusal. */
    check(current, patch, context) {
      authorise?.(current, patch, context);
      const merged = current
        ? { ...applyPatch(kind.valuesOf(current), patch), ...pick(current, fixedNames) }
        : patch;
      const checked = checkFields(fields, merged, context);
      const errors = { ...crossCheck?.(checked.values, current, context), ...checked.errors };
      for (const name of current
        ? names.filter((name) => patch[name] && patch[name] !== fields[name].initial)
        : []) {
        const applies = [current, checked.values].some((values) => isAsked(fields[name], values, context));
        if (!applies)
          errors[name] ??= `${fields[name].label} does not apply to this ${kind.noun} as it now is.`;
      }
      if (!isEmpty(errors)) throw invalid(errors);
      return checked.values;
    },

    /** The record as a device shows it while a checked patch waits to be sent. */
    withPatch(record, patch) {
      const values = kind.valuesOf(applyPatch(record, patch));
      return { ...record, ...values, ...kind.derive(record.version ? record : null, values) };
    },

    /** One change in words, as `{ label, from, to, long, secret }`, or null for one that people are not shown. */
    describe: (change, record) => describeFieldChange(fields, change, record),

    ...definition,
  };
  return kind;
}
