import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { after, beforeEach, describe, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import sharp from "sharp";
import { fileForm } from "../../dev/fileForm.js";
import { limits } from "../../rules/limits.js";
import { aPdf, aPdfOfSize, aPhoto, aSample, upload, withoutSamples } from "../test/testFiles.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { staff, firm } = await server.newFirm();

let caseId;
beforeEach(async () => (caseId = (await staff.post("/cases", aCase())).id));

function namesIn(folder) {
  const place = path.join(server.services.settings.filesDir, folder);
  return fs.existsSync(place) ? fs.readdirSync(place, { recursive: true }) : [];
}

const onDisk = () => [...namesIn("incoming"), ...namesIn(`${firm.id}/${caseId}`)];
const documents = () => `/cases/${caseId}/documents`;
const withFiles = async () => (await staff.get(documents())).items.filter(({ fileName }) => fileName);
const send = (...rest) => upload(staff, caseId, ...rest);
const fetchPart = ({ id }, part, headers) =>
  staff.send("GET", `${documents()}/${id}/${part}`, undefined, headers);

async function assertRefused(file, status, cause, fields) {
  const answer = await send(file, fields);
  assert.equal(answer.status, status);
  assert.match(answer.body.detail, cause);
  assert.deepEqual([onDisk(), await withFiles()], [[], []]);
}

async function previewSize(document) {
  const { headers, body } = await fetchPart(document, "preview");
  const { format, width, height, orientation = 1 } = await sharp(body).metadata();
  assert.deepEqual([headers.get("Content-Type"), format, orientation], ["image/jpeg", "jpeg", 1]);
  return [width, height];
}

test("exactly 25 MB is accepted, and one byte more is not", async () => {
  await assertRefused(await aPdfOfSize(limits.upload.bytes + 1), 413, /at most 25 MB/);
  await assertRefused(
    { name: "video.pdf", bytes: Buffer.alloc(2 * limits.upload.bytes) },
    413,
    /at most 25 MB/,
  );
  const { status, body } = await send(await aPdfOfSize(limits.upload.bytes));
  assert.deepEqual([status, body.sizeBytes], [201, 26_214_400]);
});

test("each refusal names its cause and leaves nothing behind", async () => {
  const [pdf, photo] = [await aPdf(), await aPhoto({ width: 400, height: 400 })];
  const vast = sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: "white" } });
  await assertRefused({ ...pdf, bytes: Buffer.alloc(0) }, 422, /empty/);
  await assertRefused(
    { ...pdf, bytes: Buffer.from("<!DOCTYPE html><p>Sign in to your bank") },
    415,
    /web page/,
  );
  await assertRefused({ ...pdf, bytes: pdf.bytes.subarray(0, 60) }, 422, /damaged/);
  await assertRefused({ ...photo, bytes: photo.bytes.subarray(0, 30_000) }, 422, /damaged/);
  await assertRefused(await aPdf({ security: { userPassword: "1234" } }), 422, /needs a password.*print it/);
  await assertRefused(await aPdf({ pages: 2001 }), 413, /2,000 pages/);
  await assertRefused(
    { ...photo, bytes: await vast.jpeg({ optimiseCoding: false }).toBuffer() },
    413,
    /100 megapixels/,
  );
  await assertRefused(pdf, 422, /type/, { type: "selfie" });
  await assertRefused(pdf, 422, /UUID/, { id: "7" });
  await assertRefused(pdf, 400, /one file/, { "name[first]": "x" });

  const other = await staff.post("/cases", aCase());
  const [{ id }] = (await staff.get(`/cases/${other.id}/documents`)).items;
  await assertRefused(await aPhoto({ orientation: 6 }), 422, /exists already/, { id });
});

test("a form with no file, or with two, is refused", async () => {
  const form = fileForm(staff, await aPdf(), { name: "Deed" });
  form.append("file", new Blob(["%PDF-"]), "second.pdf");
  assert.equal((await staff.send("POST", documents(), form)).status, 400);
  form.delete("file");
  assert.equal((await staff.send("POST", documents(), form)).body.code, "no_file");
  assert.deepEqual(onDisk(), []);
});

test("a PDF locked only against editing is accepted, and a sideways photo is shown upright", async () => {
  assert.equal((await send(await aPdf({ pages: 2, security: { ownerPassword: "bank" } }))).body.pageCount, 2);
  assert.deepEqual(await previewSize((await send(await aPhoto({ orientation: 6 }))).body), [40, 60]);
});

