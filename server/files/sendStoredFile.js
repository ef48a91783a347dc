import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { notFound } from "../../rules/problems.js";
import { API_HEADERS } from "../http/replies.js";

/** A route's `send`, for a result of `{ place, name, mediaType }`. The file is streamed, as a download. */
export async function sendStoredFile({ place, name, mediaType }, req, res) {
  // A stored file never changes, so its random name is its ETag.
  const headers = { ...API_HEADERS, ETag: `"${path.basename(place)}"` };
  if (req.headers["if-none-match"]?.includes(headers.ETag)) return void res.writeHead(304, headers).end();

  const file = await fs.open(place).catch((error) => {
    throw error.code === "ENOENT" ? notFound("file") : error;
  });
  try {
    const { size } = await file.stat();
    res.attachment(name).writeHead(200, { ...headers, "Content-Type": mediaType, "Content-Length": size });
    await pipeline(file.createReadStream(), res);
  } catch (error) {
    const callerLeft = req.socket.destroyed && error.syscall !== "read";
    if (!callerLeft) throw error;
  } finally {
    await file.close();
  }
}
