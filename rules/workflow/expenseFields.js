import { group, money, onlyWhen, rows, sentence, text, wholeNumber, yesNo } from "../fields/fieldMakers.js";
import { forCompany, forJointCase, forPerson, ifYes } from "./conditions.js";
import { amountLines } from "./formLines.js";

// Form 106J. Payments on secured debts come from the debts themselves (totals.js).

const SPECIFIED = { isSpecified: true };

const home = amountLines([
  [
    "rent",
    "4",
    "Rent",
    "Rent",
    { short: false, hint: "Or a mortgage payment that is not listed with the debts." },
  ],
  ["propertyTax", "4a", "Property tax", "Property tax, if not in the mortgage"],
  ["homeInsurance", "4b", "Home insurance", "Home or renter's insurance, if not in the mortgage"],
  ["upkeep", "4c", "Repairs and upkeep", "Repairs and upkeep"],
  ["homeDues", "4d", "Association dues", "Homeowner or condo dues"],
  ["furtherMortgages", "5", "Further mortgages", "A second mortgage not listed with your debts"],
  ["energy", "6a", "Electricity and heat", "Electricity, gas and heat"],
  ["water", "6b", "Water and garbage", "Water, sewer and garbage"],
  ["phone", "6c", "Phone and internet", "Phone, internet and TV"],
  ["otherUtilities", "6d", "Other utilities", "Other utilities", SPECIFIED],
]);

const living = amountLines([
  ["food", "7", "Food and supplies", "Groceries and household supplies", { needed: true }],
  ["childcare", "8", "Childcare, school", "Childcare and school costs"],
  ["clothing", "9", "Clothing, laundry", "Clothes and laundry"],
  ["personalCare", "10", "Personal care", "Haircuts and toiletries"],
  ["medical", "11", "Medical and dental", "Doctors, dentists and medicine"],
  ["transport", "12", "Transport", "Gas, repairs and fares, without car payments"],
  ["leisure", "13", "Leisure", "Entertainment and hobbies"],
  ["charity", "14", "Charity", "Charity and religious giving"],
]);

const obligations = amountLines([
  ["lifeInsurance", "15a", "Life insurance", "Life insurance"],
  ["healthInsurance", "15b", "Health insurance", "Health insurance not taken from pay"],
  ["vehicleInsurance", "15c", "Vehicle insurance", "Car insurance"],
  ["otherInsurance", "15d", "Other insurance", "Other insurance", SPECIFIED],
  ["firstCar", "17a", "Car lease", "A car payment not listed with your debts"],
  ["secondCar", "17b", "Second car lease", "A second car payment not listed with your debts"],
  ["installments", "17c", "Other installments", "Another lease or payment plan", SPECIFIED],
  ["moreInstallments", "17d", "More installments", "Any more payment plans", SPECIFIED],
  ["taxes", "16", "Taxes", "Taxes not taken from pay", SPECIFIED],
  ["support", "18", "Support paid", "Child support or alimony not taken from pay"],
  ["helpToOthers", "19", "Help to others", "Help for people who do not live with you", SPECIFIED],
  ["other", "21", "Other expenses", "Anything else", SPECIFIED],
]);

const otherProperty = amountLines([
  ["otherMortgages", "20a", "Mortgages on it", "Mortgages not listed with your debts"],
  ["otherPropertyTax", "20b", "Tax on it", "Property tax"],
  ["otherPropertyInsurance", "20c", "Insurance on it", "Insurance"],
  ["otherPropertyUpkeep", "20d", "Its upkeep", "Repairs and upkeep"],
  ["otherPropertyDues", "20e", "Its association dues", "Homeowner or condo dues"],
]);

export const expenseLineFields = { ...home, ...living, ...obligations, ...otherProperty };

export const companyExpenseFields = {
  payrollCents: money("Payroll", "Wages and payroll taxes", { needed: true }),
  premisesCents: money("Rent and utilities", "Rent and utilities"),
  suppliesCents: money("Goods and supplies", "Goods and supplies"),
  leasesCents: money("Equipment leases", "Equipment leases"),
  overheadCents: money("Insurance and taxes", "Insurance and taxes"),
  otherOperatingCents: money("Other costs", "Anything else"),
};

const household = {
  livesApart: yesNo("The spouses keep separate households", "Do you and your spouse keep separate homes?", {
    line: "1",
    when: (values, context) =>
      forJointCase(values, context) && context.debtor.spouse.livesElsewhere !== false,
  }),
  hasDependents: yesNo("Has dependents", "Does anyone depend on you for support?", { line: "2" }),
  dependents: rows(
    "Dependents",
    "Who depends on you",
    {
      relationship: text("Relationship", "Who is it, such as son or mother?", {
        needed: true,
        short: true,
        hint: "No names.",
      }),
      age: wholeNumber("Age", "Age", { max: 120, needed: true }),
      livesAtHome: yesNo("Lives with the debtor", "Do they live with you?"),
    },
    {
      noun: "dependent",
      titleOf: ({ relationship, age = null }) =>
        relationship && (age === null ? relationship : `${relationship}, ${age}`),
      needed: true,
      when: ifYes("hasDependents"),
    },
  ),
  includesOthers: yesNo(
    "Expenses include other people's",
    "Do your bills cover anyone besides you and your dependents?",
    { line: "3" },
  ),
};

const outlook = {
  expectsChange: yesNo(
    "Expenses are expected to change within a year",
    "Do you expect your bills to change in the next year?",
    { line: "24" },
  ),
  expectedChange: sentence("Expected change", "What will change?", {
    needed: true,
    when: ifYes("expectsChange"),
  }),
};

// Form 106J-2.
const secondHousehold = group("Second household", "Your spouse's home each month", expenseLineFields, {
  when: ifYes("livesApart"),
});

const personal = (title, ask, fields) => ({ title, ask, fields: onlyWhen(forPerson, fields) });

export const expenseParts = [
  personal("Household", "Your household", household),
  personal("Home, monthly", "Your home each month", home),
  personal("Living, monthly", "Everyday costs each month", living),
  personal("Obligations, monthly", "Other bills each month", obligations),
  personal("Other real estate, monthly", "Property that you do not live in", otherProperty),
  personal(secondHousehold.label, secondHousehold.ask, { secondHousehold }),
  personal("The year ahead", "The year ahead", outlook),
  {
    title: "Monthly operating costs",
    ask: "What goes out each month",
    fields: onlyWhen(forCompany, companyExpenseFields),
  },
];
