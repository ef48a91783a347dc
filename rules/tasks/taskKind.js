import { formatTypedDate } from "../dates.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { defineRecordKind } from "../records/defineRecordKind.js";
import { anchoredDueAt, anchorLabels, dueDateOf, followsCase } from "./dueDates.js";

const fields = {
  caseId: { kind: "link", label: "Case", required: true, fixed: true },
  title: { kind: "text", label: "Title", max: 200, required: "Enter a title." },
  dueAt: { kind: "dueDay", label: "Due date" },
  done: { kind: "flag", label: "Done", initial: false },
  templateId: { kind: "text", label: "Process", fixed: true },
  anchor: { kind: "choice", label: "Anchor", fixed: true, options: optionsFrom(anchorLabels) },
  offsetDays: { kind: "dayOffset", label: "Offset", fixed: true },
};

const plain = defineRecordKind({ fields });

export const taskKind = defineRecordKind({
  name: "task",
  noun: "task",
  collection: "tasks",
  fields,
  titleOf: ({ title }) => title,
  isFromProcess: (added, existing = added) => Boolean(added.templateId && existing.templateId),

  check(current, patch, context) {
    const values = plain.check(current, patch, context);
    // The device that applied a process may not have known the case's latest dates.
    if (!current && followsCase(values) && context.caseRecord)
      return { ...values, dueAt: anchoredDueAt(values, context.caseRecord) };
    // A form shows only the date, and must not round off a time that it never showed.
    const isAsShown = current?.dueAt && patch.dueAt === formatTypedDate(dueDateOf(current.dueAt));
    return isAsShown ? { ...values, dueAt: current.dueAt } : values;
  },

  describe(change) {
    const words = plain.describe(change);
    return change.path[0] === "done" ? { ...words, sentence: change.to ? "Done" : "Reopened" } : words;
  },
});
