import { statusLabels } from "../cases/caseStatus.js";

// When a save makes its case's status move by itself, that is noted on the save's own entry, apart from its `changes`:
// nobody typed it, and nobody can put it back.

export const statusMoveBetween = (before, after) =>
  before && after && before.status !== after.status ? { from: before.status, to: after.status } : null;

export const statusMoveInWords = ({ from, to }) =>
  `This moved the case from ${statusLabels[from]} to ${statusLabels[to]}.`;
