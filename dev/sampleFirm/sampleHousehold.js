import moment from "moment";
import { calendarDateOf } from "../../rules/dates.js";
import { searchWords } from "../../rules/search.js";
import { splitName } from "../../rules/workflow/names.js";
import {
  carLender,
  householdCreditors,
  mortgageLender,
  owedTo,
  securedBy,
  taxOffice,
} from "./sampleCreditors.js";
import { addressIn, debtorIn, phoneIn } from "./samplePlaces.js";

// Sample data. The SSNs are in a range that is never issued. Household number 0 is the Ortegas'; the others are
// scaled from it.

const jobs = [
  ["Lakeside School District", "Office manager"],
  ["Calumet Freight", "Forklift operator"],
  ["Riverbend Clinic", "Medical assistant"],
  ["Oakline Foods", "Shift supervisor"],
  ["Northway Transit", "Bus driver"],
];
const cars = [
  ["Honda", "Accord"],
  ["Ford", "Escape"],
  ["Toyota", "Corolla"],
  ["Chevrolet", "Equinox"],
];

function debtor({ debtorName, jointDebtorName, district, chapter, petitionDate }, { number, ownsHome }) {
  const person = (name, place) => ({
    ...splitName(name),
    ssn: `987-65-432${(number + place) % 10}`,
    phone: phoneIn(district, number + place * 20),
    email: `${searchWords(name).join(".")}@example.com`,
    venue: "longest",
    counseling: "certificate",
    counselingDate: calendarDateOf(moment(petitionDate ?? undefined).subtract(12, "days")),
  });
  return {
    ...debtorIn(district, number),
    ...person(debtorName, 0),
    spouse: jointDebtorName && { ...person(jointDebtorName, 1), livesElsewhere: false },
    maritalStatus: jointDebtorName ? null : ["single", "divorced"][number % 2],
    rentsHome: !ownsHome,
    hasEvictionJudgment: ownsHome ? null : false,
    isSoleProprietor: false,
    feePayment: "full",
    debtNature: "consumer",
    expectsFunds: chapter === 7 ? false : null,
  };
}

function assets({ joint }, { number, ownsHome, cents, party }) {
  const car = (place, age, dollars) => {
    const [make, model] = cars[(number + place) % cars.length];
    const year = new Date().getFullYear() - age;
    return {
      category: "vehicle",
      make,
      model,
      year,
      mileage: age * 11_400,
      valueCents: cents(dollars),
      ownedBy: party,
    };
  };
  const item = (category, description, dollars) => ({ category, description, valueCents: cents(dollars) });
  const home = {
    category: "realEstate",
    isHome: true,
    propertyKind: "singleFamily",
    ownership: "Fee simple",
  };
  return {
    home: ownsHome ? { ...home, valueCents: cents(248_000), ownedBy: party } : null,
    car: car(0, 6, 18_200),
    secondCar: joint ? car(1, 13, 4300) : null,
    furniture: item("furnishings", "Household furniture", 2400),
    electronics: item("electronics", "TV, laptop and phones", 900),
    clothes: item("clothes", "Everyday clothes", 600),
    checking: { ...item("bankAccount", null, 1140), institution: "Northgate Bank", accountKind: "checking" },
    retirement: { ...item("retirement", "401(k) at work", 21_700), retirementKind: "plan401k" },
  };
}

const debts = ({ number, ownsHome, scale, party }) =>
  [
    ownsHome && owedTo(mortgageLender, 214_900 * scale, securedBy("home", 1685 * scale)),
    owedTo(carLender, 16_500 * scale, securedBy("car", 412 * scale)),
    number % 3 === 0 && owedTo(taxOffice, 4850 * scale),
    ...householdCreditors
      .filter((_, place) => number === 0 || (place + number) % 3 !== 0)
      .map(([creditor, dollars]) => owedTo(creditor, dollars * (2 - scale))),
  ]
    .filter(Boolean)
    .map((debt) => ({ ...debt, owedBy: party }));

function income({ joint, district }, { number, ownsHome, cents }) {
  const earners = joint ? ["debtor", "spouse"] : ["debtor"];
  const job = (earner, place) => {
    const [employer, occupation] = jobs[(number + place) % jobs.length];
    const gross = (ownsHome ? 3620 : 2560) / earners.length - place * 160;
    const deductions = { taxCents: cents(gross * 0.18), insuranceCents: cents(gross * 0.05) };
    const pay = { payPeriod: "biweekly", grossCents: cents(gross), deductions };
    const address = addressIn(district, number + place + 3);
    return {
      earner,
      employer,
      occupation,
      address,
      timeThere: `${3 + ((number + place * 4) % 9)} years`,
      ...pay,
    };
  };
  return {
    jobs: Object.fromEntries(earners.map((earner, place) => [earner, job(earner, place)])),
    expectsChange: false,
  };
}

function expenses({ joint }, { ownsHome, cents }) {
  const dollars = {
    ...(ownsHome ? { upkeep: 90 } : { rent: 1050 }),
    ...{ energy: 240, water: 70, phone: 190, food: 980, clothing: 140, personalCare: 70, medical: 160 },
    ...{ transport: 420, leisure: 90, vehicleInsurance: 210, ...(joint && { childcare: 380 }) },
  };
  return {
    ...Object.fromEntries(Object.entries(dollars).map(([name, amount]) => [`${name}Cents`, cents(amount)])),
    hasDependents: joint,
    dependents: joint ? { child: { relationship: "Daughter", age: 9, livesAtHome: true } } : null,
    includesOthers: false,
    expectsChange: false,
  };
}

/** Complete answers for a person's case: a payload for each step, but a list of records for `debts`. */
export function sampleHousehold(caseRecord, number) {
  const scale = number === 0 ? 1 : (caseRecord.joint ? 0.9 : 0.62) + (number % 5) * 0.04;
  const household = {
    number,
    scale,
    ownsHome: caseRecord.chapter !== 7,
    party: caseRecord.joint ? "both" : "debtor",
    cents: (dollars) => Math.round((dollars * scale) / 5) * 500,
  };
  return {
    debtor: debtor(caseRecord, household),
    assets: { assets: assets(caseRecord, household) },
    debts: debts(household),
    income: income(caseRecord, household),
    expenses: expenses(caseRecord, household),
  };
}
