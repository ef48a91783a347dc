import { formById } from "../forms/officialForms.js";
import { formUploadKey, isForTrusteeOnly, itemsNamed } from "./packetDocuments.js";

/*
 * A template's part is one of
 * - `{ kind: "form", id }`: an official form, for the cases that need it.
 * - `{ kind: "review", id }`: one of the typeset `reviewPages`.
 * - `{ kind: "matrix" }`.
 * - `{ kind: "document", name }`: the case's documents of that name.
 * - `{ kind: "file", id }`: one of the firm's own PDFs.
 * One that `isApart` goes to the court as a file of its own.
 */

/** The pages that Quittance typesets, each with the form that it stands in for while the firm lacks the blank. */
export const reviewPages = {
  debtor: { title: "About the debtor", formId: "b101" },
  summary: { title: "Summary of assets and liabilities", formId: "b106sum" },
  property: { title: "Property", formId: "b106ab" },
  secured: { title: "Secured claims", formId: "b106d" },
  unsecured: { title: "Unsecured claims", formId: "b106ef" },
  income: { title: "Income", formId: "b106i", debtorKind: "individual" },
  expenses: { title: "Expenses", formId: "b106j", debtorKind: "individual" },
  operations: { title: "Monthly operations", debtorKind: "company" },
};

const isPetition = ({ kind, id }) => kind === "form" && ["b101", "b201"].includes(id);

export const canGoApart = (part) =>
  part.kind === "document" ||
  (part.kind === "form" && formById(part.id).fill !== "full" && !isPetition(part));

export const partKey = ({ kind, id, name }) => `${kind} ${id ?? name?.toLowerCase() ?? ""}`;

/** A part's `title`, and an official form's `label`. `files` are the firm's own PDFs. */
export function partWords({ kind, id, name }, files) {
  if (kind === "form") return { title: formById(id).title, label: formById(id).label };
  if (kind === "file") return { title: files.find((file) => file.id === id)?.name };
  return { title: name ?? reviewPages[id]?.title ?? "Creditor matrix" };
}

function appliesTo({ kind, id }, workflow) {
  if (kind === "form") return formById(id).neededFor(workflow);
  const debtorKind = kind === "review" && reviewPages[id].debtorKind;
  return !debtorKind || debtorKind === workflow.caseRecord.debtorKind;
}

function itemsFor({ kind, id, name }, items) {
  if (kind === "document") return itemsNamed(name, items).filter(({ row }) => row.type !== "packet");
  return kind === "form" ? items.filter(({ row }) => row.checklistKey === formUploadKey(id)) : [];
}

/** The parts that apply to a case, each with the `uploads` that fill it and the checklist `row` that takes them. */
export const partsInCase = (template, { workflow, items }) =>
  template.parts
    .filter((part) => appliesTo(part, workflow))
    .map((part) => {
      const own = itemsFor(part, items);
      const uploads = own.filter((item) => !isForTrusteeOnly(item)).flatMap(({ files }) => files);
      return {
        ...part,
        key: partKey(part),
        uploads,
        row: own[0]?.row,
        isWithheld: own.some(isForTrusteeOnly),
      };
    });

function sourceOf({ kind, id, uploads, isWithheld }, blank) {
  if (uploads.length) return { source: "uploaded" };
  if (kind === "file") return { source: "firm" };
  if (kind === "review" || kind === "matrix") return { source: "typeset", section: id ?? kind };
  if (blank && formById(id).fill === "full") return { source: "filled" };
  const section = kind === "form" && Object.keys(reviewPages).find((name) => reviewPages[name].formId === id);
  return section ? { source: "typeset", section } : { source: isWithheld ? "withheld" : "missing" };
}

/**
 * What a packet made now would hold. A part's `source` is "uploaded", "filled", "typeset", "firm", "missing" or
 * "withheld". `blanks` are the firm's official forms, and `files` its own PDFs.
 */
export const planPacket = (template, facts, { blanks, files }) =>
  partsInCase(template, facts)
    .map((part) => {
      const blank = blanks.find(({ formId }) => part.kind === "form" && formId === part.id);
      return { ...part, ...partWords(part, files), ...sourceOf(part, blank), blank };
    })
    .filter(({ title }) => title);

export const isAbsent = ({ source }) => source === "missing" || source === "withheld";

export const isForReview = ({ section }) => Boolean(reviewPages[section]);

export const holdsPetition = (plan) =>
  plan.some((part) => isPetition(part) && ["filled", "uploaded"].includes(part.source));
