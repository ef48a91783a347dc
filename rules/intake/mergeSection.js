import { askedValues } from "../fields/answers.js";
import { isAsked } from "../fields/checkFields.js";
import { isMap, listChanges, patchOf, sameValue } from "../patches.js";
import { isBlank, linedUpWith, plainWords, saysTheSame } from "./sameAnswer.js";

// Throughout, `ours` is the case's value, `theirs` the client's, and `earlier` the client's at the last import.

const TELLS_ROWS_APART = ["category", "earner", "accountKind", "retirementKind", "depositKind", "refundKind"];

/** The dotted names of every field that saves set or cleared, and of the groups and rows around them. */
export function editedNames(changes) {
  const names = new Set();
  function add(path, value) {
    if (isMap(value)) for (const [key, inner] of Object.entries(value)) add([...path, key], inner);
    else if (!isBlank(value)) path.forEach((_, depth) => names.add(path.slice(0, depth + 1).join(".")));
  }
  for (const { path, from, to } of changes.filter(({ path }) => path[0] === "payload"))
    for (const value of [from, to]) add(path.slice(1), value);
  return names;
}

/** Gives `claim(row)`: the id of one of our rows that is the same car, job or child, each at most once. */
function rowMatcher(field, ours, takenIds, context) {
  const titleWords = (row) => plainWords(field.titleOf(row, context) ?? "");
  const isWithin = (some, all) => some.length > 0 && some.every((word) => all.includes(word));
  let free = Object.entries(ours)
    .filter(([id]) => !takenIds.has(id))
    .map(([id, row]) => ({ id, row, words: titleWords(row) }));

  return (theirs) => {
    const wanted = titleWords(theirs);
    const alike = free.filter(
      ({ row, words }) =>
        TELLS_ROWS_APART.every((name) => !row[name] || !theirs[name] || row[name] === theirs[name]) &&
        (isWithin(words, wanted) || isWithin(wanted, words)),
    );
    const match = alike.find(({ words }) => words.length === wanted.length) ?? alike[0];
    free = free.filter((candidate) => candidate !== match);
    return match?.id;
  };
}

/** Whether one more answer would hide or contradict another of ours, as "has no SSN" would hide the SSN. */
function disturbs(fields, ours, answer, context) {
  const before = askedValues(fields, ours, context);
  const after = { ...before, ...answer };
  return Object.entries(fields).some(
    ([name, field]) =>
      (!isBlank(before[name]) && !isAsked(field, after, context)) ||
      (!isBlank(after[name]) && field.refusal?.(after[name], after)),
  );
}

const within = ({ ours, theirs, earlier }, key, ourKey = key) => ({
  ours: ours?.[ourKey],
  theirs: theirs?.[key],
  earlier: earlier?.[key],
});

/**
 * Brings what the client has newly said into one step. `edited` is from editedNames, and `placed` maps each row that
 * was imported before to its id in the case. Gives the `patch` to save, `placed` as it now is, and `reviewed`: by
 * dotted name, for each new answer, `{ debtorValue }` if it must be left for staff to decide.
 */
export function mergeSection(fields, values, { edited, placed: placedBefore = {}, context }) {
  const [changes, reviewed, placed] = [[], new Map(), { ...placedBefore }];

  function mergeAnswer(field, path, { ours, theirs, earlier }, isUnsafe) {
    const name = path.join(".");
    reviewed.set(name, undefined);
    if (saysTheSame(field, ours, theirs)) return;
    const isStaffs = edited.has(name) || !(isBlank(ours) || sameValue(ours, earlier));
    if (isStaffs || isBlank(theirs) || isUnsafe?.()) reviewed.set(name, { debtorValue: theirs ?? null });
    else changes.push(...listChanges(ours, theirs, path));
  }

  /** Half of one address and half of another would be nobody's. */
  function mergeAddress(field, path, sides) {
    const { ours = {} } = sides;
    const given = Object.entries(linedUpWith(ours, sides.theirs) ?? {}).filter(([, part]) => part);
    const fits = ([name, part]) =>
      ours[name] ? saysTheSame(field.fields[name], ours[name], part) : !edited.has([...path, name].join("."));
    if (!given.length || !given.every(fits)) return mergeAnswer(field, path, sides);
    reviewed.set(path.join("."), undefined);
    changes.push(...listChanges(ours, { ...Object.fromEntries(given), ...ours }, path));
  }

  function mergeRows(field, path, sides) {
    const { ours = {}, theirs, earlier } = sides;
    const nameOf = (id) => [...path, id].join(".");
    const ids = Object.keys({ ...earlier, ...theirs });
    const claim = rowMatcher(field, ours, new Set(ids.map((id) => placed[nameOf(id)] ?? id)), context);
    let room = field.max - Object.keys(ours).length;
    for (const id of ids.filter((id) => !sameValue(theirs?.[id], earlier?.[id]))) {
      const ourId = (placed[nameOf(id)] ??= (!ours[id] && theirs?.[id] && claim(theirs[id])) || id);
      const row = within(sides, id, ourId);
      if (row.ours && row.theirs) mergeFields(field.fields, [...path, ourId], row);
      else mergeAnswer(field, [...path, ourId], row, () => room-- <= 0);
    }
  }

  function mergeFields(described, outerPath, outer) {
    for (const [name, field] of Object.entries(described)) {
      const [path, sides] = [[...outerPath, name], within(outer, name)];
      if (sameValue(sides.theirs, sides.earlier)) continue;
      if (field.kind === "rows") mergeRows(field, path, sides);
      else if (field.isOneAnswer) mergeAddress(field, path, sides);
      else if (field.fields) mergeFields(field.fields, path, sides);
      else
        mergeAnswer(field, path, sides, () =>
          disturbs(described, outer.ours ?? {}, { [name]: sides.theirs }, context),
        );
    }
  }

  mergeFields(fields, [], values);
  return { patch: patchOf(changes), reviewed, placed };
}
