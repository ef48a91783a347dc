import {
  address,
  choice,
  flag,
  money,
  onlyWhen,
  rows,
  sentence,
  STAFF_ONLY,
  text,
  typed,
  yesNo,
} from "../fields/fieldMakers.js";
import { forJointCase, forPerson, ifYes, partyOptions } from "../workflow/conditions.js";

// Forms 106D and 106E/F.

const mailingAddress = address("Mailing address", "The address on their latest letter or bill", {
  needed: true,
  also: { country: text("Country, if abroad", "Country, if not the United States") },
});

const accountLast4 = typed("lastFour", "Account's last four", "Last four digits of the account", {
  short: true,
});

const essentials = {
  creditorName: text("Creditor name", "Who do you owe?", { required: "Enter the creditor's name." }),
  amountCents: money("Amount", "About how much?", { required: true }),
  accountLast4,
  description: sentence("What it is for", "What was it for?"),
  secured: flag("Secured", "They can take property, such as a house or car, if I do not pay", {
    initial: false,
  }),
  priority: flag("Priority", STAFF_ONLY, {
    hint: "Paid first, such as support and most taxes.",
    when: ({ secured }) => !secured,
  }),
  ...onlyWhen(ifYes("priority"), {
    priorityKind: choice(
      "Kind of priority",
      STAFF_ONLY,
      {
        support: "Domestic support",
        tax: "Taxes or government debts",
        intoxication: "Injury while intoxicated",
        other: "Other",
      },
      { needed: true },
    ),
    priorityCents: money("Priority part", STAFF_ONLY, {
      hint: "Leave it empty if all of the debt has priority.",
      refusal: (part, { amountCents }) => part > amountCents && "It cannot be more than the whole debt.",
    }),
  }),
  unsecuredKind: choice(
    "Kind of debt",
    "What kind of debt is it?",
    {
      other: "Card, medical or other",
      studentLoan: "Student loan",
      divorce: "From a divorce or separation",
      pensionPlan: "Owed to a pension plan",
    },
    { when: ({ secured, priority }) => !secured && !priority },
  ),
};

const collateral = {
  collateralId: typed("rowLink", "Collateral", "Which property can they take?", { noun: "asset" }),
  ...onlyWhen(({ collateralId }) => !collateralId, {
    collateralDescription: sentence("Other collateral", "Describe the property"),
    collateralValueCents: money("Its value", "What is it worth?"),
  }),
  monthlyPaymentCents: money("Monthly payment", "Monthly payment"),
  isPaymentLeftOut: flag("Leave the payment out of Expenses", STAFF_ONLY, {
    hint: "For property that is given up, or paid through the plan.",
  }),
  agreedLien: flag("Agreed lien, such as a mortgage or car loan", STAFF_ONLY),
  statutoryLien: flag("Statutory lien", STAFF_ONLY),
  judgmentLien: flag("Judgment lien", STAFF_ONLY),
  otherLien: sentence("Other lien", STAFF_ONLY),
};

const claim = {
  owedBy: choice("Who owes it", "Who owes it?", partyOptions, { needed: forJointCase, when: forPerson }),
  incurred: sentence("When incurred", "When did the debt begin?", {
    max: 40,
    hint: "A date, a year or a span of years.",
  }),
  contingent: flag("Contingent", STAFF_ONLY, { short: true }),
  unliquidated: flag("Unliquidated", STAFF_ONLY, { short: true }),
  disputed: flag("Disputed", "I do not agree that I owe this", { short: true }),
  isCommunity: flag("Community debt", STAFF_ONLY, { short: true, when: forPerson }),
  subjectToOffset: yesNo("Subject to offset", STAFF_ONLY, { needed: false, when: ({ secured }) => !secured }),
};

const othersToNotify = rows(
  "Others to notify",
  "Collectors or lawyers who wrote to you about it",
  { name: text("Name", "Their name", { needed: true }), accountLast4, address: mailingAddress },
  { noun: "party to notify", titleOf: ({ name }) => name },
);

export const debtParts = [
  { title: "Debt", ask: "The debt", fields: essentials },
  { title: "Collateral and lien", ask: "The property", fields: onlyWhen(ifYes("secured"), collateral) },
  { title: mailingAddress.label, ask: mailingAddress.ask, fields: { address: mailingAddress } },
  { title: "Claim", ask: "A few details", fields: claim },
  { title: othersToNotify.label, ask: othersToNotify.ask, fields: { othersToNotify } },
];

export const debtFields = Object.assign({}, ...debtParts.map((part) => part.fields));
