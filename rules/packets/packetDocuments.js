import { defaultDocuments } from "../documents/defaultDocuments.js";
import { searchWords } from "../search.js";

// Which of a case's checklist `items` (see checklistItems) go where.

const TRUSTEE_TYPES = ["id", "paystub", "tax", "bank"];

const defaultOf = (row) => defaultDocuments.find(({ checklistKey }) => checklistKey === row.checklistKey);

const spelling = (name) => searchWords(name.replace(/ \(joint debtor\)$|\.\w{3,4}$/, "")).join(" ");

export const isSameName = (one, other) => spelling(one) === spelling(other);

/** The items that a template means by a name: the joint debtor's too, and a default row that was renamed. */
export const itemsNamed = (name, items) =>
  items.filter(({ row }) => [row, defaultOf(row)].some((named) => named && isSameName(named.name, name)));

const isPrivate = (document) => TRUSTEE_TYPES.includes(document?.type);

/** Such papers show whole numbers, so they never go to the court, whatever a template asks for. */
export const isForTrusteeOnly = ({ row, files }) => [row, defaultOf(row), ...files].some(isPrivate);

export const namesATrusteePaper = (name) =>
  defaultDocuments.some((document) => isPrivate(document) && isSameName(document.name, name));

/** What goes in the trustee's packet: the private papers, and whatever else the template requires. */
export function trusteeItems(template, items) {
  const required = template.requiredDocuments.flatMap((name) => itemsNamed(name, items));
  return items.filter((item) => item.files.length && (isForTrusteeOnly(item) || required.includes(item)));
}

/** Names that a template can ask for and that most cases have. */
export const usualDocumentNames = defaultDocuments
  .filter(({ checklistKey }) => !checklistKey.startsWith("joint_"))
  .map(({ name }) => name);

/** The `checklistKey` of the document that holds a form completed outside. */
export const formUploadKey = (formId) => `form_${formId}`;
