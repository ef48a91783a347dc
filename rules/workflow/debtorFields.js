import { caseKind } from "../cases/caseKind.js";
import {
  address,
  addressWithCounty,
  choice,
  date,
  flag,
  group,
  onlyWhen,
  rows,
  sentence,
  STAFF_ONLY,
  text,
  typed,
  wholeNumber,
  yesNo,
} from "../fields/fieldMakers.js";
import { forCompany, forJointCase, forPerson, ifIs, ifYes } from "./conditions.js";
import { fullName } from "./names.js";

// Forms 101 and 121, or Form 201 for a company. Each `line` is Form 101's.

const nameParts = (needed) => ({
  firstName: text("First name", "First name", { needed, short: true }),
  middleName: text("Middle name", "Middle name", { short: true }),
  lastName: text("Last name", "Last name", { needed, short: true }),
  suffix: text("Suffix", "Jr., Sr. or III", { max: 10, short: true }),
});

const identity = {
  ...nameParts(true),
  hasNoSsn: flag("Has no SSN or ITIN", "No Social Security or taxpayer number was ever issued"),
  ssn: typed("ssn", "SSN or ITIN", "Social Security or taxpayer number", {
    line: "3",
    secret: true,
    needed: true,
    when: ({ hasNoSsn }) => !hasNoSsn,
  }),
  isItin: flag("The number is an ITIN", STAFF_ONLY, { when: ({ hasNoSsn }) => !hasNoSsn }),
};

const contact = {
  phone: typed("phone", "Phone", "Best phone number"),
  email: typed("email", "E-mail", "E-mail address"),
};

const otherNames = rows(
  "Other names in the last 8 years",
  "Other names used in the last 8 years, such as a maiden name",
  nameParts(false),
  { line: "2", noun: "other name", titleOf: fullName, when: forPerson },
);

const tradeNames = rows(
  "Business names in the last 8 years",
  "Business names used in the last 8 years",
  {
    name: text("Business name", "Name of the business", { needed: true }),
    ein: typed("ein", "EIN", "Its employer number (EIN), if it has one", { line: "4" }),
  },
  { line: "2", noun: "business name", titleOf: ({ name }) => name },
);

const mailAndVenue = {
  hasMailingAddress: flag("Mail goes to another address", "Mail should go to a different address"),
  mailingAddress: address("Mailing address", "Where should mail go?", {
    line: "5",
    needed: true,
    when: ifYes("hasMailingAddress"),
  }),
  venue: choice(
    "Why this district",
    STAFF_ONLY,
    { longest: "Here longest in the last 180 days", other: "Another reason" },
    { line: "6", needed: true },
  ),
  venueReason: sentence("Reason for this district", STAFF_ONLY, {
    needed: true,
    when: ifIs("venue", "other"),
  }),
};

const counseling = {
  counseling: choice(
    "Credit counseling",
    STAFF_ONLY,
    {
      certificate: "Done, certificate in hand",
      awaitingCertificate: "Done, no certificate yet",
      waiver: "Asking for a 30-day waiver",
      exempt: "Not required",
    },
    { line: "15", needed: true },
  ),
  counselingExemption: choice(
    "Why it is not required",
    STAFF_ONLY,
    { incapacity: "Incapacity", disability: "Disability", activeDuty: "Active duty in a combat zone" },
    { needed: true, when: ifIs("counseling", "exempt") },
  ),
  counselingDate: date("Counseling date", "Date of the credit counseling course, if already taken", {
    when: (values) => !ifIs("counseling", "waiver", "exempt")(values),
  }),
};

const spouse = group(
  "Joint debtor",
  "Your spouse",
  {
    ...identity,
    ...contact,
    livesElsewhere: yesNo("Lives at a different address", "Does your spouse live at a different address?"),
    address: addressWithCounty("Home address", "Where does your spouse live?", {
      when: ifYes("livesElsewhere"),
    }),
    ...mailAndVenue,
    ...counseling,
    otherNames,
    tradeNames,
  },
  { needed: true, when: forJointCase },
);

const courtCase = {
  district: choice("District", "Which court?", caseKind.fields.district.options, { needed: true }),
  filedOn: date("Date filed", "When was it filed?", { needed: true }),
  caseNumber: text("Case number", "Case number, if you know it", { max: 40, short: true }),
};

const otherCases = {
  hasEarlierCases: yesNo(
    "Filed for bankruptcy in the last 8 years",
    "Have you filed for bankruptcy in the last 8 years?",
    { line: "9" },
  ),
  earlierCases: rows("Earlier cases", "Your earlier cases", courtCase, {
    noun: "earlier case",
    titleOf: ({ caseNumber }) => caseNumber,
    needed: true,
    when: ifYes("hasEarlierCases"),
  }),
  hasRelatedCases: yesNo(
    "A spouse, partner or affiliate has a case pending",
    "Is a spouse or business partner in a separate bankruptcy now?",
    { line: "10" },
  ),
  relatedCases: rows(
    "Related cases",
    "Their cases",
    {
      debtorName: text("Debtor in that case", "Whose case is it?", { needed: true }),
      relationship: text("Relationship", "How are you related?", { needed: true }),
      ...courtCase,
    },
    {
      noun: "related case",
      titleOf: ({ debtorName }) => debtorName,
      needed: true,
      when: ifYes("hasRelatedCases"),
    },
  ),
};

