import { wasFiled } from "../cases/caseStatus.js";
import { formatTypedDate } from "../dates.js";
import { lastFourOf } from "../fields/ssnMasks.js";
import { captionOf } from "../forms/caption.js";
import { addressInLine, addressLine } from "../forms/printedText.js";
import { formatTypedMoney } from "../money.js";
import { searchWords } from "../search.js";
import { assetTotals, debtTotals, monthlyBudget } from "../workflow/totals.js";
import { matrixEntries } from "./creditorMatrix.js";

const streetOf = ({ street, street2 }) => addressLine({ street, street2 });
const townOf = ({ city, state, zip }) => addressLine({ city, state, zip });

const inCaption = (part) => (workflow) => captionOf(workflow)[part];
const date = (value) => value && formatTypedDate(value);
const lastFour = ({ ssn }) => ssn && lastFourOf(ssn);

// [value, label, read(workflow, { firm, attorney, today }), what forms usually call such a field]
const texts = [
  ["debtorName", "Debtor's name", inCaption("debtorName"), /^(name of )?(debtor|client)( 1)?( name)?$/],
  [
    "jointDebtorName",
    "Joint debtor's name",
    inCaption("jointDebtorName"),
    /^(joint debtor|debtor 2|spouse)( name)?$/,
  ],
  ["debtorNames", "Both debtors' names", inCaption("debtors"), /^(in re|debtors)$/],
  ["caseNumber", "Case number", inCaption("caseNumber"), /^case (no|num|number)$/],
  ["chapter", "Chapter", inCaption("chapter"), /^chapter$/],
  ["district", "District", inCaption("district"), /^district$/],
  ["trustee", "Trustee", ({ caseRecord }) => caseRecord.trustee, /^trustee( name)?$/],
  ["petitionDate", "Petition date", ({ caseRecord }) => date(caseRecord.petitionDate), /^petition date$/],
  ["first341Date", "First 341 meeting date", ({ caseRecord }) => date(caseRecord.first341Date)],
  ["today", "The day the packet is made", (_, { today }) => date(today)],
  [
    "address",
    "Debtor's whole address",
    ({ debtor }) => addressInLine(debtor.address),
    /^(debtor|client) address$/,
  ],
  ["street", "Debtor's street", ({ debtor }) => streetOf(debtor.address)],
  ["town", "Debtor's city, state and ZIP", ({ debtor }) => townOf(debtor.address)],
  ["city", "Debtor's city", ({ debtor }) => debtor.address.city],
  ["state", "Debtor's state", ({ debtor }) => debtor.address.state],
  ["zip", "Debtor's ZIP code", ({ debtor }) => debtor.address.zip],
  ["county", "Debtor's county", ({ debtor }) => debtor.address.county],
  ["phone", "Debtor's phone", ({ debtor }) => debtor.phone, /^(debtor|client) phone$/],
  ["email", "Debtor's e-mail", ({ debtor }) => debtor.email],
  ["ssnLast4", "Debtor's SSN, last four", ({ debtor }) => lastFour(debtor)],
  ["jointSsnLast4", "Joint debtor's SSN, last four", ({ debtor }) => lastFour(debtor.spouse)],
  ["ein", "Company's EIN", ({ debtor }) => debtor.ein, /^ein$/],
  ["signerName", "Who signs for the company", ({ debtor }) => debtor.signerName],
  ["signerTitle", "Signer's title", ({ debtor }) => debtor.signerTitle],
  [
    "creditorCount",
    "Number of creditors on the matrix",
    (all) => String(matrixEntries(all).length),
    /^number of creditors$/,
  ],
  ["assets", "Total assets", (all) => formatTypedMoney(assetTotals(all).total), /^total assets$/],
  ["debts", "Total debts", (all) => formatTypedMoney(debtTotals(all).total), /^total (debts|liabilities)$/],
  ["securedDebts", "Secured debts", (all) => formatTypedMoney(debtTotals(all).secured)],
  ["priorityDebts", "Priority debts", (all) => formatTypedMoney(debtTotals(all).priority)],
  ["unsecuredDebts", "Unsecured debts", (all) => formatTypedMoney(debtTotals(all).unsecured)],
  ["income", "Monthly income", (all) => formatTypedMoney(monthlyBudget(all).income)],
  ["expenses", "Monthly expenses", (all) => formatTypedMoney(monthlyBudget(all).expenses)],
  ["netIncome", "Monthly net income", (all) => formatTypedMoney(monthlyBudget(all).net)],
  ["attorneyName", "Attorney's name", (_, { attorney }) => attorney?.name, /^(name of )?attorney( name)?$/],
  ["barNumber", "Attorney's bar number", (_, { attorney }) => attorney?.barNumber, /^bar (no|number)$/],
  ["attorneyEmail", "Attorney's e-mail", (_, { attorney }) => attorney?.email],
  ["firmName", "Firm's name", (_, { firm }) => firm.name, /^(law )?firm( name)?$/],
  ["firmAddress", "Firm's address", (_, { firm }) => addressInLine(firm.address), /^firm address$/],
  ["firmPhone", "Firm's phone", (_, { firm }) => firm.phone, /^firm phone$/],
];

const ticks = [
  ...[7, 11, 13].map((chapter) => [
    `isChapter${chapter}`,
    `Ticked in Chapter ${chapter}`,
    ({ caseRecord }) => caseRecord.chapter === chapter,
    new RegExp(`^(ch|chapter) ${chapter}$`),
  ]),
  ["isJoint", "Ticked in a joint case", ({ caseRecord }) => caseRecord.joint, /^joint( case| filing)?$/],
  ["isSingle", "Ticked unless the case is joint", ({ caseRecord }) => !caseRecord.joint],
  ["isCompany", "Ticked for a company", ({ caseRecord }) => isCompany(caseRecord)],
  ["always", "Always ticked", () => true],
];

const isJoint = ({ joint }) => joint;
const isCompany = ({ debtorKind }) => debtorKind === "company";

/** The values that only some cases can have. */
const NEEDED_WHEN = {
  jointSsnLast4: isJoint,
  jointDebtorName: isJoint,
  ssnLast4: (caseRecord) => !isCompany(caseRecord),
  ein: isCompany,
  signerName: isCompany,
  signerTitle: isCompany,
  caseNumber: wasFiled,
  trustee: wasFiled,
  petitionDate: wasFiled,
  first341Date: wasFiled,
};

const described = (kind, rows) =>
  rows.map(([value, label, read, usualName]) => {
    const isNeeded = NEEDED_WHEN[value] ?? (() => kind === "text");
    return { kind, value, label, read, usualName, isNeeded };
  });

/** What a field of a firm's own PDF can be filled with. A full SSN is not among them. */
export const caseValues = [...described("text", texts), ...described("tick", ticks)];

export const caseValueNamed = (name) => caseValues.find(({ value }) => value === name);

/** The value that a field's name plainly asks for, or null. */
export function likelyMatch({ name, kind }) {
  const words = searchWords(name.replace(/([a-z])([A-Z\d])/g, "$1 $2")).join(" ");
  return caseValues.find((each) => each.kind === kind && each.usualName?.test(words))?.value ?? null;
}
