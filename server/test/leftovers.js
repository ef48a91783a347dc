import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { listOwnedFiles } from "../files/fileSql.js";
import { placeOf, sweepIncomingJob } from "../files/fileStore.js";
import { allFiles } from "./sampleInstallation.js";

/** Runs the sweep as if days had passed. */
export async function sweepLater(services) {
  const incoming = placeOf(services, "incoming");
  for (const name of fs.existsSync(incoming) ? fs.readdirSync(incoming) : [])
    fs.utimesSync(path.join(incoming, name), 0, 0);
  await sweepIncomingJob.run(undefined, services);
}

/** Asserts that, after such a sweep, the files and previews on the disk are exactly those that rows own. */
export async function assertNoLeftovers(services) {
  await sweepLater(services);
  assert.deepEqual(
    new Set(allFiles(services.settings.filesDir).map((name) => path.parse(name).name)),
    new Set((await listOwnedFiles(services.db)).map((storagePath) => path.basename(storagePath))),
  );
}
