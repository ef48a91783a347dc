import { caseKind } from "../cases/caseKind.js";
import { documentKind } from "../documents/documentKind.js";
import { limits } from "../limits.js";
import { defineRecordKind } from "../records/defineRecordKind.js";
import { capitalised } from "../text.js";
import { anchorLabels } from "./dueDates.js";

/** The ways in which a task of a firm's process can fall due. */
const timings = {
  afterStart: { anchor: "start", sign: 1 },
  beforePetition: { anchor: "petitionDate", sign: -1 },
  afterPetition: { anchor: "petitionDate", sign: 1 },
  before341: { anchor: "first341Date", sign: -1 },
  after341: { anchor: "first341Date", sign: 1 },
};

export const processTaskFields = {
  title: { kind: "text", label: "Task", max: 200, isProse: true, required: "Say what is to be done." },
  due: {
    kind: "choice",
    label: "Due",
    options: Object.entries(timings).map(([value, { anchor, sign }]) => ({
      value,
      label: capitalised(`${sign < 0 ? "before" : "after"} ${anchorLabels[anchor]}`),
    })),
  },
  days: {
    kind: "wholeNumber",
    label: "Days",
    max: limits.taskOffsetDays,
    required: "Enter the number of days.",
    short: true,
    when: ({ due }) => Boolean(due),
  },
  debtorKind: { kind: "choice", label: "For", short: true, options: caseKind.fields.debtorKind.options },
};

const { name, type } = documentKind.fields;

export const processDocumentFields = {
  name: { ...name, label: "Document", isProse: true },
  type: { ...type, options: type.options.filter(({ value }) => value !== "packet") },
};

/** A firm's own process, as its admins edit it. One with no chapter suits any. */
export const processKind = defineRecordKind({
  name: "process",
  noun: "process",
  collection: "processes",
  fields: {
    name: { kind: "text", label: "Name", required: "Give the process a name." },
    chapter: { ...caseKind.fields.chapter, required: false },
    isDefault: { kind: "flag", label: "Add to every new case", initial: false },
    tasks: {
      kind: "rows",
      label: "Tasks",
      noun: "task",
      max: limits.process.tasks,
      fields: processTaskFields,
      titleOf: (task) => task.title,
    },
    documents: {
      kind: "rows",
      label: "Required documents",
      noun: "document",
      max: limits.process.documents,
      fields: processDocumentFields,
      titleOf: (document) => document.name,
    },
  },
  titleOf: (process) => process.name,
});

export const taskOfRow = ({ due, days, ...task }) =>
  due ? { ...task, anchor: timings[due].anchor, offsetDays: timings[due].sign * days || 0 } : task;

/** Its `due` is undefined for a task with no anchor, and for one due before the process is added. */
export function rowOfTask({ anchor, offsetDays, ...task }) {
  const sign = offsetDays < 0 ? -1 : 1;
  const due = Object.keys(timings).find(
    (key) => timings[key].anchor === anchor && timings[key].sign === sign,
  );
  return { ...task, due, days: due && Math.abs(offsetDays) };
}

export const keyedRows = (rows) => Object.fromEntries(rows.map((row, place) => [`row-${place + 1}`, row]));

/** A firm's process in the shape that processes.js applies. */
export const asProcess = ({ id, name, chapter, tasks, documents }) => ({
  id,
  name,
  chapters: chapter ? [chapter] : [],
  tasks: Object.values(tasks).map(taskOfRow),
  documents: Object.values(documents),
});

export const processNameFrom = (fileName) =>
  capitalised(
    fileName
      .replace(/\.\w+$/, "")
      .replaceAll("_", " ")
      .trim()
      .slice(0, 100),
  ) || "Uploaded process";

/** A built-in process as the start of a firm's own. */
export const copyOfProcess = ({ chapters: [chapter], tasks }) => ({
  name: `Our Chapter ${chapter} process`,
  chapter,
  tasks: keyedRows(tasks.map(rowOfTask)),
});
