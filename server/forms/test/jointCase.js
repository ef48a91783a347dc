import { householdCreditors, owedTo, taxOffice } from "../../../dev/sampleFirm/sampleCreditors.js";
import { sampleHousehold } from "../../../dev/sampleFirm/sampleHousehold.js";
import { sampleAdmission, sampleOffice } from "../../../dev/sampleFirm/seedForms.js";
import { debtFields } from "../../../rules/debts/debtFields.js";
import { validValues } from "../../../rules/fields/checkFields.js";
import { compacted } from "../../../rules/fields/fieldTree.js";
import { applyPatch } from "../../../rules/patches.js";
import { readWorkflow } from "../../../rules/workflow/readWorkflow.js";
import { blankSection, sectionId, sectionKind } from "../../../rules/workflow/sectionKind.js";
import { steps } from "../../../rules/workflow/steps.js";

// A made-up joint case that overflows the forms in every way: 6 secured, 4 priority and 30 other creditors.

export const jointCase = {
  id: "joint",
  chapter: 13,
  debtorKind: "individual",
  debtorName: "Begoña Wałęsa Nguyễn",
  joint: true,
  jointDebtorName: "Łukasz Nguyễn Jr.",
  district: "ilnb",
  caseNumber: "27-01234",
};

const ssns = { debtor: "123-45-6789", spouse: "912-70-3456" };
const place = { street: "77 Quarry Rd", street2: "Unit 4", city: "Galena", state: "IL", zip: "61036-1234" };
const some = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const rowsOf = (name, count, make) => Object.fromEntries(some(count, (n) => [`${name}${n}`, make(n)]));
const item = (category, description, valueCents, more) => ({ category, description, valueCents, ...more });
const agency = (n) => ({ name: `Collector ${n}`, accountLast4: `900${n}`, address: place });

export const LONG_NAME =
  "Amalgamated Trust Company of the Upper Midwest, as Trustee for the Holders of Pass-Through Certificates, Series 2019-A";

const additions = {
  debtor: {
    ssn: ssns.debtor,
    spouse: {
      ssn: ssns.spouse,
      isItin: true,
      venue: "other",
      venueReason: "The family's home and main assets have been in this district for the last two years.",
    },
    hasMailingAddress: true,
    mailingAddress: place,
    otherNames: rowsOf("name", 3, (n) => ({ firstName: "Begoña", lastName: `Former${n}` })),
    tradeNames: rowsOf("trade", 1, () => ({ name: "Begoña's Bakery", ein: "36-0000017" })),
    hasEarlierCases: true,
    earlierCases: rowsOf("case", 1, () => ({
      district: "wiwb",
      filedOn: "2020-03-04",
      caseNumber: "20-10999",
    })),
    isSoleProprietor: true,
    businesses: rowsOf("shop", 2, (n) => ({ name: `Bakery ${n}`, address: place, businessKind: "none" })),
    hasHazard: true,
    hazard: { description: "A leaking oil tank", urgency: "It is near a well", address: place },
  },
  assets: {
    assets: {
      lot: item("realEstate", "Parcel 12-004", 1_000_000, {
        address: { ...place, county: "Jo Daviess" },
        propertyKind: "land",
        ownedBy: "withOther",
        wholeValueCents: 3_000_000,
      }),
      ...rowsOf("truck", 3, (n) =>
        item("vehicle", "Does not run", 100_000, {
          make: "Ford",
          model: `F-${n}50`,
          year: 1999,
          mileage: 201_000,
          ownedBy: "spouse",
        }),
      ),
      canoe: item("boat", null, 30_000, { make: "Grumman", ownedBy: "debtor", isCommunity: true }),
      ...rowsOf("account", 2, (n) =>
        item("bankAccount", `ending 123${n}`, 5001, {
          institution: `Credit Union ${n}`,
          accountKind: "checking",
        }),
      ),
      piano: item("furnishings", "Upright piano", 50_000),
      cash: item("cash", "In a wallet", 4000),
      share: item("businessInterest", "Corner Café LLC", 200_000, { percentOwned: 25 }),
      deposit: item("deposit", null, 15_000, { institution: "City Water", depositKind: "water" }),
      refund: item("taxRefund", "Last year's return, filed", 81_000, { refundKind: "state" }),
      policy: item("insurance", "Term life", 0, { institution: "Mutual Life", beneficiary: "Spouse" }),
      oven: item("machinery", "Deck oven", 300_000),
      hens: item("farmAnimals", "Twelve hens", 12_000),
      tickets: item("other", "Season tickets", 45_000),
    },
  },
  income: {
    jobs: {
      weekend: {
        earner: "debtor",
        employer: "Night Owl Diner",
        occupation: "Cook",
        payPeriod: "weekly",
        grossCents: 12_000,
        deductions: { otherCents: 600, otherDetail: "Uniform" },
        address: place,
        timeThere: "1 year",
      },
    },
    spouseOtherIncome: { publicAidCents: 21_000, publicAidDetail: "Food aid" },
    contributionsCents: 15_000,
    contributionsDetail: "From a parent",
    expectsChange: true,
    expectedChange: "Overtime ends in June.",
  },
  expenses: {
    dependents: rowsOf("son", 5, (n) => ({ relationship: "Son", age: n - 1, livesAtHome: n !== 2 })),
    otherCents: 4550,
    otherDetail: "Pet care",
  },
};

