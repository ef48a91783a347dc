import { countOf } from "../../../../rules/text";

/** "7 tasks and 2 documents" */
export const workInWords = ({ tasks, documents = [] }) =>
  [
    (tasks.length || !documents.length) && countOf(tasks.length, "task"),
    documents.length && countOf(documents.length, "document"),
  ]
    .filter(Boolean)
    .join(" and ");
