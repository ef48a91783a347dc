import { applyPatch, isMap, listChanges, patchBetween, sameValue, valueAt } from "./patches.js";

// An edit is `{ base, patch }`: the values its author saw, and what they changed.

const undoOf = ({ base, patch }) => patchBetween(applyPatch(base, patch), base);

/** One edit with the effect of both. A field's base is what its author saw when first changing it. */
export function combineEdits(earlier, later) {
  const base = applyPatch(applyPatch(earlier.base, undoOf(later)), undoOf(earlier));
  const result = applyPatch(applyPatch(base, earlier.patch), later.patch);
  return { base, patch: patchBetween(base, result) };
}

const overlap = (a, b) => a.every((key, depth) => depth >= b.length || key === b[depth]);

/** Where both sides began the same group, such as an address, its fields are compared one by one. */
function withSharedGroups(base, mine, theirs) {
  const shared = Object.keys(mine).filter((key) => isMap(mine[key]) && isMap(theirs[key]));
  const groups = shared.map((key) => [key, withSharedGroups(base?.[key], mine[key], theirs[key])]);
  return { ...base, ...Object.fromEntries(groups) };
}

/**
 * Sorts what differs between my edit and a colleague's values into `clashes` (both changed it, to different
 * values; `theirs` is their value), `onlyMine` and `onlyTheirs`. What both changed alike is in none.
 */
export function compareEdit({ base, patch }, theirValues) {
  const myValues = applyPatch(base, patch);
  const start = withSharedGroups(base, myValues, theirValues);
  const theirChanges = listChanges(start, theirValues);
  // Where they removed a row that I changed, the choice is between my whole row and none.
  const widened = listChanges(start, myValues).map((mine) => {
    const removal = theirChanges.find(
      ({ path }) => path.length < mine.path.length && overlap(path, mine.path),
    );
    return removal ? { ...removal, to: valueAt(myValues, removal.path) } : mine;
  });
  const myChanges = [...new Map(widened.map((change) => [change.path.join("."), change])).values()];
  const undecided = myChanges
    .map((change) => ({ ...change, theirs: valueAt(theirValues, change.path) }))
    .filter(({ to, theirs }) => !sameValue(to, theirs));
  return {
    clashes: undecided.filter(({ from, theirs }) => !sameValue(from, theirs)),
    onlyMine: undecided.filter(({ from, theirs }) => sameValue(from, theirs)),
    onlyTheirs: theirChanges.filter(({ path }) => !myChanges.some((mine) => overlap(mine.path, path))),
  };
}

/** Their text followed by mine, without repeating the part that we both started from. */
export function keepBothTexts({ from, to, theirs }) {
  if (!to || theirs?.startsWith(to)) return theirs;
  if (!theirs || to.startsWith(theirs)) return to;
  const bothAppended = from && to.startsWith(from) && theirs.startsWith(from);
  return `${theirs}\n\n${bothAppended ? to.slice(from.length).trimStart() : to}`;
}
