import { wasFiled } from "../cases/caseStatus.js";

const always = () => true;
const isCompany = ({ debtorKind }) => debtorKind === "company";
const isPerson = (record) => !isCompany(record);
const inChapter = (wanted) => (record) => record.chapter === wanted;

const row = (checklistKey, name, type, hint, when) => ({
  checklistKey,
  name,
  type,
  hint,
  when,
  required: true,
});

const forEachDebtor = (key, name, type, hint) => [
  row(key, name, type, hint, isPerson),
  row(`joint_${key}`, `${name} (joint debtor)`, type, hint, ({ joint }) => joint),
];

// Papers that exist only after filing are left out: a required one would keep the case from ever being ready.
export const defaultDocuments = [
  // Rule 4002(b)(1)
  ...forEachDebtor("photo_id", "Photo ID", "id", "license or passport"),
  ...forEachDebtor("ssn_proof", "Proof of SSN", "id", "card or W-2"),
  // § 109(h), Rule 1007(b)(3)
  ...forEachDebtor("counseling", "Counseling certificate", "other", "last 180 days"),
  // Rule 1007(b)(1)(E) wants 60 days; the means test needs six months.
  row("pay_stubs", "Pay stubs", "paystub", "last 6 months", isPerson),
  // Rule 4002(b)(2) and (3)
  row("tax_return", "Latest federal tax return", "tax", "all pages", always),
  row("bank_statements", "Bank statements", "bank", "last 6 months", always),
  // § 528(a)
  row("fee_contract", "Signed fee contract", "other", undefined, always),
  // § 1308
  row("four_tax_years", "Proof of four years' tax returns", "tax", "returns or transcripts", inChapter(13)),
  // § 1116(1)
  row(
    "financials",
    "Balance sheet, operations and cash-flow statements",
    "other",
    "most recent",
    inChapter(11),
  ),
  // Rule 1007(a)(1)
  row("ownership", "Corporate ownership statement", "other", undefined, isCompany),
  row("resolution", "Resolution authorizing the filing", "other", "signed", isCompany),
  {
    ...row("property", "Deeds, titles, loan statements, insurance", "other", "if any", always),
    required: false,
  },
];

const neededBy = (record) =>
  record && !wasFiled(record) ? defaultDocuments.filter(({ when }) => when(record)) : [];

/** The checklist rows that a save calls for. `before` is null for a new case. */
export function documentsNowNeeded(before, after) {
  const neededBefore = neededBy(before);
  return neededBy(after)
    .filter((needed) => !neededBefore.includes(needed))
    .map(({ checklistKey, name, type, required }) => ({ checklistKey, name, type, required }));
}

/** A few words on what to bring, for a default row that still has its name. */
export const hintFor = (document) =>
  defaultDocuments.find(
    ({ checklistKey, name }) => checklistKey === document.checklistKey && name === document.name,
  )?.hint;
