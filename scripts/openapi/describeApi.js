import fs from "node:fs";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { limits } from "../../rules/limits.js";
import { features } from "../../server/features.js";
import { accounts } from "./calls/accounts.js";
import { batch } from "./calls/batch.js";
import { calendar } from "./calls/calendar.js";
import { cases } from "./calls/cases.js";
import { credit } from "./calls/credit.js";
import { documents } from "./calls/documents.js";
import { filing } from "./calls/filing.js";
import { firm } from "./calls/firm.js";
import { intake } from "./calls/intake.js";
import { packets } from "./calls/packets.js";
import { transfers } from "./calls/transfers.js";
import { workflow } from "./calls/workflow.js";
import { operationOf } from "./operation.js";
import { Problem, problemResponse, usualProblems } from "./problems.js";
import { text } from "./shapes.js";

/**
 * Each has its `tag`, its named `schemas`, and its `calls` (see operation.js) by method and path. A call whose body
 * depends on its path is a list, each `at` one value of a parameter.
 */
const topics = [
  accounts,
  firm,
  cases,
  workflow,
  documents,
  calendar,
  intake,
  credit,
  packets,
  filing,
  transfers,
  batch,
];

const { version } = JSON.parse(fs.readFileSync(new URL("../../package.json", import.meta.url)));

const titleOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

function pathsOf(routes) {
  const undescribed = new Map(routes.map((route) => [titleOf(route), route]));
  const paths = {};
  for (const { tag, calls } of topics) {
    for (const [title, described] of Object.entries(calls)) {
      const route = undescribed.get(title);
      if (!undescribed.delete(title)) throw new Error(`${title} is described, but is no route.`);
      for (const call of [described].flat()) {
        const path = route.path.replace(/:(\w+)/g, (parameter, name) => call.at?.[name] ?? parameter);
        const operations = (paths[path.replace(/:(\w+)/g, "{$1}")] ??= {});
        operations[route.method] = { tags: [tag], ...operationOf({ ...route, path }, call) };
      }
    }
  }
  if (undescribed.size)
    throw new Error(`Describe ${[...undescribed.keys()].join(", ")} in scripts/openapi/calls/.`);
  return paths;
}

const bearer = (description) => ({ type: "http", scheme: "bearer", description });

const components = {
  securitySchemes: {
    session: bearer(
      `The token of a sign-in. It decides the firm, and ends after ${limits.sessionIdleDays} idle days.`,
    ),
    portalLink: bearer(`The fragment of a portal link. It works for ${limits.intake.days} days.`),
  },
  parameters: {
    IdempotencyKey: {
      name: "Idempotency-Key",
      in: "header",
      description: `A repeat of a write that succeeded changes nothing and gets the first answer. A key is kept for ${limits.idempotencyKey.days} days.`,
      schema: { ...text, maxLength: limits.idempotencyKey.characters },
    },
    IfNoneMatch: {
      name: "If-None-Match",
      in: "header",
      description: "The `ETag` of an earlier answer.",
      schema: text,
    },
  },
  responses: {
    Unchanged: { description: "The answer would have the `ETag` in `If-None-Match`." },
    ...mapValues(usualProblems, (set) => problemResponse(Object.values(set)[0])),
  },
  schemas: Object.assign({ Problem }, ...topics.map(({ schemas }) => schemas)),
};

/** The API as the text of an OpenAPI document. Throws unless each route has a description. */
export const describeApi = (routes = features.flatMap((feature) => feature.routes ?? [])) =>
  JSON.stringify({
    openapi: "3.1.0",
    info: {
      title: "Quittance",
      version,
      description:
        "Written by `npm run openapi` from the routes, and the fields that check their requests. api.md has the conventions and limits.",
    },
    servers: [{ url: "/api" }],
    tags: topics.map(({ tag }) => ({ name: tag })),
    paths: pathsOf(routes),
    components,
  });
