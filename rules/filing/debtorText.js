import { debtorsIn } from "../cases/caseDebtors.js";
import { debtsOfClass, owedOn } from "../forms/scheduledDebts.js";
import { formatTypedMoney } from "../money.js";
import { toAscii } from "../packets/creditorMatrix.js";
import { invalid } from "../problems.js";
import { listInWords } from "../text.js";
import { creditorBand, moneyBand } from "../workflow/sizeBands.js";
import { assetTotals, monthlyBudget } from "../workflow/totals.js";

// CM/ECF's Case Upload file, after the specification of March 2022. Fields are counted from 1.

const RECORDS = {
  stat: { count: 80, ending: "", widths: {} },
  debt: { count: 21, ending: "|", widths: { 3: 20, 4: 25, 5: 200, 7: 5, 11: 40, 12: 40, 13: 40, 14: 24 } },
  alas: { count: 8, ending: "|", widths: { 4: 20, 5: 25, 6: 200 } },
};
const CREDITOR_LETTERS = "ABCDEFGHIJ";
const MONEY_LETTERS = "ABCDEFGHIKLM";
const ADDRESS_LINES = /\S.{0,39}(?= |$)|\S{40}/g;

const yesOrNo = (answer) => (answer ? "y" : "n");
const dollars = (cents) => formatTypedMoney(cents).replaceAll(",", "");

function checkAnswered(workflow) {
  const { caseRecord, debtor, debts, reviewedSteps } = workflow;
  const people = debtorsIn(workflow);
  const lacking = Object.entries({
    "each debtor's first and last name": people.some(({ firstName, lastName }) => !firstName || !lastName),
    "each debtor's SSN": people.some(({ ssn, hasNoSsn }) => !ssn && !hasNoSsn),
    "each debtor's address": people.some(({ address }) =>
      ["street", "city", "state", "zip"].some((part) => !address[part]),
    ),
    "how the filing fee is paid": !debtor.feePayment,
    "the nature of the debts": !debtor.debtNature,
    "whether there was a case in the last 8 years": debtor.hasEarlierCases === null,
    "whether funds are expected for unsecured creditors":
      caseRecord.chapter === 7 && debtor.expectsFunds === null,
    "the assets": !assetTotals(workflow).count && !reviewedSteps.includes("assets"),
    "at least one creditor": !debts.length,
  }).flatMap(([words, isLacking]) => (isLacking ? words : []));
  if (lacking.length)
    throw invalid(
      { debtor: `The court needs ${listInWords(lacking)}. Enter that in the workflow.` },
      "debtor_data_needed",
    );
}

/** The schedules' totals. A step that nobody has finished gives none, as in an emergency petition. */
function scheduleTotals(workflow) {
  const {
    total,
    classes: [realEstate],
  } = assetTotals(workflow);
  const { income, expenses } = monthlyBudget(workflow);
  const owedAs = (debtClass) => owedOn(debtsOfClass(workflow, debtClass));
  const from = (step, cents) => (workflow.reviewedSteps.includes(step) ? dollars(cents) : "");
  return {
    25: from("assets", realEstate.cents),
    26: from("assets", total - realEstate.cents),
    27: from("debts", owedAs("secured")),
    28: from("debts", owedAs("priority")),
    29: from("debts", owedAs("unsecured")),
    30: from("income", income),
    31: from("expenses", expenses),
  };
}

function statistics(workflow, { presumption }) {
  const { debtor, debts } = workflow;
  const { chapter, chapter11Kind } = workflow.caseRecord;
  return {
    1: "stat",
    5: "i",
    8: chapter,
    9: { full: "p", installments: "i", waived: "w" }[debtor.feePayment],
    10: { consumer: "c", business: "b", other: "o" }[debtor.debtNature],
    11: "v",
    13: yesOrNo(chapter !== 7 || debtor.expectsFunds),
    14: CREDITOR_LETTERS[creditorBand(debts)],
    15: MONEY_LETTERS[moneyBand(assetTotals(workflow).total)],
    16: MONEY_LETTERS[moneyBand(owedOn(debts))],
    17: yesOrNo(["small_business", "subchapter_v"].includes(chapter11Kind)),
    21: yesOrNo(presumption === "yes"),
    24: yesOrNo(debtor.hasEarlierCases),
    ...scheduleTotals(workflow),
    80: chapter11Kind === "subchapter_v" ? "V" : "",
  };
}

const roleOf = ({ person }) => (person === "debtor" ? "db" : "jdb");

function debtorRecord(debtor, codes) {
  const address =
    debtor.hasMailingAddress && debtor.mailingAddress.street ? debtor.mailingAddress : debtor.address;
  const [first, second, ...others] = [address.street, address.street2].flatMap(
    (line) => line?.match(ADDRESS_LINES) ?? [],
  );
  return {
    1: "debt",
    2: roleOf(debtor),
    3: debtor.firstName,
    4: debtor.middleName,
    5: debtor.lastName,
    7: debtor.suffix,
    8: debtor.ssn,
    9: Object.values(debtor.tradeNames).find(({ ein }) => ein)?.ein,
    10: codes.officeCode,
    11: first,
    12: second,
    13: others.join(" "),
    14: address.city,
    15: address.state,
    16: address.zip,
    17: debtor.livesElsewhere ? codes.spouseCountyCode : codes.countyCode,
    19: debtor.phone,
  };
}

const aliasRecords = (debtor) =>
  Object.values(debtor.otherNames)
    .filter(({ firstName, lastName }) => firstName || lastName)
    .map(({ firstName, middleName, lastName }) => ({
      1: "alas",
      2: roleOf(debtor),
      3: "aka",
      4: firstName,
      5: middleName,
      6: lastName,
    }));

/** The `text` of an individual's Debtor.txt, and the values in it that were `altered` beyond losing their accents. */
export function debtorText(workflow, codes, ssns) {
  checkAnswered(workflow);
  const people = debtorsIn(workflow).map((debtor) => ({ ...debtor, ssn: debtor.ssn && ssns[debtor.person] }));
  const records = [
    statistics(workflow, codes),
    ...people.map((debtor) => debtorRecord(debtor, codes)),
    ...people.flatMap(aliasRecords),
  ];
  const altered = new Set();

  function fitted(value, width) {
    const plain = toAscii(value).replaceAll("|", "/");
    if (plain.length > width || plain.includes("?")) altered.add(value);
    return plain.slice(0, width);
  }

  const lines = records.map((record) => {
    const { count, ending, widths } = RECORDS[record[1]];
    const fields = Array.from({ length: count }, (_, index) =>
      fitted(String(record[index + 1] ?? ""), widths[index + 1]),
    );
    return `${fields.join("|")}${ending}\n`;
  });
  return { text: lines.join(""), altered: [...altered] };
}