const furtherDebts = (count) => [
  owedTo({ creditorName: LONG_NAME, address: place }, 1, {
    amountCents: 123_456_789,
    secured: true,
    collateralDescription: "A judgment against all property",
    collateralValueCents: 0,
    judgmentLien: true,
    otherLien: "Setoff",
    disputed: true,
    othersToNotify: rowsOf("agency", 7, agency),
  }),
  ...some(3, (n) =>
    owedTo({ creditorName: `Title Loans ${n}`, address: place }, 1500, {
      secured: true,
      collateralId: `truck${n}`,
      statutoryLien: true,
      monthlyPaymentCents: 5000,
    }),
  ),
  ...["support", "intoxication", "other"].map((priorityKind) =>
    owedTo(taxOffice, 2000, {
      creditorName: `State office for ${priorityKind}`,
      priorityKind,
      priorityCents: 150_000,
      contingent: true,
    }),
  ),
  ...some(count, (n) =>
    owedTo(householdCreditors[0][0], 100 * n, {
      creditorName: `Lender ${n}`,
      unsecuredKind: ["other", "divorce", "pensionPlan"][n % 3],
      subjectToOffset: n === 1,
      unliquidated: n === 2,
      isCommunity: n === 2,
      ...(n === 3 && { address: { street: "1 Bay St", city: "Toronto ON M5J 2N8", country: "Canada" } }),
      ...(n < 9 && { othersToNotify: { agency: agency(n) } }),
    }),
  ),
];

/** What appendFilledForm takes. */
export function jointFacts(creditorCount = 40) {
  const { debts: usual, ...payloads } = sampleHousehold(jointCase, 0);
  const debts = [...usual, ...furtherDebts(creditorCount - usual.length - 7)].map((debt, index) => ({
    id: String(index),
    ...compacted(
      validValues(
        debtFields,
        { owedBy: ["debtor", "spouse", "withOther"][index % 3], ...debt },
        { caseRecord: jointCase },
      ),
    ),
  }));
  const sections = steps.map(({ name }) =>
    sectionKind.withPatch(blankSection(sectionId(jointCase.id, name)), {
      payload: applyPatch(payloads[name] ?? {}, additions[name] ?? {}),
      reviewed: true,
    }),
  );
  return {
    workflow: readWorkflow(jointCase, sections, debts),
    firm: { name: "Reed & Bell Law", ...sampleOffice },
    attorney: { name: "Avery Reed", email: "attorney@example.com", ...sampleAdmission },
    ssns,
  };
}
