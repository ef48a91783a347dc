import { apiClient } from "../../dev/apiClient.js";
import { tokenIn } from "../../rules/intake/intakeRequest.js";
import { features } from "../features.js";
import { linkHolder } from "../intake/portalRoutes.js";

// Calls to each route are made up from the sample firm's rows and from the calls that filled it, so a new route
// is tried without being listed anywhere.

const ROWS_A_TABLE = 8;
const METHOD_ORDER = ["get", "put", "post", "delete"];
const stage = ({ method, path }) => METHOD_ORDER.indexOf(method) * 2 + Number(path === "/cases/:id");

const providers = features.flatMap(({ partners = {} }) => Object.keys(partners));

/** Every registered route, with those that take data away last. A partner's route exists once a partner does. */
export const allRoutes = features
  .flatMap((feature) => feature.routes ?? [])
  .filter(({ path }) => providers.length > 0 || !path.includes(":provider"))
  .sort((a, b) => stage(a) - stage(b))
  .map((route) => ({ ...route, method: route.method.toUpperCase() }))
  .map((route) => ({ ...route, title: `${route.method} ${route.path}` }));

const isIdName = (name) => /^id$|Id$/.test(name);
export const namesARecord = ({ path }) => [...path.matchAll(/:(\w+)/g)].some(([, name]) => isIdName(name));

const camelCased = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      value,
    ]),
  );

/** A few records of each table, which differ in kind or in what they leave empty. */
function variedRecords(rows) {
  const byTable = {};
  for (const { table, row } of rows) {
    const shape = [
      row.status,
      row.kind,
      row.section,
      row.provider,
      Object.values(row).map((value) => value === null),
    ];
    const records = (byTable[table] ??= new Map());
    if (records.size < ROWS_A_TABLE && !records.has(String(shape)))
      records.set(String(shape), { ...(table === "cases" && { caseId: row.id }), ...camelCased(row) });
  }
  return Object.values(byTable).flatMap((records) => [...records.values()]);
}

function pathTo(route, record) {
  const steps = route.path.replace(/^\/cases\/:id/, "/cases/:caseId").split("/");
  const filled = steps.map((step) => {
    const name = step.slice(1);
    return step.startsWith(":") ? (record[name] ?? (isIdName(name) && name !== "caseId" && record.id)) : step;
  });
  return filled.every((step) => typeof step === "string") ? filled.join("/") : undefined;
}

export const fieldsOf = (body) => (body instanceof FormData ? Object.fromEntries(body) : body);

/** The fields, sent in the same way as the body was. */
export function bodyLike(body, fields) {
  if (!(body instanceof FormData)) return fields;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined)
      form.set(name, value instanceof Blob || typeof value === "string" ? value : JSON.stringify(value));
  }
  return form;
}

/** Those of the calls that went to a route and succeeded. */
export function recordedCalls(route, { calls }) {
  const pattern = new RegExp(`^${route.path.replace(/:\w+/g, "[^/]+")}$`);
  return calls.filter(
    ({ method, path, answer }) => method === route.method && pattern.test(path) && answer.status < 300,
  );
}

/** A client that a route with an `access` of its own lets in: the holder of a portal link, or else the member. */
export const callerOf = (route, { origin, sample, signedInAs }, member) =>
  route.access === linkHolder ? apiClient(origin, tokenIn(sample.portalUrl)) : signedInAs(member);

/** Ways to call a route with the sample firm's real ids, as `{ path, body }`. */
export function attemptsAt(route, installation) {
  const recorded = recordedCalls(route, installation).slice(0, ROWS_A_TABLE);
  const madeUp = new Map();
  for (const record of [
    ...variedRecords(installation.rows),
    ...providers.map((provider) => ({ provider })),
  ]) {
    const path = pathTo(route, record);
    const { firmId, caseId, version } = record;
    const { body } = recorded.find((call) => call.path === path) ?? recorded[0] ?? {};
    if (path && (!madeUp.has(path) || path.endsWith(record.id)))
      madeUp.set(path, { path, body: bodyLike(body, { ...fieldsOf(body), firmId, caseId, version }) });
  }
  return [...recorded, ...madeUp.values()].map(({ path, body }) => ({
    path,
    body: route.method === "GET" ? undefined : body,
  }));
}
