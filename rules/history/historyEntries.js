import { isMap, sameValue, valueAt } from "../patches.js";

// Backspacing over more than a few words is an overwrite that someone may want back.
const MOST_LETTERS_LOST = 20;
const LONGEST_PAUSE = 60 * 60_000;

const textChangeIn = (entry) => entry.changes.find(({ path }) => path[0] === "text") ?? { from: "", to: "" };

function lettersLost({ from, to }) {
  const [before, after] = [from ?? "", to ?? ""];
  const most = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < most && before[start] === after[start]) start++;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) end++;
  return before.length - start - end;
}

const isMoreTyping = (later, earlier) =>
  later.kind === "note" &&
  later.action === "update" &&
  later.recordId === earlier?.recordId &&
  later.authorName === earlier.authorName &&
  Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < LONGEST_PAUSE &&
  lettersLost(textChangeIn(later)) <= MOST_LETTERS_LOST;

/** History entries, newest first, with each run of a note saving itself told as one. */
export function joinTypingRuns(entries) {
  const joined = [];
  for (const entry of [...entries].reverse()) {
    const earlier = joined.at(-1);
    if (isMoreTyping(entry, earlier)) {
      const changes = [{ ...textChangeIn(entry), from: textChangeIn(earlier).from }];
      joined[joined.length - 1] = { ...entry, action: earlier.action, changes };
    } else joined.push(entry);
  }
  return joined.reverse();
}

/** Whether the value that a change replaced could stand in the record again, as the record now is. */
export function canPutBack(kind, record, { path, from }) {
  if (!record || from === null || from === "") return false;
  // A status moves by its own rules, and a deleted file is gone.
  if (["status", "fileName"].includes(path[0])) return false;
  const values = kind.valuesOf(record);
  return isMap(valueAt(values, path.slice(0, -1))) && !sameValue(valueAt(values, path), from);
}
