import { validValues } from "../fields/checkFields.js";
import { isMap } from "../patches.js";
import { invalid } from "../problems.js";
import { listInWords } from "../text.js";
import { caseValueNamed } from "./caseValues.js";

// One of the firm's own PDFs has `fields`, each `{ number, name, kind, page, match }`. A flat one has none.

export const firmFileFields = { name: { kind: "text", label: "Name", required: "Enter the form's name." } };

export const nameOfNewFile = ({ name, file }) =>
  validValues(firmFileFields, { name: name || file.name.replace(/(.)\.pdf$/i, "$1") }).name;

/** A file's `name` and `fields` after a save, whose `matches` map a field's number to a case value or null. */
export function checkFirmFile(current, { name = current.name, matches = {} }) {
  const isSound = ([number, match]) => {
    const field = current.fields.find((each) => String(each.number) === number);
    return field && (match === null || caseValueNamed(match)?.kind === field.kind);
  };
  if (!isMap(matches) || !Object.entries(matches).every(isSound))
    throw invalid({ matches: "Match each field, by its number, to one of the listed values or to null." });
  const matched = (field) => (field.number in matches ? { ...field, match: matches[field.number] } : field);
  return { ...validValues(firmFileFields, { name }), fields: current.fields.map(matched) };
}

export const fileSummary = ({ id, name, pageCount, fields }) => ({
  id,
  name,
  pageCount,
  fieldCount: fields.length,
  matchedCount: fields.filter(({ match }) => match).length,
});

export function checkFileUnused(fileId, templates) {
  const users = templates.filter(({ parts }) => parts.some(({ id }) => id === fileId));
  const names = listInWords(users.map(({ name }) => `“${name}”`));
  if (users.length) throw invalid({ id: `Take this PDF out of ${names} first.` }, "file_in_use");
}
