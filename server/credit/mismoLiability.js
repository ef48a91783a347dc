import { parseTypedDate } from "../../rules/dates.js";
import { debtFields } from "../../rules/debts/debtFields.js";
import { checkFields, checkValue } from "../../rules/fields/checkFields.js";
import { parseMoney } from "../../rules/money.js";
import { elementsAt, textAt, textsAt } from "./xmlTree.js";

const SECURED_LOANS = ["Mortgage", "Automobile"];
const SAYS_SECURED = /(?<!\b(UN|NON|NOT)[ -])\bSECURED\b/i;
const NO_ADDRESS = /^(ADDRESS )?(NOT AVAILABLE|UNAVAILABLE|UNKNOWN)$/i;

/** MISMO allows a month without its day, and a zone after a date. */
export const dateAt = (element, path) =>
  parseTypedDate(textAt(element, path, 10).replace(/^\d{4}-\d\d$/, "$&-01"));

/** Null when the amount is absent or unreadable. An account in credit owes nothing. */
function centsAt(element, path) {
  const cents = parseMoney(textAt(element, path).replace(/(\.\d\d)0+$/, "$1"));
  return cents === null ? null : checkValue(debtFields.amountCents, Math.max(cents, 0)).value;
}

/** The parts of an address that a debt can hold, or null when there are none. */
function addressOf(address) {
  const street = textAt(address, "AddressLineText");
  if (NO_ADDRESS.test(street)) return null;
  const { values } = checkFields(debtFields.address.fields, {
    street,
    city: textAt(address, "CityName"),
    state: textAt(address, "StateCode"),
    zip: textAt(address, "PostalCode").replace(/^(\d{5})-?0000$/, "$1"),
  });
  const { city, state, zip } = values;
  return street || city ? { street: values.street, city, state, zip } : null;
}

const bureauOf = (liability) =>
  textsAt(liability, "CREDIT_REPOSITORIES/CREDIT_REPOSITORY/CreditRepositorySourceType")
    .map((source) => (["Other", "MergedData"].includes(source) ? "Merged" : source))
    .sort()
    .join(", ");

/** One CREDIT_LIABILITY element. */
export function readLiability(liability) {
  const detail = elementsAt(liability, "CREDIT_LIABILITY_DETAIL");
  const creditor = elementsAt(liability, "CREDIT_LIABILITY_CREDITOR");
  const loanType = textAt(detail, "CreditLoanType");
  const comments = textsAt(liability, "CREDIT_COMMENTS/CREDIT_COMMENT/CreditCommentText");
  return {
    creditor: textAt(creditor, "NAME/FullName") || "Unnamed creditor",
    balanceCents: centsAt(detail, "CreditLiabilityUnpaidBalanceAmount"),
    bureau: bureauOf(liability),
    address: addressOf(elementsAt(creditor, "ADDRESS")),
    accountNumber: textAt(detail, "CreditLiabilityAccountIdentifier"),
    loanType,
    secured: SECURED_LOANS.includes(loanType) || comments.some((comment) => SAYS_SECURED.test(comment)),
    monthlyPaymentCents: centsAt(detail, "CreditLiabilityMonthlyPaymentAmount"),
    ownership: textAt(detail, "CreditLiabilityAccountOwnershipType"),
    openedOn: dateAt(detail, "CreditLiabilityAccountOpenedDate"),
    reportedOn: dateAt(detail, "CreditLiabilityAccountReportedDate"),
  };
}
