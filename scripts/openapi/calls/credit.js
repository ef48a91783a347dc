import { creditImportFields } from "../../../rules/credit/creditImport.js";
import { entered } from "../fieldSchemas.js";
import { partnerProblems } from "../problems.js";
import {
  among,
  arrayOf,
  count,
  date,
  eachOrNull,
  flag,
  id,
  instant,
  named,
  noted,
  object,
  orNull,
  text,
  together,
} from "../shapes.js";
import { tooManyDebts } from "./workflow.js";

const PATH = "/cases/:id/credit";
const CONSENT = "Only if every debtor gave it.";

const Tradeline = object({
  id,
  accountId: noted(id, "Shared by the lines of one account. It becomes the `id` of its debt."),
  creditor: text,
  balanceCents: noted(orNull(count), "Null when it is unknown."),
  bureau: text,
  loanType: text,
  secured: flag,
  ownership: text,
  owners: arrayOf(among(["debtor", "spouse"])),
  ...eachOrNull({
    address: object(eachOrNull({ street: text, city: text, state: text, zip: text })),
    accountLast4: text,
    monthlyPaymentCents: count,
    openedOn: date,
    reportedOn: date,
  }),
});

const CreditReport = object({
  id,
  caseId: id,
  status: among(["requested", "ready", "failed"]),
  source: among(["bureau", "upload"]),
  consent: flag,
  consentFrom: arrayOf(text),
  requestedByName: text,
  requestedAt: instant,
  ...eachOrNull({ orderId: text, message: text }),
  warnings: arrayOf(
    object({ kind: among(["otherPerson", "frozen", "missing", "bankruptcy"]), text }, { bureau: text }),
  ),
  tradelines: arrayOf(named("Tradeline")),
});

const notOrdered = {
  422: {
    consent_needed: "`consent` is not true.",
    debtor_data_needed: "A debtor's name, SSN or address is missing.",
    not_a_credit_report: "The file is no MISMO 3.4 credit report.",
    report_pending: "A file cannot be uploaded while an order is under way.",
  },
};

export const credit = {
  tag: "Credit reports",
  schemas: { CreditReport, Tradeline },
  calls: {
    [`POST ${PATH}`]: {
      summary: "Order or upload a credit report",
      notes:
        "JSON orders one; while an order is under way, that same one is the answer. A form uploads a report's XML, and needs no partner.",
      body: object({ consent: noted(among([true]), CONSENT) }),
      form: object({ consent: noted(among(["true"]), CONSENT) }),
      gives: named("CreditReport"),
      problems: [notOrdered, partnerProblems],
    },
    [`GET ${PATH}`]: {
      summary: "Read the latest credit report",
      gives: named("CreditReport"),
      problems: [{ 404: { no_report: "The case has none." } }],
    },
    [`POST ${PATH}/import`]: {
      summary: "Import creditors",
      notes:
        "From the latest report that is ready. Without `tradelineIds`, it takes each account with a balance that no report has given the case before. `decisions` are keyed by tradeline.",
      body: together(object({}, { tradelineIds: orNull(arrayOf(id)) }), entered(creditImportFields)),
      gives: object({ added: count }),
      problems: [{ 422: { no_report: "No report is ready." } }, tooManyDebts],
    },
  },
};
