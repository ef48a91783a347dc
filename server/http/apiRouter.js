import express from "express";
import { demand } from "../../rules/permissions.js";
import { Problem, unreadable } from "../../rules/problems.js";
import { firmMember } from "../accounts/access.js";
import { idempotentWrite } from "./idempotentWrite.js";
import { readJsonBody } from "./jsonBody.js";
import { sendAnswer, sendProblem } from "./replies.js";

/*
 * A route is data: `{ method, path, handle(request) }`, and optionally
 * - `access(req, services)`: who is calling; by default a member of a firm.
 * - `permission`: what that member must be allowed (rules/permissions.js).
 * - `status`: of a success; by default 200.
 * - `readBody(req, res, services)`: by default JSON.
 * - `release(req, services)`: clears up after a known caller's write, whatever came of it, before the answer.
 * - `send(result, req, res)`: for a GET whose answer is not JSON.
 * - `holdsWrites`: true when it only carries other writes, each with a transaction and a key of its own.
 * What it takes and gives is described in scripts/openapi/calls/.
 *
 * `request` is the services plus `{ req, actor, params, body }`. A known caller's write runs as an
 * idempotentWrite, with `db` its transaction. Such a route may also have
 * - `prepare(request)`: slow work, done before the transaction and passed on as `prepared`.
 * - `caseIdOf(result, request)`: the case whose deletion takes the stored answer; by default `result.caseId`.
 * - `storedAnswer(result)`: what a repeat gets, for an answer that holds a token.
 */
async function serve(route, services, req, res) {
  const { access = firmMember, readBody = readJsonBody, status = 200 } = route;
  const actor = await access(req, services);
  if (route.permission) demand(actor, route.permission);

  const isWrite = route.method !== "get";
  const readRequest = async () => {
    const body = isWrite ? await readBody(req, res, services) : undefined;
    // New keys come before a spread, here and in idempotentWrite: after it, Node 20 makes a hidden class on each call.
    return { req, actor, params: req.params, body, ...services };
  };
  if (isWrite && actor && !route.holdsWrites) {
    const written = readRequest().then((request) => idempotentWrite(route, request));
    return sendAnswer(req, res, status, await written.finally(() => route.release?.(req, services)));
  }

  const result = await route.handle(await readRequest());
  return route.send ? route.send(result, req, res) : sendAnswer(req, res, status, JSON.stringify(result));
}

export function apiRouter(routes, services) {
  const { log } = services;
  const router = express.Router();
  // The route's pattern is logged and never its address, which can hold a search term.
  const describe = (req) => ({ method: req.method, route: req.route?.path });

  if (log.isLevelEnabled("debug")) {
    router.use((req, res, next) => {
      res.on("finish", () => log.debug({ ...describe(req), status: res.statusCode }, "request"));
      next();
    });
  }
  for (const route of routes)
    router[route.method](route.path, (req, res) => serve(route, services, req, res));

  router.use((req, res) =>
    sendProblem(req, res, new Problem(404, "no_such_call", "The API has no such call.")),
  );
  router.use((thrown, req, res, _next) => {
    const error = thrown instanceof URIError ? unreadable("The request's address cannot be read.") : thrown;
    if (!(error instanceof Problem)) log.error({ ...describe(req), error }, "request failed");
    return res.headersSent ? res.destroy() : sendProblem(req, res, error);
  });
  return router;
}
