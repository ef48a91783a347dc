import { isSsnMask } from "../fields/ssnMasks.js";
import { listChanges } from "../patches.js";

const hidden = (value) => value && "changed";

/** What the history keeps of a write: each field's old and new value, but of an SSN not even the last four digits. */
export const keptChanges = (kind, before, after) =>
  listChanges(before ? kind.valuesOf(before) : {}, after ? kind.valuesOf(after) : {}).map((change) =>
    isSsnMask(change.from ?? change.to)
      ? { ...change, from: hidden(change.from), to: hidden(change.to) }
      : change,
  );
