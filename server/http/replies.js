import { hash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { Problem } from "../../rules/problems.js";
import { outageBehind } from "../outages.js";

const gzip = promisify(zlib.gzip);
const WORTH_COMPRESSING = 8192;

export const API_HEADERS = {
  // Tells the app that this API answered, and not a Wi-Fi login page.
  "Quittance-Api": "1",
  "Cache-Control": "no-store",
  "X-Content-Type-Options": "nosniff",
};

async function sendText(req, res, status, headers, text) {
  const compress = text.length > WORTH_COMPRESSING && req.acceptsEncodings("gzip");
  const body = compress ? await gzip(text, { level: 3 }) : text;
  if (compress) headers["Content-Encoding"] = "gzip";
  res.writeHead(status, { "Content-Length": Buffer.byteLength(body), ...API_HEADERS, ...headers }).end(body);
}

/** Sends JSON text, or nothing when there is none. */
export async function sendAnswer(req, res, status, json) {
  if (!json) return res.writeHead(status, API_HEADERS).end();
  const headers = { "Content-Type": "application/json; charset=utf-8" };
  if (req.method === "GET") {
    const tag = `"${hash("sha1", json, "base64url")}"`;
    headers.ETag = `W/${tag}`;
    // Not req.fresh, which is false for fetch(): that adds "no-cache" to every conditional request.
    if (req.headers["if-none-match"]?.includes(tag))
      return res.writeHead(304, { ...API_HEADERS, ETag: headers.ETag }).end();
  }
  return sendText(req, res, status, headers, json);
}

const serverFault = new Problem(
  500,
  "server_fault",
  "The server could not do that just now. Try again in a moment.",
);

export function sendProblem(req, res, error) {
  const { retryAfter, ...problem } = error instanceof Problem ? error : (outageBehind(error) ?? serverFault);
  const headers = { "Content-Type": "application/problem+json; charset=utf-8" };
  if (retryAfter) headers["Retry-After"] = retryAfter;
  if (problem.status === 401) headers["WWW-Authenticate"] = "Bearer";
  return sendText(req, res, problem.status, headers, JSON.stringify(problem));
}
