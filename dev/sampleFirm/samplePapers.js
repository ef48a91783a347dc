// Sample data: every person, business and amount here is made up.
import moment from "moment";

const [NAVY, GREEN, PLUM, SLATE, RUST] = [
  [0.04, 0.23, 0.4],
  [0.09, 0.4, 0.31],
  [0.33, 0.2, 0.5],
  [0.22, 0.26, 0.32],
  [0.6, 0.2, 0.14],
];

const dollars = (amount) => amount.toLocaleString("en-US", { style: "currency", currency: "USD" });
const monthsAgo = (months) => moment().subtract(months, "months");
const inDays = (days) => moment().add(days, "days").format("MMMM D, YYYY");
const taxYear = () => monthsAgo(16).year();

const totalled = (total, amounts) =>
  [...Object.entries(amounts), [total, Object.values(amounts).reduce((sum, amount) => sum + amount)]].map(
    ([label, amount]) => [label, dollars(amount)],
  );

const monthly = (paperFor) => (name) =>
  [3, 2, 1].map((ago) => ({
    fileName: monthsAgo(ago).format("MMM YYYY"),
    ...paperFor(name, monthsAgo(ago).format("MMMM YYYY"), ago),
  }));

const payStub = (name, month, ago) => ({
  issuer: "Riverside School District",
  title: "Earnings statement",
  color: GREEN,
  facts: Object.entries({
    Employee: name,
    "Pay period": month,
    Position: "Office coordinator",
    "Paid by": "Direct deposit",
  }),
  heading: "Earnings and deductions",
  lines: totalled("Net pay", {
    "Regular pay": 3680,
    Overtime: 34.5 * ago,
    "Federal income tax": -298.4,
    "Social Security and Medicare": -281.52,
    "State income tax": -182.16,
    "Health insurance": -214,
  }),
});

const bankStatement = (name, month, ago) => ({
  issuer: "Example Community Bank",
  title: "Checking account statement",
  color: NAVY,
  facts: Object.entries({ "Account holder": name, Period: month }),
  heading: "Account activity",
  lines: totalled("Closing balance", {
    "Opening balance": 412.18 + 86.35 * ago,
    Deposits: 5407.84,
    "Checks paid": -1850,
    "Card purchases": -1962.44,
    "Automatic payments": -1646.75,
    Fees: -35,
  }),
});

const taxReturn = (name) => ({
  fileName: `${taxYear()} return`,
  issuer: "Example Tax Service",
  title: `Summary of the ${taxYear()} federal return`,
  color: SLATE,
  facts: Object.entries({ Taxpayer: name, Filed: `April 11, ${taxYear() + 1}` }),
  heading: "Income",
  lines: totalled("Taxable income", {
    Earnings: 86_420,
    Interest: 38,
    Adjustments: -1200,
    Deductions: -30_000,
  }),
  signer: name,
});

const taxYears = (name) => ({
  ...taxReturn(name),
  fileName: "Tax transcripts",
  title: "Record of returns filed",
  heading: "Returns",
  lines: [3, 2, 1, 0].map((ago) => [`Tax year ${taxYear() - ago}`, "Filed, nothing owed"]),
});

const counseling = (name) => ({
  fileName: "Certificate",
  issuer: "Example Credit Counseling",
  title: "Certificate of counseling",
  color: PLUM,
  facts: Object.entries({ Client: name, Completed: inDays(-34) }),
  heading: "Session",
  lines: Object.entries({
    Held: "By telephone",
    "Budget analysis": "Done",
    "Repayment plan": "None prepared",
  }),
  note: "The client received an individual briefing on the credit counseling that is available.",
  signer: "T. Marsh, counselor",
});

const financials = (name) => ({
  fileName: "Financial statements",
  issuer: name,
  title: "Balance sheet",
  color: GREEN,
  facts: Object.entries({
    "As of": monthsAgo(1).endOf("month").format("MMMM D, YYYY"),
    Basis: "Accrual, unaudited",
  }),
  heading: "Assets and liabilities",
  lines: totalled("Equity", {
    Cash: 18_240,
    Receivables: 96_500,
    Equipment: 412_000,
    Payables: -143_800,
    "Leases and loans": -521_300,
  }),
});

const firmPaper = (title, heading, lines) => (name) => ({
  fileName: title,
  issuer: "Reed & Bell Law",
  title,
  color: NAVY,
  facts: Object.entries({ Client: name, Date: inDays(-36) }),
  heading,
  lines: Object.entries(lines),
  signer: name,
});

/** For each default checklist row, the paper or papers that fill it, given the debtor's name. */
export const samplePapers = {
  photo_id: firmPaper("Identity check", "Driver's license", {
    Number: "X000-0000-0000",
    Expires: inDays(800),
    "Original seen": "Yes",
  }),
  ssn_proof: firmPaper("SSN check", "Social Security card", {
    Number: "Withheld",
    "Name matches": "Yes",
    "Original seen": "Yes",
  }),
  counseling,
  pay_stubs: monthly(payStub),
  tax_return: taxReturn,
  bank_statements: monthly(bankStatement),
  fee_contract: firmPaper("Fee contract", "Services", {
    "Petition and schedules": "Included",
    "Meeting of creditors": "Included",
    "Adversary proceedings": "Not included",
  }),
  four_tax_years: taxYears,
  financials,
  ownership: firmPaper("Ownership statement", "Owners", {
    "R. Alder": "60%",
    "S. Alder": "40%",
    "Corporate owners": "None",
  }),
  resolution: firmPaper("Resolution", "Resolved", {
    "File a petition": "Approved",
    "Retain counsel": "Approved",
    Vote: "Unanimous",
  }),
};

export const foreclosureNotice = (name) => ({
  fileName: "Notice of sale",
  issuer: "Example Home Lending",
  title: "Notice of foreclosure sale",
  color: RUST,
  facts: Object.entries({ Borrower: name, "Sale date": inDays(26) }),
  heading: "To reinstate the loan",
  lines: totalled("Total due", { "Four missed payments": 7400, "Late charges": 370, "Fees and costs": 1450 }),
  note: "Unless the total due is paid before the sale date, the property will be sold at public auction.",
});
