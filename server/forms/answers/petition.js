import { formatTypedDate } from "../../../rules/dates.js";
import { districtById } from "../../../rules/districts.js";
import { offeredOptions } from "../../../rules/fields/answers.js";
import { lastFourOf } from "../../../rules/fields/ssnMasks.js";
import { addressLine, joined } from "../../../rules/forms/printedText.js";
import { listInWords } from "../../../rules/text.js";
import { fullName } from "../../../rules/workflow/names.js";
import { creditorBand, moneyBand } from "../../../rules/workflow/sizeBands.js";
import { stepNamed } from "../../../rules/workflow/steps.js";
import { assetTotals, debtTotals } from "../../../rules/workflow/totals.js";
import { missingAnswers, optionLabel, overflow, reviewOf } from "./wording.js";

// Forms 101 and 121.

const { fields } = stepNamed("debtor");

const NAME_LINE = { 1: ["firstName", "lastName"] };
const PERSON_LINES = {
  ...NAME_LINE,
  2: ["tradeNames"],
  3: ["ssn"],
  5: ["address", "mailingAddress"],
  6: ["venue", "venueReason"],
  15: ["counseling", "counselingExemption"],
};
const SPOUSE_LINES = { ...PERSON_LINES, 5: ["livesElsewhere", ...PERSON_LINES[5]] };
const CASE_LINES = {
  8: ["feePayment"],
  9: ["hasEarlierCases", "earlierCases"],
  10: ["hasRelatedCases", "relatedCases"],
  11: ["rentsHome", "hasEvictionJudgment"],
  12: ["isSoleProprietor", "businesses"],
  14: ["hasHazard", "hazard"],
  16: ["debtNature", "otherDebtNature"],
  17: ["expectsFunds"],
};

const ITIN = /^9\d\d-(5\d|6[0-5]|[7-9]\d)-/;

const peopleIn = ({ caseRecord, debtor }) =>
  [
    { key: "debtor", whose: "Debtor 1", person: debtor, fields, lines: PERSON_LINES },
    {
      key: "spouse",
      whose: "Debtor 2",
      person: debtor.spouse,
      fields: fields.spouse.fields,
      lines: SPOUSE_LINES,
    },
  ].slice(0, caseRecord.joint ? 2 : 1);

function aboutPerson({ person, whose }) {
  const otherNames = Object.values(person.otherNames);
  const [tradeNames, eins] = ["name", "ein"].map((key) =>
    Object.values(person.tradeNames).flatMap((trade) => trade[key] ?? []),
  );
  return {
    ...person,
    [person.isItin ? "itinLast4" : "ssnLast4"]: person.ssn && lastFourOf(person.ssn),
    otherNames: otherNames.map(withSuffixInLastName),
    tradeNames,
    eins,
    attached: [
      ...overflow(`2, other name of ${whose}`, otherNames, 2, fullName),
      ...overflow(`2, business name of ${whose}`, tradeNames, 2),
      ...overflow(`4, EIN of ${whose}`, eins, 2),
    ],
  };
}

const withSuffixInLastName = ({ firstName, middleName, lastName, suffix }) => ({
  firstName,
  middleName,
  lastName: joined([lastName, suffix], " "),
});

const courtCases = (rows) =>
  Object.values(rows).map((row) => ({
    ...row,
    district: districtById(row.district)?.shortName,
    filedOn: row.filedOn && formatTypedDate(row.filedOn),
  }));

const describeCase = ({ debtorName, relationship, district, filedOn, caseNumber }) =>
  joined([
    debtorName,
    relationship,
    district,
    filedOn && `filed ${filedOn}`,
    caseNumber && `case ${caseNumber}`,
  ]);

const describeBusiness = ({ name, address, businessKind }) =>
  joined(
    [
      name,
      addressLine(address),
      businessKind && `kind of business: ${optionLabel(fields.businessKind, businessKind)}`,
    ],
    "; ",
  );

