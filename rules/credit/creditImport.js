import moment from "moment";
import { validValues } from "../fields/checkFields.js";
import { limits } from "../limits.js";
import { invalid } from "../problems.js";
import { capitalised } from "../text.js";
import { isSomeoneElses, reviewAccounts, standingOf } from "./creditAccounts.js";

const SHARED = /^(Joint|Comaker)/;

/** What a person may decide about an account before it becomes a debt. */
export const decisionFields = {
  amountCents: { kind: "money", label: "Amount owed" },
  secured: { kind: "flag", label: "Secured" },
};

export const creditImportFields = {
  decisions: { kind: "rows", label: "Decisions", fields: decisionFields, max: limits.tradelinesInReport },
};

/** Null where the report does not settle it, so that the Debts step asks. */
function whoOwes(account, caseRecord) {
  const { owners, ownership } = account;
  if (isSomeoneElses(account, caseRecord) || ownership === "AuthorizedUser") return null;
  if (owners.length > 1) return caseRecord.joint ? "both" : "withOther";
  return !caseRecord.joint && SHARED.test(ownership) ? "withOther" : owners[0];
}

function debtFrom(account, decision, caseRecord) {
  const amountCents =
    decision?.amountCents ?? (standingOf(account) === "unknown" ? null : account.balanceCents);
  const secured = decision?.secured ?? account.secured;
  return {
    id: account.accountId,
    caseId: caseRecord.id,
    source: "credit",
    creditorName: account.creditor,
    amountCents: amountCents ?? 0,
    accountLast4: account.accountLast4,
    description: capitalised(
      [account.purpose, amountCents === null && "balance unknown"].filter(Boolean).join(", "),
    ),
    secured,
    monthlyPaymentCents: secured ? account.monthlyPaymentCents : null,
    unsecuredKind: account.loanType === "Educational" ? "studentLoan" : null,
    address: account.address,
    owedBy: whoOwes(account, caseRecord),
    incurred: account.openedOn && moment.utc(account.openedOn).format("MM/YYYY"),
  };
}

function chosenAccounts(accounts, tradelineIds) {
  if (tradelineIds === null)
    return accounts.filter(
      (account) => standingOf(account) === "owing" && account.duplicateOf?.source !== "credit",
    );
  const byLine = new Map(accounts.flatMap((account) => account.lines.map(({ id }) => [id, account])));
  if (!Array.isArray(tradelineIds) || !tradelineIds.every((id) => byLine.has(id)))
    throw invalid({ tradelineIds: "Choose creditors from the case's latest report." });
  return [...new Set(tradelineIds.map((id) => byLine.get(id)))];
}

/** The new debts that an import of `{ tradelineIds, decisions }` makes from a ready report. */
export function debtsToImport(report, asked, { caseRecord, debts }) {
  if (!report) throw invalid({ report: "This case has no finished credit report to import." }, "no_report");
  const { decisions } = validValues(creditImportFields, asked);
  const decisionOn = ({ lines }) => lines.map(({ id }) => decisions?.[id]).find(Boolean);
  return chosenAccounts(reviewAccounts(report, debts), asked.tradelineIds ?? null)
    .filter(({ isImported }) => !isImported)
    .map((account) => debtFrom(account, decisionOn(account), caseRecord));
}