const businessKind = choice(
  "Kind of business",
  STAFF_ONLY,
  {
    healthCare: "Health care business",
    singleAsset: "Single asset real estate",
    stockbroker: "Stockbroker",
    commodityBroker: "Commodity broker",
    none: "None of these",
  },
  { needed: true },
);

const homeAndBusiness = {
  ...onlyWhen(forPerson, {
    rentsHome: yesNo("Rents the home", "Do you rent your home?", { line: "11" }),
    hasEvictionJudgment: yesNo(
      "The landlord has an eviction judgment",
      "Has a court said that your landlord may evict you?",
      { when: ifYes("rentsHome") },
    ),
    isSoleProprietor: yesNo("Is a sole proprietor", "Do you run a business in your own name?", {
      line: "12",
    }),
    businesses: rows(
      "Sole proprietorships",
      "Your businesses",
      {
        name: text("Business name", "Name of the business, if it has one"),
        address: address("Business address", "Where is it?", { needed: true }),
        businessKind,
      },
      { noun: "business", titleOf: ({ name }) => name, needed: true, when: ifYes("isSoleProprietor") },
    ),
  }),
  hasHazard: yesNo(
    "Has property that is hazardous or needs attention now",
    "Do you own anything dangerous, or anything that needs care right away, such as livestock?",
    { line: "14" },
  ),
  hazard: group(
    "Hazardous property",
    "Tell us about it",
    {
      description: sentence("The hazard", "What is the danger?"),
      urgency: sentence("Why it needs attention now", "Why does it need care right away?"),
      address: address("Where the property is", "Where is it?", { needed: true }),
    },
    { needed: true, when: ifYes("hasHazard") },
  ),
};

const petition = {
  feePayment: choice(
    "Filing fee",
    STAFF_ONLY,
    [
      { value: "full", label: "Paid in full" },
      { value: "installments", label: "Paid in installments" },
      { value: "waived", label: "Asking for a waiver", when: ({ caseRecord }) => caseRecord.chapter === 7 },
    ],
    { line: "8", needed: true, when: forPerson },
  ),
  debtNature: choice(
    "Nature of the debts",
    STAFF_ONLY,
    { consumer: "Mainly consumer", business: "Mainly business", other: "Neither" },
    { line: "16", needed: true, when: forPerson },
  ),
  otherDebtNature: sentence("What kind of debts", STAFF_ONLY, {
    line: "16c",
    needed: true,
    when: ifIs("debtNature", "other"),
  }),
  expectsFunds: yesNo("Funds are expected for unsecured creditors", STAFF_ONLY, {
    line: "17",
    when: (values, context) => context.caseRecord?.chapter === 7 || forCompany(values, context),
  }),
};

const company = {
  ein: typed("ein", "EIN", "Employer identification number (EIN)", { needed: true, short: true }),
  naicsCode: wholeNumber("NAICS code", STAFF_ONLY, { min: 1000, max: 9999, hint: "Its first four digits." }),
  entityKind: choice(
    "Kind of entity",
    "What kind of company is it?",
    { corporation: "Corporation, LLC or LLP", partnership: "Partnership", other: "Other" },
    { needed: true },
  ),
  businessKind,
  website: text("Website", "Website", { isVerbatim: true }),
  signerName: text("Who signs", "Who will sign for the company?", { needed: true, short: true }),
  signerTitle: text("Signer's title", "Their title", { needed: true, short: true }),
};

const maritalStatus = choice(
  "Marital status",
  "Are you married?",
  {
    single: "Never married",
    married: "Married, living together",
    separated: "Married, living apart",
    divorced: "Divorced",
    widowed: "Widowed",
  },
  { needed: true, when: (values, context) => !forJointCase(values, context) },
);

export const debtorParts = [
  { title: "Debtor", ask: "About you", fields: onlyWhen(forPerson, { ...identity, maritalStatus }) },
  { title: "Company", ask: "About the company", fields: onlyWhen(forCompany, company) },
  { title: "Contact", ask: "How to reach you", fields: contact },
  {
    title: "Address",
    ask: "Your address",
    fields: { address: addressWithCounty("Address", "Your address", { line: "5" }), ...mailAndVenue },
  },
  { title: "Counseling", ask: "Credit counseling", fields: onlyWhen(forPerson, counseling) },
  { title: "Other names", ask: "Other names", fields: { otherNames, tradeNames } },
  { title: spouse.label, ask: spouse.ask, fields: { spouse } },
  { title: "Other cases", ask: "Other bankruptcies", fields: otherCases },
  { title: "Property and business", ask: "A few more questions", fields: homeAndBusiness },
  { title: "Petition", fields: petition },
];