test("a file's name stays text, and has no part in its path", async () => {
  const { body } = await send(await aPdf({ name: 'Nguyễn "W-2" 50%.pdf' }));
  assert.equal(body.name, 'Nguyễn "W-2" 50%.pdf');
  assert.match(body.storagePath, /^[0-9a-f/-]+$/);
  const { headers } = await fetchPart(body, "file");
  assert.match(headers.get("Content-Disposition"), /^attachment;.*Nguy%E1%BB%85n.*\.pdf$/);
  assert.equal((await fetchPart(body, "file", { "If-None-Match": headers.get("ETag") })).status, 304);
});

test("repeats of an upload store one file, and its key takes no other bytes", async () => {
  const [photo, key] = [await aPhoto(), { "Idempotency-Key": randomUUID() }];
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => send(photo, {}, key)));
  for (const { status, body } of repeats) assert.deepEqual([status, body], [201, first.body]);
  assert.equal((await send(await aPhoto(), {}, key)).body.code, "key_reused");
  assert.deepEqual([onDisk().length, (await withFiles()).length], [1, 1]);
});

test(
  "U3: an upload cut off halfway leaves nothing, and its retry gives one document",
  { timeout: 60_000 },
  async () => {
    const [pdf, key] = [await aPdfOfSize(500_000), { "Idempotency-Key": randomUUID() }];
    const [{ id }] = (await staff.get(documents())).items;
    const form = new Response(fileForm(staff, pdf, { id }));
    const headers = { ...key, ...Object.fromEntries(form.headers), Authorization: `Bearer ${staff.token}` };
    const request = http
      .request(`${server.origin}/api${documents()}`, { method: "POST", headers })
      .on("error", () => {});
    request.write(Buffer.from(await form.arrayBuffer(), 0, 250_000));
    while (onDisk().length < 2) await pause(10);
    request.destroy();
    while (fs.readdirSync(path.join(server.services.settings.filesDir, "incoming")).length) await pause(10);
    assert.deepEqual([onDisk(), await withFiles(), (await staff.get(documents())).progress], [[], [], 0]);

    const { body } = await send(pdf, { id }, key);
    assert.deepEqual(await withFiles(), [body]);
    assert.deepEqual((await fetchPart(body, "file")).body, pdf.bytes);
  },
);

test("files go with their document, and with their case", async () => {
  const { body } = await send(await aPhoto({ orientation: 6 }));
  await send(await aPdf());
  assert.equal(onDisk().length, 3);
  await staff.delete(`${documents()}/${body.id}`);
  assert.equal(onDisk().length, 1);
  await send(await aPdf(), { id: (await withFiles())[0].id });
  await staff.delete(`/cases/${caseId}`);
  assert.deepEqual(onDisk(), []);
});

describe("real-world files", { skip: withoutSamples }, () => {
  const sizes = {
    "phone-photo-portrait.heic": [3024, 4032],
    "three-images-in-one.heic": [64, 64],
    "transparent.png": [128, 128],
    "sideways-exif-6.jpg": [1800, 1200],
    "mirrored-exif-5.jpg": [1200, 1800],
  };
  for (const [name, size] of Object.entries(sizes))
    test(`${name} is shown upright`, async () =>
      assert.deepEqual(await previewSize((await send(aSample(name))).body), size));

  const pageCounts = {
    "four-pages-a4.pdf": 4,
    "rotated-pages.pdf": 4,
    "image-only.pdf": 1,
    "owner-password-only.pdf": 1,
  };
  for (const [name, pageCount] of Object.entries(pageCounts)) {
    test(`${name} is kept as it is`, async () => {
      const { body } = await send(aSample(name));
      assert.equal(body.pageCount, pageCount);
      assert.deepEqual((await fetchPart(body, "preview")).body, aSample(name).bytes);
    });
  }

  test("the clear side of a PNG turns white", async () => {
    const png = aSample("transparent.png");
    const alpha = await sharp(png.bytes).extractChannel("alpha").raw().toBuffer();
    const shown = await sharp((await fetchPart((await send(png)).body, "preview")).body)
      .greyscale()
      .raw()
      .toBuffer();
    assert.ok(shown[alpha.indexOf(Math.min(...alpha))] > 240);
  });

  test("a TIFF under any name, and a PDF that needs a password, are refused", async () => {
    await assertRefused(
      { ...aSample("unsupported-type.tiff"), name: "scan.jpg" },
      415,
      /not a PDF, JPEG, PNG or HEIC/,
    );
    await assertRefused(aSample("needs-password-to-open.pdf"), 422, /needs a password/);
  });

  test("U4: a HEIC labelled as JPEG, or not at all, is stored and served as HEIC", async () => {
    for (const mediaType of ["image/jpeg", ""]) {
      const heic = { ...aSample("three-images-in-one.heic"), name: "photo.jpg", mediaType };
      const { headers, body } = await fetchPart((await send(heic)).body, "file");
      assert.deepEqual([headers.get("Content-Type"), body], ["image/heic", heic.bytes]);
    }
  });
});
