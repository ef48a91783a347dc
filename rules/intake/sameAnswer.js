import { sameValue } from "../patches.js";
import { searchWords } from "../search.js";

const SHORT_FORMS = new Map(
  Object.entries({
    ...{ street: "st", saint: "st", avenue: "ave", road: "rd", drive: "dr", lane: "ln", court: "ct" },
    ...{ place: "pl", boulevard: "blvd", parkway: "pkwy", highway: "hwy", circle: "cir", terrace: "ter" },
    ...{ north: "n", south: "s", east: "e", west: "w", fort: "ft", mount: "mt", junior: "jr", senior: "sr" },
    ...{ incorporated: "inc", company: "co", corporation: "corp", years: "yr", year: "yr", yrs: "yr" },
    ...{ apartment: "", apt: "", suite: "", ste: "", unit: "", county: "" },
  }),
);

export const plainWords = (text) =>
  searchWords(text)
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .filter(Boolean);

// Spaces count only between numbers.
const plainText = (text) =>
  plainWords(text)
    .join(" ")
    .replace(/(\d) (?=\d)/g, "$1.")
    .replaceAll(" ", "");

const digitsOf = (phone) => phone.replace(/\D/g, "").replace(/^1(?=\d{10})/, "");

const comparisons = {
  text: (a, b) => plainText(a) === plainText(b),
  phone: (a, b) => digitsOf(a) === digitsOf(b),
  zip: (a, b) => a.startsWith(b) || b.startsWith(a),
};

export const isBlank = (value) => sameValue(value, null);

/** The client's address with its unit on the same line as in ours, when the two lines together say the same. */
export function linedUpWith(ours, theirs) {
  const lines = (address) => plainText(`${address?.street ?? ""} ${address?.street2 ?? ""}`);
  return ours?.street && lines(ours) === lines(theirs)
    ? { ...theirs, street: ours.street, street2: ours.street2 }
    : theirs;
}

/** Whether the client's answer says nothing that ours does not, however each is spelled. */
export function saysTheSame(field, ours, theirs) {
  if (field.kind === "flag") return Boolean(ours) === Boolean(theirs);
  if (isBlank(ours) || isBlank(theirs)) return sameValue(ours, theirs);
  if (!field.fields) return (comparisons[field.kind] ?? sameValue)(ours, theirs);
  return Object.entries(linedUpWith(ours, theirs)).every(([name, answer]) => {
    const inner = field.fields[name];
    return (
      isBlank(answer) ||
      (inner.kind === "rows" ? sameValue(ours[name], answer) : saysTheSame(inner, ours[name], answer))
    );
  });
}
