import { isDeepStrictEqual } from "node:util";
import { marksIn } from "./diary.js";

/*
 * The judge shares no code with the product. Its evidence is:
 * - `diary`: what people did and were shown (diary.js).
 * - `writes`: the server's history, oldest first. A record's nth write made its version n.
 * - `records`: the server's records at the end, by id, and `shown`: the same from each device, by its name.
 */

const marksPut = (write) => marksIn(write.changes.map(({ to }) => to));
const marksReplaced = (write) => marksIn(write.changes.map(({ from }) => from));
const placeOf = (mark, writes) => writes.findIndex((write) => marksPut(write).includes(mark));
const writesTo = (id, writes) => writes.filter(({ recordId }) => recordId === id);

const edits = (lines) => lines.filter(({ what }) => what === "edited");
const sameField = (a, b) => !a.path || !b.path || isDeepStrictEqual(a.path, b.path);

/** What the same person went on to do with the same record. */
const sequelOf = (line, diary) =>
  diary
    .slice(diary.indexOf(line) + 1)
    .filter(({ who, recordId }) => who === line.who && recordId === line.recordId);

function* nothingIsLost({ diary, writes, records }) {
  function isAccountedFor(edit) {
    const sequel = sequelOf(edit, diary);
    const wasApplied = edit.mark ? placeOf(edit.mark, writes) >= 0 : !records[edit.recordId];
    const wasDropped = sequel.some((line) =>
      edit.mark ? line.dropping?.includes(edit.mark) : line.dropsDelete,
    );
    return (
      wasApplied || wasDropped || edits(sequel).some((next) => sameField(edit, next) && isAccountedFor(next))
    );
  }
  for (const edit of edits(diary))
    if (edit.isSaved && !isAccountedFor(edit)) yield `lost: ${edit.who}'s ${edit.mark ?? "delete"}`;
}

function* nothingIsRepeated({ writes, records }) {
  const marks = writes.flatMap(marksPut);
  for (const [place, mark] of marks.entries())
    if (marks.indexOf(mark) < place) yield `applied twice: ${mark}`;
  for (const { id, version } of Object.values(records))
    if (version !== writesTo(id, writes).length) yield `applied twice: a write that changed nothing in ${id}`;
}

function* orderIsKept({ diary, writes }) {
  for (const edit of edits(diary)) {
    for (const next of edits(sequelOf(edit, diary))) {
      const place = placeOf(next.mark, writes);
      if (place >= 0 && place < placeOf(edit.mark, writes))
        yield `out of order: ${next.mark} before ${edit.mark}`;
    }
  }
}

function* nothingIsReplacedUnseen({ diary, writes }) {
  for (const write of writes) {
    const own = diary.filter(({ who }) => who === write.authorName);
    for (const mark of marksReplaced(write)) {
      if (!own.some((line) => line.mark === mark || line.replacing?.includes(mark)))
        yield `replaced unseen: ${mark} by ${write.authorName}`;
    }
  }
}

function* nobodyConflictsWithThemselves({ diary, writes }) {
  for (const { who, recordId, conflict } of diary.filter((line) => line.conflict)) {
    const between = writesTo(recordId, writes).slice(conflict.mine, conflict.theirs);
    if (between.every(({ authorName }) => authorName === who))
      yield `conflict with itself: ${who}, versions ${conflict.mine} and ${conflict.theirs}`;
  }
}

function* aSavedValueStaysOnScreen({ diary, writes }) {
  for (const edit of edits(diary).filter(({ isSaved, mark }) => isSaved && mark)) {
    const place = placeOf(edit.mark, writes);
    for (const line of sequelOf(edit, diary)) {
      if (line.what === "decided" || (line.what === "edited" && sameField(edit, line))) break;
      if (line.what !== "opened") continue;
      const value = edit.path.reduce((inner, key) => inner?.[key], line.values);
      const isNewer = place >= 0 && placeOf(value, writes) > place;
      if (value !== edit.mark && !isNewer)
        yield `went back: ${edit.who} saw ${value} after saving ${edit.mark}`;
    }
  }
}

function* allAgree({ records, shown }) {
  for (const [who, theirs] of Object.entries(shown))
    if (!isDeepStrictEqual(theirs, records)) yield `disagrees with the server: ${who}`;
}

const promises = [
  nothingIsLost,
  nothingIsRepeated,
  orderIsKept,
  nothingIsReplacedUnseen,
  nobodyConflictsWithThemselves,
  aSavedValueStaysOnScreen,
  allAgree,
];

/** Every broken promise, in words. */
export const judge = (evidence) => promises.flatMap((breachesOf) => [...breachesOf(evidence)]);
