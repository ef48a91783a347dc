import { caseKind } from "../cases/caseKind.js";
import { documentKind } from "../documents/documentKind.js";
import { noteKind } from "../notes/noteKind.js";

export const recordKinds = {
  case: caseKind,
  note: noteKind,
  document: documentKind,
};
