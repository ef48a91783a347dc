import { match } from "path-to-regexp";
import { writesIn } from "../../rules/batch.js";
import { demand } from "../../rules/permissions.js";
import { invalid, Problem } from "../../rules/problems.js";
import { recordKinds } from "../../rules/records/recordKinds.js";
import { idempotentWrite } from "../http/idempotentWrite.js";

const recordPaths = new Map(
  [
    ...Object.values(recordKinds).flatMap(({ collection }) => [`/${collection}`, `/${collection}/:id`]),
    "/cases/:id/workflow/:section",
    "/cases/:id/documents",
    "/cases/:id/documents/:documentId",
  ].map((pattern) => [pattern, match(pattern)]),
);

async function write(request, { method, path, query, body, key }) {
  const { features, throttles, actor, req } = request;
  const matchOf = (route) => route.method === method.toLowerCase() && recordPaths.get(route.path)?.(path);
  const route = features.flatMap(({ routes = [] }) => routes).find(matchOf);
  if (!route)
    throw invalid({ path: "A batch can only create, save and delete a case's or a calendar's records." });
  await throttles.countRequest(actor.id);
  if (route.permission) demand(actor, route.permission);

  // Just as it would arrive alone, so that its key is recognised whichever way it is repeated.
  const search = new URLSearchParams(query);
  const alone = {
    method,
    originalUrl: req.baseUrl + path + (search.size ? `?${search}` : ""),
    query: Object.fromEntries(search),
    headers: { "idempotency-key": key },
  };
  const answer = await idempotentWrite(route, {
    ...request,
    req: alone,
    params: matchOf(route).params,
    body,
  });
  return { status: route.status ?? 200, body: answer ? JSON.parse(answer) : undefined };
}

function asRefusal(error) {
  if (!(error instanceof Problem)) throw error;
  return { status: error.status, body: { ...error } };
}

/** Many writes in one round trip, in order. Each has its own transaction, key and answer. */
export const batchRoute = {
  method: "post",
  path: "/batch",
  async prepare(request) {
    const answers = [];
    for (const each of writesIn(request.body)) answers.push(await write(request, each).catch(asRefusal));
    return { answers };
  },
  handle: ({ prepared }) => prepared,
};
