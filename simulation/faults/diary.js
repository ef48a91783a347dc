export const marksIn = (value) => JSON.stringify(value ?? null).match(/Mark \d+/g) ?? [];

/**
 * What people did and were shown, in order, for the judge. Each line has `who`, `what` and a `recordId`:
 * - "opened": a form, which showed `values`.
 * - "edited": wrote `mark` at `path`, or without them deleted the record, knowingly `replacing` some marks.
 *   `isSaved` once the app said so.
 * - "decided": knowingly `dropping` marks of their own, or their delete (`dropsDelete`), and `replacing` others'.
 *   `conflict` holds the two versions, if it was one.
 */
export function createDiary() {
  const lines = [];
  let marks = 0;
  return {
    lines,
    newMark: () => `Mark ${++marks}`,
    write(line) {
      lines.push(line);
      return line;
    },
  };
}
