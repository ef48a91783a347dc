import { isEmpty, isMap } from "../patches.js";

// A `group` field holds one map of its own `fields`. A `rows` field holds any number of them, keyed by id.

export const mapValues = (map, convert) =>
  Object.fromEntries(Object.entries(map).map(([key, value]) => [key, convert(value, key)]));

const keeping = (map, isKept) => Object.fromEntries(Object.entries(map).filter(([, value]) => isKept(value)));

export const withoutNulls = (map) => keeping(map, (value) => value !== null && value !== undefined);

/** Leaves out, at any depth, whatever holds nothing. */
export const compacted = (values) =>
  keeping(
    mapValues(withoutNulls(values), (value) => (isMap(value) ? compacted(value) : value)),
    (value) => !isMap(value) || !isEmpty(value),
  );

/** Converts a group's map, or each row's, by `convert(fields, map, keys)`. `keys` lead from the field to that map. */
export const mapNested = (field, value, convert) =>
  field.kind === "rows"
    ? mapValues(withoutNulls(value ?? {}), (row, id) => convert(field.fields, row, [id]))
    : convert(field.fields, value ?? {}, []);

/** Converts each single value by `convert(value, field)`. One that becomes null is left out. */
export function mapLeaves(fields, values, convert) {
  const converted = {};
  for (const name in fields) {
    const field = fields[name];
    const value = field.fields
      ? mapNested(field, values[name], (inner, map) => mapLeaves(inner, map, convert))
      : convert(values[name], field);
    if (value !== null && value !== undefined) converted[name] = value;
  }
  return converted;
}

/** The described values with every group in place, so that two sets of them differ field by field. */
export const shapedValues = (fields, values) => ({
  ...mapValues(fields, () => null),
  ...mapLeaves(fields, values, (value) => value),
});

/** The fields that a path goes through, each with its own path. That of a `rows` field ends in the row's id. */
export function fieldsAlong(fields, path, depth = 0) {
  const field = fields?.[path[depth]];
  if (!field) return [];
  const end = depth + (field.kind === "rows" ? 2 : 1);
  return [{ field, path: path.slice(0, end) }, ...fieldsAlong(field.fields, path, end)];
}

export const fieldNamed = (fields, dottedName) => fieldsAlong(fields, dottedName.split(".")).at(-1).field;

/** Every field that holds a single value, in order, as `{ name, field }` with a dotted name. */
export const leafFields = (fields, values, prefix = "") =>
  Object.entries(fields).flatMap(([key, field]) => {
    const name = prefix + key;
    if (field.kind === "group") return leafFields(field.fields, values[key] ?? {}, `${name}.`);
    if (field.kind !== "rows") return [{ name, field }];
    return Object.entries(withoutNulls(values[key] ?? {})).flatMap(([id, row]) =>
      leafFields(field.fields, row, `${name}.${id}.`),
    );
  });