function counselGaps(firm, attorney) {
  const lacking = [
    !attorney && "the attorney",
    attorney && !(attorney.barNumber && attorney.barState) && "the attorney's bar number and state",
    !firm.address.street && "the firm's address",
    !firm.phone && "the firm's phone",
  ].filter(Boolean);
  return lacking.length ? [`Part 7: ${listInWords(lacking)}`] : [];
}

/** What the form tells the filer to attach after certain answers. */
const attachmentsOwed = ({ debtor }) => [
  debtor.feePayment === "installments" && "line 8: attach Form 103A",
  debtor.feePayment === "waived" && "line 8: attach Form 103B",
  debtor.hasEvictionJudgment && "line 11: attach Form 101A",
  [debtor, debtor.spouse].some(({ counseling }) => counseling === "waiver") &&
    "line 15: attach the reasons for a waiver",
];

export function petitionAnswers({ workflow, firm, attorney }) {
  const { caseRecord, debtor, debts } = workflow;
  const people = peopleIn(workflow);
  const debtors = people.map(aboutPerson);
  const [earlierCases, relatedCases] = [debtor.earlierCases, debtor.relatedCases].map(courtCases);
  const businesses = Object.values(debtor.businesses);
  const bands = {
    creditorBand: creditorBand(debts),
    assetBand: moneyBand(reviewOf(workflow, "assets").amount(assetTotals(workflow).total)),
    debtBand: moneyBand(reviewOf(workflow, "debts").amount(debtTotals(workflow).total)),
  };
  return {
    // Page 9 is only for a debtor with no attorney.
    sheets: Array.from({ length: 8 }, (_, page) => ({ page })),
    answers: {
      ...debtor,
      ...bands,
      debtors,
      earlierCases,
      relatedCases,
      businesses,
      firm,
      attorney,
      feePayment: offeredOptions(fields.feePayment, workflow).find(({ value }) => value === debtor.feePayment)
        ?.value,
      chapter11Kind: caseRecord.chapter === 11 ? caseRecord.chapter11Kind : "none",
      isChapter7: caseRecord.chapter === 7,
      isConsumerDebt: debtor.debtNature && debtor.debtNature === "consumer",
      isBusinessDebt: { business: true, other: false }[debtor.debtNature],
    },
    attached: [
      ...debtors.flatMap(({ attached }) => attached),
      ...overflow("9, earlier case", earlierCases, 3, describeCase),
      ...overflow("10, related case", relatedCases, 2, describeCase),
      ...overflow("12, sole proprietorship", businesses, 1, describeBusiness),
    ],
    gaps: [
      ...people.flatMap((one) => missingAnswers(one.fields, one.person, workflow, one.lines, one.whose)),
      ...missingAnswers(fields, debtor, workflow, CASE_LINES),
      bands.creditorBand === null && "line 18: the number of creditors",
      bands.assetBand === null && "line 19: what the assets are worth",
      bands.debtBand === null && "line 20: what is owed",
      ...attachmentsOwed(workflow),
      ...counselGaps(firm, attorney),
      "Part 7: signatures and dates",
    ],
  };
}

export function ssnStatementAnswers({ workflow, ssns }) {
  const debtors = peopleIn(workflow).map(({ key, whose, person, fields }) => {
    const number = person.ssn && ssns?.[key];
    const isItin = Boolean(person.isItin) && ITIN.test(number);
    const hasNone = person.hasNoSsn;
    return {
      ...withSuffixInLastName(person),
      // The form prints an ITIN's leading 9.
      ...(isItin ? { itin: number.slice(1) } : { ssn: number }),
      hasNoSsn: hasNone,
      hasNoItin: hasNone,
      gaps: [
        ...missingAnswers(fields, person, workflow, NAME_LINE, whose),
        !hasNone && (isItin || !number) && `line 2, ${whose}: the SSN, or that there is none`,
        !hasNone && !isItin && `line 3, ${whose}: any ITIN, or that there is none`,
        number &&
          ITIN.test(number) !== Boolean(person.isItin) &&
          `Part 2, ${whose}: check on the Debtor step whether the number is an ITIN`,
      ],
    };
  });
  return {
    answers: { debtors },
    gaps: [...debtors.flatMap(({ gaps }) => gaps), "Part 3: signatures and dates"],
  };
}
