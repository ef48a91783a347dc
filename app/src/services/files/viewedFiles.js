import pLimit from "p-limit";
import { deviceStorage } from "../deviceStorage";
import { deviceFolder } from "./deviceFolder";

const BUDGET_BYTES = 250 * 1024 * 1024;

// Also keeps a file that is being stored from outliving a wipe.
const inTurn = pLimit(1);

/** The files that a user has looked at, kept for reading offline. Past the budget the least recently viewed go. */
export function viewedFiles(scope, budget = BUDGET_BYTES) {
  const folder = deviceFolder(`${scope}viewed`);
  const orderKey = `${scope}viewed-order`;

  async function markViewed(name) {
    const stored = await deviceStorage
      .get(orderKey)
      .then(JSON.parse)
      .catch(() => null);
    const sizes = new Map((await folder.list()).map((file) => [file.name, file.size]));
    const latestFirst = [...new Set([name, ...(stored ?? []), ...sizes.keys()])].filter((each) =>
      sizes.has(each),
    );
    let total = 0;
    const kept = latestFirst.filter((each) => (total += sizes.get(each)) <= budget);
    await folder.remove(latestFirst.slice(kept.length));
    await deviceStorage.set(orderKey, JSON.stringify(kept));
  }

  // A device with no room still shows the file; it only cannot keep it.
  const ifPossible = (work) => inTurn(work).catch(() => undefined);

  return {
    async get(name) {
      const content = await ifPossible(() => folder.get(name));
      if (content) ifPossible(() => markViewed(name));
      return content;
    },
    put: (name, content) => ifPossible(() => folder.put(name, content).then(() => markViewed(name))),
    remove: (name) => ifPossible(() => folder.remove([name])),
    wipe: () => inTurn(() => folder.wipe().then(() => deviceStorage.remove([orderKey]))),
  };
}
