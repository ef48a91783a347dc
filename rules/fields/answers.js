import { inSentence } from "../text.js";
import { isAsked } from "./checkFields.js";
import { mapNested } from "./fieldTree.js";
import { rowTitle } from "./fieldWords.js";

/** The values of the fields that apply, each passed through `read`. Any other is null, or an empty map. */
export function askedValues(fields, given, context, read = (value) => value ?? null) {
  const values = {};
  for (const [name, field] of Object.entries(fields)) {
    const entry = isAsked(field, values, context) ? given[name] : null;
    values[name] = field.fields
      ? mapNested(field, entry, (inner, map) => askedValues(inner, map, context, read))
      : read(entry, field);
  }
  return values;
}

export const offeredOptions = ({ options }, context) => options.filter(({ when }) => !when || when(context));

function isAnswered(field, value, context) {
  if (field.options) return offeredOptions(field, context).some((option) => option.value === value);
  return field.kind === "flag" ? value === true : value !== null;
}

/** What is `needed` and still unanswered among askedValues, in words. */
export const gapsIn = (fields, values, context) =>
  Object.entries(fields).flatMap(([name, field]) => {
    const value = values[name];
    if (!isAsked(field, values, context)) return [];
    const isNeeded = typeof field.needed === "function" ? field.needed(values, context) : field.needed;
    const within = (map, place) => gapsIn(field.fields, map, context).map((gap) => `${gap} (${place})`);

    if (field.kind === "rows") {
      const rows = Object.values(value);
      if (isNeeded && !rows.length) return [`At least one ${field.noun}`];
      return rows.flatMap((row) => within(row, rowTitle(field, row, context)));
    }
    if (!isNeeded) return [];
    if (field.kind === "group") {
      const gaps = within(value, inSentence(field.label));
      return field.isOneAnswer && gaps.length ? [field.label] : gaps;
    }
    return isAnswered(field, value, context) ? [] : [field.gap ?? field.label];
  });
