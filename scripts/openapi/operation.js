import { STATUS_CODES } from "node:http";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { applyPatch, sameValue } from "../../rules/patches.js";
import { refusalFor } from "../../rules/permissions.js";
import { searchWords } from "../../rules/search.js";
import { capitalised } from "../../rules/text.js";
import { anyone, firmMember, signedInUser } from "../../server/accounts/access.js";
import { linkHolder } from "../../server/intake/portalRoutes.js";
import {
  keyReused,
  linkProblems,
  problemResponse,
  uploadProblems,
  usualProblems as usual,
} from "./problems.js";
import { id, noted, object, text, together } from "./shapes.js";

/*
 * A route tells its method, path, status and callers. Its description in calls/ adds a `summary`, and optionally
 * - `notes`: what no schema can say.
 * - `params`, `query`, `body`, `form`: schemas of its path's parameters (by default ids), its query, its JSON, and the
 *   text fields beside an uploaded file.
 * - `gives`, the schema of its answer, or `sends`, the media types of a download.
 * - `problems`: sets of them (see problems.js), beyond those that follow from the rest.
 */

const callers = new Map([
  [anyone, { who: "Anyone can call it.", security: [], problems: [] }],
  [
    signedInUser,
    { who: "Any signed-in user can call it.", security: [{ session: [] }], problems: [usual.NoSession] },
  ],
  [
    firmMember,
    {
      who: "Any member of a firm can call it.",
      security: [{ session: [] }],
      problems: [usual.NoSession, usual.NoFirm],
    },
  ],
  [
    linkHolder,
    {
      who: "Only the holder of a portal link can call it.",
      security: [{ portalLink: [] }],
      problems: [linkProblems],
    },
  ],
]);

const callerOf = ({ access = firmMember }) => callers.get(access);

const takesKey = ({ method, access }) => method !== "get" && access !== anyone;

const component = (part, name) => ({ $ref: `#/components/${part}/${name}` });

function parametersOf(route, { params, query }) {
  const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: params?.[name] ?? id,
  }));
  const inQuery = Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
    name,
    in: "query",
    schema,
  }));
  const header = (takesKey(route) && "IdempotencyKey") || (route.method === "get" && "IfNoneMatch");
  return [...inPath, ...inQuery, ...(header ? [component("parameters", header)] : [])];
}

const upload = object(
  { file: { ...text, contentMediaType: "application/octet-stream" } },
  { fileName: noted(text, "Takes the place of the file's own name.") },
);

const requestBodyOf = ({ body, form }) =>
  (body || form) && {
    required: Boolean(form || body.required),
    content: {
      "application/json": body && { schema: body },
      "multipart/form-data": form && { schema: together(upload, form) },
    },
  };

function successesOf({ method, status = 200 }, { gives, sends }) {
  const content = sends
    ? Object.fromEntries(sends.map((type) => [type, {}]))
    : gives && { "application/json": { schema: gives } };
  return {
    [status]: { description: STATUS_CODES[status], content },
    304: method === "get" ? component("responses", "Unchanged") : undefined,
  };
}

function problemsOf(route, { query, body, form, problems = [] }) {
  const [isWrite, namesARecord] = [route.method !== "get", route.path.includes(":")];
  const sets = [
    ...callerOf(route).problems,
    route.permission && usual.NoRole,
    (isWrite || namesARecord || query) && usual.Unreadable,
    namesARecord && usual.NotFound,
    (body ?? query)?.properties.version && usual.ChangedElsewhere,
    isWrite && usual.TooLarge,
    (body || form || query) && usual.Invalid,
    takesKey(route) && keyReused,
    form && uploadProblems,
    (isWrite || route.access !== anyone) && usual.TooMany,
    usual.ServerFault,
    usual.Unavailable,
    usual.DiskFull,
    ...problems,
  ];
  return mapValues(sets.filter(Boolean).reduce(applyPatch), (meanings, status) => {
    const shared = Object.keys(usual).find((name) => sameValue(usual[name][status], meanings));
    return shared ? component("responses", shared) : problemResponse(meanings);
  });
}

/** "Create a case" gives "createCase". */
const idFrom = (summary) =>
  searchWords(summary)
    .filter((word) => !["a", "an", "the"].includes(word))
    .map((word, place) => (place ? capitalised(word) : word))
    .join("");

export function operationOf(route, call) {
  const { who, security } = callerOf(route);
  return {
    operationId: idFrom(call.summary),
    summary: call.summary,
    description: [route.permission ? refusalFor({}, route.permission) : who, call.notes]
      .filter(Boolean)
      .join(" "),
    security,
    parameters: parametersOf(route, call),
    requestBody: requestBodyOf(call),
    responses: { ...successesOf(route, call), ...problemsOf(route, call) },
  };
}
