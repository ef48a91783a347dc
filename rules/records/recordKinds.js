import { eventKind } from "../calendar/eventKind.js";
import { caseKind } from "../cases/caseKind.js";
import { noteKind } from "../notes/noteKind.js";
import { taskKind } from "../tasks/taskKind.js";

export const recordKinds = {
  case: caseKind,
  note: noteKind,
  event: eventKind,
  task: taskKind,
};
