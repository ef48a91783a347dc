import Ajv from "ajv/dist/2020.js";
import addFormats from "ajv-formats";
import { match } from "path-to-regexp";

/** Shuts every described object, so that a field which the document does not name is a fault. */
const closed = (_key, value) =>
  value?.type?.includes?.("object") && value.properties && !value.$ref
    ? { additionalProperties: false, ...value }
    : value;

/**
 * Gives `judge(call)`, for a call from recordingClient.js: the `operationId` that the document has for it, and the
 * faults of its `request` and its `answer` by that document.
 */
export function openApiJudge(documentText) {
  const { paths, components } = JSON.parse(documentText.replaceAll("#/components/schemas/", ""), closed);
  const ajv = addFormats(
    new Ajv({ schemas: components.schemas, allErrors: true, allowUnionTypes: true, inlineRefs: false }),
  );
  const matchers = Object.entries(paths).map(([path, operations]) => [
    match(path.replace(/\{(\w+)\}/g, ":$1")),
    operations,
  ]);

  const faultsIn = (what, schema, value) =>
    ajv.validate(schema ?? false, value)
      ? []
      : ajv.errors.map(
          ({ instancePath, message, params }) =>
            `${what}${instancePath} ${params.additionalProperty ? `has the unknown field ${params.additionalProperty}` : message}`,
        );

  /** In a form, all but text is written as JSON. */
  function faultsInForm(schema, form) {
    const read = ([name, text]) => {
      const { $ref, type = components.schemas[$ref]?.type } = schema?.properties[name] ?? {};
      return [name, type && type !== "string" ? JSON.parse(text) : String(text)];
    };
    return faultsIn("form", schema, Object.fromEntries([...form].map(read)));
  }

  function requestFaults({ parameters, requestBody }, params, { query, body }) {
    const inAddress = Object.entries({ ...params, ...query }).flatMap(([name, text]) => {
      const { schema = false } = parameters.find((parameter) => parameter.name === name) ?? {};
      return faultsIn(name, schema, schema.type === "integer" ? Number(text) : text);
    });
    const schemaFor = (type) => requestBody?.content[type]?.schema;
    if (body instanceof FormData)
      return [...inAddress, ...faultsInForm(schemaFor("multipart/form-data"), body)];
    if (!body && !requestBody?.required) return inAddress;
    return [
      ...inAddress,
      ...faultsIn("body", schemaFor("application/json"), body && JSON.parse(JSON.stringify(body))),
    ];
  }

  function answerFaults({ responses }, { status, headers, body }) {
    const { $ref, ...own } = responses[status] ?? {};
    const { description, content } = $ref ? components.responses[$ref.split("/").at(-1)] : own;
    const type = headers.get("Content-Type")?.split(";")[0];
    if (!description || (type ? !content?.[type] : content)) return [`${status} ${type} is not described`];
    return content?.[type].schema ? faultsIn(status, content[type].schema, body) : [];
  }

  return (call) => {
    const method = call.method.toLowerCase();
    const [matches, operations] = matchers.find(([fits, each]) => each[method] && fits(call.path));
    const operation = operations[method];
    return {
      operationId: operation.operationId,
      request: requestFaults(operation, matches(call.path).params, call),
      answer: answerFaults(operation, call.answer),
    };
  };
}
