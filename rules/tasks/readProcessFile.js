import { inQuotes, saysNothing, vocabulary } from "../csv/cells.js";
import { matchColumns, readTable, textsBy } from "../csv/readTable.js";
import { validValues } from "../fields/checkFields.js";
import { mapValues } from "../fields/fieldTree.js";
import { fileRefusal } from "../files/fileTypes.js";
import { invalid, Problem } from "../problems.js";
import { searchWords } from "../search.js";
import { countOf } from "../text.js";
import { keyedRows, processDocumentFields, processTaskFields, rowOfTask } from "./processKind.js";

const usualNames = {
  kind: ["kind", "item type", "row type", "task or document", "type"],
  title: [
    "title",
    "task",
    "tasks",
    "task name",
    "task title",
    "name",
    "item",
    "to do",
    "description",
    "step",
  ],
  document: ["required document", "required documents", "document", "documents", "document name"],
  due: [
    "due",
    "days",
    "offset",
    "offset days",
    "due offset",
    "due offset days",
    "due days",
    "due in days",
    "due in",
    "days due",
    "days after",
    "due date",
    "when",
    "deadline",
  ],
  anchor: ["anchor", "counted from", "from", "after", "relative to", "trigger"],
  debtorKind: ["for", "kind of debtor", "debtor kind", "applies to"],
  type: ["document type", "type"],
};

const NAMED_AT_MOST = 5;
const DUE_HINT = "Write it like “7 days after petition” or “14 days before 341 meeting”.";
const AMOUNT = /^([spm](?= ?[+-]))? ?([+-])? ?(\d+)(?:[.,]00?)?(?: ?(d|days?|w|weeks?))?(?: (.*))?$/;
const FILLER = /^(before|prior|to|after|from|on|at|the|of|is|date|day)$/;

const kindSpelled = vocabulary([
  ["task", "tasks", "to do", "step"],
  ["document", "documents", "doc", "required document"],
]);
const anchorSpelled = vocabulary([
  ["start", "", "s", "added", "process added", "case opened", "opening", "intake"],
  ["petitionDate", "p", "petition", "filing", "filed"],
  [
    "first341Date",
    "m",
    "341",
    "341 meeting",
    "first 341",
    "first 341 meeting",
    "meeting",
    "meeting creditors",
  ],
]);
const debtorKindSpelled = vocabulary([
  [null, "", "all", "any", "both", "everyone"],
  ["individual", "individuals", "person", "people"],
  ["company", "companies", "business"],
]);
const typeSpelled = vocabulary([
  ["other", ""],
  ["paystub", "pay stubs"],
  ["tax", "taxes", "tax return"],
  ["bank", "bank statement"],
  ["id", "identification"],
]);

const unclear = (text, hint) => invalid({ row: `${inQuotes(text.trim())} is not clear. ${hint}` });

function spelled(read, text, hint) {
  if (read(text) === undefined) throw unclear(text, hint);
  return read(text);
}

function timingIn(texts) {
  if (!texts.due && !texts.anchor) return {};
  const due = texts.due
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(\d),(?=\d{3}\b)/, "$1")
    .replace(/[−–]/g, "-")
    .replace(/^\((\d+)\)$/, "-$1");
  const [, letter = "", sign, amount = 0, unit = "", rest = ""] =
    (!/^341 m/.test(due) && AMOUNT.exec(due)) || [];
  const words = searchWords(`${letter} ${amount ? rest : due} ${texts.anchor}`);
  const isBefore = sign === "-" || words.includes("before") || words.includes("prior");
  const timing = rowOfTask({
    anchor: anchorSpelled(words.filter((word) => !FILLER.test(word)).join(" ")),
    offsetDays: amount * (unit.startsWith("w") ? 7 : 1) * (isBefore ? -1 : 1),
  });
  if (!timing.due) throw unclear(`${texts.due} ${texts.anchor}`, DUE_HINT);
  return timing;
}

/** A row is a task or a document by its kind. It may also name a document in a column of its own. */
function addRow({ tasks, documents }, texts) {
  const isDocument = spelled(kindSpelled, texts.kind || "task", "Use Task or Document.") === "document";
  if (!isDocument && (texts.title || !texts.document)) {
    const debtorKind = spelled(
      debtorKindSpelled,
      texts.debtorKind,
      "Use Individual or Company, or leave it empty.",
    );
    tasks.push(validValues(processTaskFields, { title: texts.title, ...timingIn(texts), debtorKind }));
  }
  if (isDocument || texts.document) {
    const type = spelled(typeSpelled, texts.type, "Use Pay stub, Tax, Bank, ID or Other.");
    documents.push(validValues(processDocumentFields, { name: texts.document || texts.title, type }));
  }
}

function refusalFor(problems) {
  const named = problems.slice(0, NAMED_AT_MOST);
  const more = problems.length - named.length;
  return fileRefusal(
    "bad_rows",
    [...named, ...(more ? [`And ${countOf(more, "more row")}.`] : [])].join("\n\n"),
  );
}

/** A checklist in a CSV file as a process's `tasks` and `documents`, with its `unusedColumns`. One bad row refuses it all. */
export function readProcessFile(bytes) {
  const { columns, rows } = readTable(bytes, Object.values(usualNames).flat());
  const mapping = matchColumns(columns, usualNames);
  if (!mapping.title && !mapping.document)
    throw fileRefusal(
      "no_titles",
      "No column is headed “Title” or “Task”. The sample file shows the layout.",
    );

  const textsIn = textsBy(mapping, columns);
  const lists = { tasks: [], documents: [] };
  const problems = [];
  for (const { row, cells, fault } of rows) {
    try {
      if (fault) throw invalid({ row: fault });
      addRow(
        lists,
        mapValues(textsIn(cells), (text) => (saysNothing(text) ? "" : text)),
      );
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems.push(`Row ${row}: ${error.detail}`);
    }
  }
  if (problems.length) throw refusalFor(problems);
  return {
    ...mapValues(lists, keyedRows),
    unusedColumns: columns.filter((column) => !Object.values(mapping).includes(column)),
  };
}
