// A long run of the fault simulation, shared among processes that each have a server and a database.
import { fork } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import { parseArgs } from "node:util";
import { startTestServer } from "../server/test/testServer.js";
import { playHistories, seedsFrom } from "./faults/histories.js";
import { playHistory } from "./faults/history.js";
import { withoutSafeguard } from "./faults/safeguards.js";

const USAGE = `Options: --histories N, --seed FIRST, --processes N, --without ${Object.keys(withoutSafeguard).join("|")}, --explain`;

const { values: options } = parseArgs({
  options: {
    histories: { type: "string", default: "1000" },
    seed: { type: "string", default: "1" },
    processes: { type: "string", default: String(os.availableParallelism()) },
    without: { type: "string" },
    explain: { type: "boolean" },
  },
});
const [histories, firstSeed, processes] = [options.histories, options.seed, options.processes].map(Number);

async function onServer(work) {
  const server = await startTestServer();
  return work(server).finally(server.stop);
}

const playInChild = (seeds) =>
  new Promise((resolve, reject) => {
    const child = fork(import.meta.filename, process.argv.slice(2));
    child
      .on("message", resolve)
      .on("close", (code) => reject(new Error(`A process ended with code ${code}.`)));
    child.send(seeds);
  });

async function playAndReport() {
  const seeds = seedsFrom(firstSeed, histories);
  const shares = seedsFrom(0, processes).map((share) => seeds.filter((seed) => seed % processes === share));
  const results = (await Promise.all(shares.filter((share) => share.length).map(playInChild))).flat();
  const failed = results.filter(({ breaches }) => breaches.length).sort((a, b) => a.seed - b.seed);
  const total = (count) => results.reduce((sum, result) => sum + result[count], 0);
  for (const { seed, breaches } of failed) console.log(`Seed ${seed}: ${breaches.join("; ")}`);
  console.log(
    `${results.length} histories, ${total("saved")} saved edits, ${total("conflicts")} conflicts: ${failed.length} failed.`,
  );
  process.exitCode = failed.length ? 1 : 0;
}

const areCounts = [histories, firstSeed, processes].every((count) => Number.isInteger(count) && count > 0);
if (!areCounts || (options.without && !withoutSafeguard[options.without])) {
  console.error(USAGE);
  process.exitCode = 2;
} else if (process.send) {
  const [seeds] = await once(process, "message");
  process.send(await onServer((server) => playHistories(server, seeds, options)));
} else if (options.explain) {
  const { diary, writes, ...ending } = await onServer((server) => playHistory(server, firstSeed, options));
  for (const line of [...diary, ...writes, ...Object.entries(ending)]) console.log(JSON.stringify(line));
} else {
  await playAndReport();
}
