import pLimit from "p-limit";
import { readAll } from "./storedValues.js";

/** In characters. It leaves about half of Android's 6 MB, or a browser's 5 MB, to the outbox. */
const CACHE_BUDGET = 2_500_000;
// The server, firm and user that stand before every key.
const KEY_PREFIX_SIZE = 150;
const LAST_USE = "used";

/** A summary vouches that its group is whole, so it is stored only while that is so. */
export const SUMMARY = "summary";
const isSummary = (name) => name.startsWith(`${SUMMARY}/`);

/**
 * The cache's copy in storage. Values are kept in groups (a case with its records), and the least recently used
 * group goes first. `neededGroups()` names those that a waiting edit needs.
 */
export function createShelf({ storage, neededGroups, onEvict, budget = CACHE_BUDGET }) {
  const groups = new Map();
  const inTurn = pLimit(1);
  let size = 0;
  let uses = 0;
  let isClosed = false;

  function groupNamed(name) {
    if (!groups.has(name)) groups.set(name, { name, lastUse: 0, sizes: new Map() });
    return groups.get(name);
  }

  function account({ sizes }, name, text) {
    const stored = text === undefined ? 0 : text.length + name.length + KEY_PREFIX_SIZE;
    size += stored - (sizes.get(name) ?? 0);
    if (stored) sizes.set(name, stored);
    else sizes.delete(name);
  }

  async function takeFrom(group, isTaken) {
    const names = [...group.sizes.keys()].filter(isTaken);
    for (const name of names) account(group, name);
    await storage.remove(names.map((name) => `${group.name}/${name}`));
  }

  function markPartial(group) {
    group.isPartial = true;
    onEvict(group.name);
    return takeFrom(group, isSummary);
  }

  async function evict(group) {
    await markPartial(group);
    await takeFrom(group, () => true);
  }

  /** Frees a tenth of the budget if it can, and tells whether it freed anything. */
  async function makeRoom(sparedGroup) {
    const needed = neededGroups();
    const spare = [...groups.values()].filter(
      ({ name, sizes }) => sizes.size > 0 && name !== sparedGroup && !needed.has(name),
    );
    const target = size - budget / 10;
    for (const group of spare.sort((a, b) => a.lastUse - b.lastUse)) {
      if (size > target) await evict(group);
    }
    return spare.length > 0;
  }

  /** Runs a write, dropping cached groups for as long as that may help it succeed. */
  async function withRoom(write, sparedGroup) {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        if (!(await makeRoom(sparedGroup))) throw error;
      }
    }
  }

  async function write(groupName, name, value) {
    const text = JSON.stringify(value);
    await withRoom(async () => {
      if (size + text.length > budget && !groupNamed(groupName).sizes.has(name))
        throw new Error("The cache is full.");
      await storage.set(`${groupName}/${name}`, text);
    }, groupName);
    account(groupNamed(groupName), name, text);
    if (size > budget) await makeRoom(groupName);
  }

  const has = (groupName, name) => groups.get(groupName)?.sizes.has(name) ?? false;

  /** A value that does not fit stays in memory only, and its group then counts as partial. */
  const put = (groupName, name, value) =>
    inTurn(async () => {
      if (isClosed) return;
      if (groupNamed(groupName).isPartial && (isSummary(name) || !has(groupName, name))) return;
      const isRecord = !isSummary(name) && name !== LAST_USE;
      await write(groupName, name, value).catch(() => isRecord && markPartial(groupNamed(groupName)));
    }).catch(() => {});

  const remove = (groupName, name) =>
    inTurn(async () => {
      account(groupNamed(groupName), name);
      await storage.remove([`${groupName}/${name}`]);
    }).catch(() => {});

  return {
    has,
    put,
    remove,
    withRoom,
    removeGroup: (groupName) => inTurn(() => evict(groupNamed(groupName))).catch(() => {}),
    /** Finishes what was asked so far and stores nothing more, so that a wipe leaves nothing behind. */
    close: () => inTurn(() => (isClosed = true)),

    use(groupName) {
      groupNamed(groupName).lastUse = ++uses;
      // In its turn, so that a summary which is still waiting cannot vouch for records that did not fit.
      inTurn(() => (groupNamed(groupName).isPartial = false));
      put(groupName, LAST_USE, uses);
    },

    /** What is stored, as `{ group, name, value }`; an unreadable one has no value. */
    async load() {
      const loaded = [];
      for (const { key, text, value } of await readAll(storage)) {
        const [groupName, ...rest] = key.split("/");
        const [group, name] = [groupNamed(groupName), rest.join("/")];
        account(group, name, text);
        if (name === LAST_USE) group.lastUse = Number(value) || 0;
        else loaded.push({ group: groupName, name, value });
        uses = Math.max(uses, group.lastUse);
      }
      return loaded;
    },
  };
}
