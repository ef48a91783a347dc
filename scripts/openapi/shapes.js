import { mapValues } from "../../rules/fields/fieldTree.js";

// Short ways to write JSON Schema.

export const text = { type: "string" };
export const flag = { type: "boolean" };
export const count = { type: "integer", minimum: 0 };
export const id = { ...text, format: "uuid" };
export const date = { ...text, format: "date" };
export const instant = { ...text, format: "date-time" };
export const anything = {};

export const noted = (schema, description) => ({ ...schema, description });

export const named = (name) => ({ $ref: `#/components/schemas/${name}` });

export const among = (values) => ({
  type: typeof values[0] === "number" ? "integer" : typeof values[0],
  enum: values,
});

export const arrayOf = (items) => ({ type: "array", items });

export const mapOf = (additionalProperties) => ({ type: "object", additionalProperties });

export function orNull(schema) {
  if (!schema.type) return { anyOf: [schema, { type: "null" }] };
  return { ...schema, type: [schema.type, "null"], enum: schema.enum && [...schema.enum, null] };
}

export const eachOrNull = (properties) => mapValues(properties, orNull);

/** An object with the properties that it `always` has, and those that it `sometimes` has. */
export function object(always, sometimes) {
  const required = Object.keys(always);
  return {
    type: "object",
    required: required.length ? required : undefined,
    properties: { ...always, ...sometimes },
  };
}

/** One object with the properties of several. */
export function together(...objects) {
  const required = [...new Set(objects.flatMap((each) => each.required ?? []))];
  return {
    type: "object",
    required: required.length ? required : undefined,
    properties: Object.assign({}, ...objects.map(({ properties }) => properties)),
  };
}

const next = noted(orNull(text), "The next page's `cursor`, or null at the end.");

export const listOf = (item, more) => object({ items: arrayOf(item), next, ...more });

export const fileRef = noted(text, "The path at which the API gives this template's content.");
