import assert from "node:assert/strict";
import { after, test } from "node:test";
import zlib from "node:zlib";
import { refused } from "../test/answers.js";
import { allFiles } from "../test/sampleInstallation.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

/** About 4 MB, with an object stream that unpacks to 4 GB. */
function swellingPdf() {
  const megabyte = zlib.deflateRawSync(Buffer.alloc(2 ** 20, " "), {
    finishFlush: zlib.constants.Z_FULL_FLUSH,
  });
  const stream = Buffer.concat([
    Buffer.from([0x78, 0x9c]),
    ...Array(4096).fill(megabyte),
    zlib.deflateRawSync(""),
  ]);
  const dictionary = `<< /Type /ObjStm /N 1 /First 4 /Filter /FlateDecode /Length ${stream.length} >>`;
  return new Blob([`%PDF-1.7\n1 0 obj\n${dictionary}\nstream\n`, stream, "\nendstream\nendobj\n%%EOF\n"]);
}

test("a PDF that unpacks to gigabytes is given up and refused", async () => {
  const { staff } = await server.newFirm();
  const { id } = await staff.post("/cases", aCase());
  const form = new FormData();
  form.append("file", swellingPdf(), "statement.pdf");
  const kilobytesBefore = process.resourceUsage().maxRSS;

  await refused(staff.send("POST", `/cases/${id}/documents`, form), 422, "too_complex");
  assert.ok(process.resourceUsage().maxRSS - kilobytesBefore < 2 * 2 ** 20);
  assert.deepEqual(allFiles(server.services.settings.filesDir), []);
});
