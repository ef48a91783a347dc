import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import express from "express";
import { limits } from "../../rules/limits.js";
import { isMap } from "../../rules/patches.js";
import { tooLarge, unreadable } from "../../rules/problems.js";

const NOT_JSON = "The request's body must be a JSON object in UTF-8, sent as application/json.";

const parseJson = promisify(
  express.json({
    limit: limits.jsonBytes,
    type: () => true,
    verify(req, _res, bytes) {
      if (bytes.length && !(req.is(["json", "+json"]) && isUtf8(bytes))) throw unreadable(NOT_JSON);
    },
  }),
);

function checkShape(value, depth) {
  if (typeof value !== "object" || value === null) return;
  if (depth > limits.jsonDepth)
    throw tooLarge(`A request's JSON may be at most ${limits.jsonDepth} levels deep.`);
  if (Object.hasOwn(value, "__proto__")) throw unreadable("No field is named __proto__.");
  for (const inner of Object.values(value)) checkShape(inner, depth + 1);
}

export async function readJsonBody(req, res) {
  await parseJson(req, res).catch((error) => {
    throw error.status === 413 ? tooLarge("A request's JSON may be at most 1 MB.") : unreadable(NOT_JSON);
  });
  const body = req.body ?? {};
  if (!isMap(body)) throw unreadable(NOT_JSON);
  checkShape(body, 1);
  return body;
}
