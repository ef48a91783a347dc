import { hash } from "node:crypto";
import { API_HEADERS } from "./replies.js";

/**
 * Sets the headers of a file that is made on request, with an ETag from its `content` or whatever stands for that.
 * Tells whether to send the file: a caller who has it already has been answered.
 */
export function beginDownload(req, res, name, content) {
  const tag = `"${hash("sha1", content, "base64url")}"`;
  res.set({ ...API_HEADERS, ETag: `W/${tag}` });
  const isWanted = !req.headers["if-none-match"]?.includes(tag);
  if (isWanted) res.attachment(name);
  else res.status(304).end();
  return isWanted;
}

/** A route's `send`, for a result of `{ name, bytes }`. The name's ending gives the media type. */
export function sendMadeFile({ name, bytes }, req, res) {
  if (beginDownload(req, res, name, bytes)) res.end(bytes);
}
