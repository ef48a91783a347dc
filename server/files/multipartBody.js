import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream";
import { promisify } from "node:util";
import multer from "multer";
import { emptyFile, fileRefusal, fileTooLarge, tidyFileName } from "../../rules/files/fileTypes.js";
import { limits } from "../../rules/limits.js";
import { unreadable } from "../../rules/problems.js";
import { readJsonBody } from "../http/jsonBody.js";
import { makeIncomingFolder, removeFromDisk } from "./fileStore.js";

const FIELDS = { fields: 16, fieldNestingDepth: 0, fieldSize: 32 * 1024 };
const LONGEST_STALL = 60_000;
const NOT_A_FORM =
  'Send a whole multipart form with one file, in the part named "file", and short text fields.';

const storageIn = (folder) => ({
  _handleFile(_req, { stream }, done) {
    const hash = createHash("sha256");
    const onDisk = fs.createWriteStream(path.join(folder, "file"), { mode: 0o600 });
    pipeline(stream, onDisk, (error) =>
      error
        ? done(error)
        : done(null, { path: onDisk.path, size: onDisk.bytesWritten, sha256: hash.digest("hex") }),
    );
    stream.on("data", (chunk) => hash.update(chunk));
  },
  // The whole folder goes when the request is released.
  _removeFile: (_req, _file, done) => done(null),
});

function refusalFor(error, mostBytes) {
  if (error.code === "LIMIT_FILE_SIZE") return fileTooLarge(mostBytes);
  const isDiskFault = ["open", "write", "close"].includes(error.syscall);
  return isDiskFault ? error : unreadable(NOT_A_FORM);
}

/**
 * Spread into a route that takes a multipart `file`, or with `orJson` a JSON body instead. The file is streamed to
 * `req.file.path`, and is removed with anything beside it when the request ends, unless `keepFile` has moved it.
 * `body` is the text fields and `file: { name, sizeBytes, sha256 }`, so an Idempotency-Key covers the bytes too.
 * Tell an upload from JSON by `req.file`, which a caller cannot forge.
 */
export const takesFile = ({ mostBytes = limits.upload.bytes, orJson = false } = {}) => ({
  async readBody(req, res, services) {
    if (!req.is("multipart/form-data")) {
      if (orJson) return readJsonBody(req, res);
      throw unreadable(NOT_A_FORM);
    }
    if (req.headers["content-length"] > mostBytes + FIELDS.fields * FIELDS.fieldSize)
      throw fileTooLarge(mostBytes);

    req.incomingFolder = await makeIncomingFolder(services);
    if (req.destroyed) throw unreadable(NOT_A_FORM);
    req.setTimeout(LONGEST_STALL);
    const form = multer({
      storage: storageIn(req.incomingFolder),
      defParamCharset: "utf8",
      limits: { ...FIELDS, files: 1, fileSize: mostBytes },
    });
    await promisify(form.single("file"))(req, res).catch((error) => {
      throw refusalFor(error, mostBytes);
    });
    req.setTimeout(0);

    const { file, body } = req;
    if (Object.values(body).some((value) => typeof value !== "string")) throw unreadable(NOT_A_FORM);
    if (!file) throw fileRefusal("no_file", "Choose a file to upload.");
    if (!file.size) throw emptyFile();
    return {
      ...body,
      file: {
        name: tidyFileName(body.fileName ?? file.originalname),
        sizeBytes: file.size,
        sha256: file.sha256,
      },
    };
  },

  release: (req, services) => req.incomingFolder && removeFromDisk(services, req.incomingFolder),
});
