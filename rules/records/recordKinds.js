import { eventKind } from "../calendar/eventKind.js";
import { caseKind } from "../cases/caseKind.js";
import { debtKind } from "../debts/debtKind.js";
import { documentKind } from "../documents/documentKind.js";
import { noteKind } from "../notes/noteKind.js";
import { taskKind } from "../tasks/taskKind.js";
import { sectionKind } from "../workflow/sectionKind.js";

export const recordKinds = {
  case: caseKind,
  note: noteKind,
  section: sectionKind,
  debt: debtKind,
  document: documentKind,
  event: eventKind,
  task: taskKind,
};
