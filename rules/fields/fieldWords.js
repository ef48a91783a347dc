import { valueAt } from "../patches.js";
import { capitalised, inSentence } from "../text.js";
import { fieldsAlong, leafFields } from "./fieldTree.js";
import { displayValue } from "./valueKinds.js";

export const labelFor = (field, context) => (context?.forClient && field.ask) || field.label;

export const rowTitle = (field, row, context = {}) => field.titleOf(row, context) || capitalised(field.noun);

function inWords(field, value) {
  if (!field.fields || !value) return displayValue(field, value);
  const said = leafFields(field.fields, value).flatMap(({ name, field: leaf }) => {
    const words = displayValue(leaf, valueAt(value, name.split(".")));
    return words === null ? [] : [`${leaf.label}: ${words}`];
  });
  return said.join("; ") || null;
}

const rowsInWords = (field, rows) =>
  Object.values(rows ?? {})
    .map((row) => inWords(field, row))
    .join("\n") || null;

function rowChange(field, from, to) {
  const title = rowTitle(field, to ?? from);
  return {
    label: `${capitalised(field.noun)} (${title})`,
    from: inWords(field, from),
    to: inWords(field, to),
    sentence: `${capitalised(field.noun)} ${to ? "added" : "removed"} (${title})`,
  };
}

/** A change to one field, or a whole row added or removed, in words. `values` name the row that a field is in. */
export function describeFieldChange(fields, { path, from, to }, values) {
  const trail = fieldsAlong(fields, path);
  const { field } = trail.pop();
  if (field.fixed) return null;
  if (field.kind === "rows") {
    const namesOneRow = path.length - (trail.at(-1)?.path.length ?? 0) === 2;
    return namesOneRow
      ? rowChange(field, from, to)
      : { label: field.label, from: rowsInWords(field, from), to: rowsInWords(field, to) };
  }
  const words = { from: inWords(field, from), to: inWords(field, to), long: field.kind === "longText" };

  const places = trail
    .map(({ field: outer, path: outerPath }) =>
      outer.kind === "rows" ? outer.titleOf(valueAt(values, outerPath) ?? {}, {}) : inSentence(outer.label),
    )
    .filter(Boolean);
  const label = places.length ? `${field.label} (${places.join(", ")})` : field.label;
  return { label, ...words, ...(field.secret && { from: null, secret: true }) };
}
