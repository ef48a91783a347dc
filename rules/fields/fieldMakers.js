import { limits } from "../limits.js";
import { isAsked } from "./checkFields.js";
import { optionsFrom } from "./valueKinds.js";

/*
 * Short ways to describe a field that both staff and clients may fill: the staff's label, then the client's wording
 * (`ask`) or STAFF_ONLY. Beyond the settings in checkFields.js such a field may have
 * - `needed` (true, or a condition like `when`): it can be saved empty, but its step is not complete.
 * - `line`: where the official form prints it.
 * - `short`: it can share a line of the screen.
 */

export const STAFF_ONLY = Symbol("staff only");

const maker = (kind, usual) => (label, ask, more) => ({
  kind,
  label,
  ...(ask === STAFF_ONLY ? { staffOnly: true } : { ask }),
  ...usual,
  ...more,
});

export const text = maker("text");
export const sentence = maker("text", { max: 300, isProse: true });
export const flag = maker("flag");
export const yesNo = maker("yesNo", { needed: true });
export const date = maker("date", { short: true });
export const money = maker("money", { short: true });
export const wholeNumber = maker("wholeNumber", { short: true });
export const typed = (kind, ...wording) => maker(kind)(...wording);

/** `options` is a list, or a map from value to label. An option may have a `when(context)` of its own. */
export const choice = (label, ask, options, more) =>
  maker("choice", { options: Array.isArray(options) ? options : optionsFrom(options) })(label, ask, more);

export const group = (label, ask, fields, more) => maker("group", { fields })(label, ask, more);

/** `more` has the `noun` for one row, and `titleOf(row, context)`. */
export const rows = (label, ask, fields, more) =>
  maker("rows", { fields, max: limits.rowsInList })(label, ask, more);

/** The same fields, asked only while a further condition holds. */
export const onlyWhen = (condition, fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      { ...field, when: (values, context) => condition(values, context) && isAsked(field, values, context) },
    ]),
  );

const isDomestic = ({ country }) => !country;

const addressFields = {
  street: text("Street", "Number and street", { needed: true }),
  street2: text("Unit or P.O. box", "Apartment or P.O. box", { short: true }),
  city: text("City", "City", { needed: true, short: true }),
  state: typed("state", "State", "State", { needed: isDomestic, short: true }),
  zip: typed("zip", "ZIP code", "ZIP code", { needed: isDomestic, short: true }),
};

export const address = (label, ask, { also, ...more } = {}) =>
  group(label, ask, { ...addressFields, ...also }, { isOneAnswer: true, ...more });

export const addressWithCounty = (label, ask, more) =>
  address(label, ask, {
    needed: true,
    also: { county: text("County", "County", { needed: true }) },
    ...more,
  });
