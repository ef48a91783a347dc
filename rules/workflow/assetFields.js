import {
  addressWithCounty,
  choice,
  flag,
  money,
  onlyWhen,
  rows,
  sentence,
  STAFF_ONLY,
  text,
  wholeNumber,
} from "../fields/fieldMakers.js";
import { limits } from "../limits.js";
import { assetCategories, categoryOf } from "./assetCategories.js";
import { forPerson, ifIs, partyOptions } from "./conditions.js";

const inCategory = (...categories) => ifIs("category", ...categories);
const isTitled = inCategory("realEstate", "vehicle", "boat");

/** The home's address is the one given for the debtor. */
export const addressOfAsset = (asset, debtor) => (asset.isHome ? debtor?.address : asset.address);

export function assetTitle(asset, { debtor }) {
  const vehicle = [asset.year, asset.make, asset.model].filter(Boolean).join(" ");
  const place = addressOfAsset(asset, debtor)?.street ?? (asset.isHome && "Home");
  return place || vehicle || asset.description || asset.institution || categoryOf(asset)?.label;
}

const assetFields = {
  category: choice("Category", "What kind of thing is it?", assetCategories, { required: true }),
  ...onlyWhen(inCategory("realEstate"), {
    isHome: flag("At the debtor's own address", "This is where I live"),
    address: addressWithCounty("Property address", "Where is it?", { when: ({ isHome }) => !isHome }),
    propertyKind: choice(
      "Kind of property",
      "What kind of property is it?",
      {
        singleFamily: "Single-family home",
        multiUnit: "Duplex or multi-unit building",
        condominium: "Condominium or cooperative",
        mobileHome: "Manufactured or mobile home",
        land: "Land",
        investment: "Investment property",
        timeshare: "Timeshare",
        other: "Other",
      },
      { needed: true },
    ),
    ownership: sentence("Form of ownership", STAFF_ONLY, {
      hint: "Such as fee simple or tenancy by the entirety.",
    }),
  }),
  ...onlyWhen(inCategory("vehicle", "boat"), {
    make: text("Make", "Make", { needed: true, short: true }),
    model: text("Model", "Model", { short: true }),
    year: wholeNumber("Year", "Year", { min: 1900, max: 2099 }),
    mileage: wholeNumber("Mileage", "About how many miles?", { max: 5_000_000, when: inCategory("vehicle") }),
  }),
  institution: text("Institution", "Which bank or company holds it?", {
    when: inCategory(
      "bankAccount",
      "investments",
      "instruments",
      "retirement",
      "deposit",
      "annuity",
      "educationAccount",
      "insurance",
    ),
  }),
  accountKind: choice(
    "Kind of account",
    "What kind of account?",
    { checking: "Checking", savings: "Savings", certificate: "Certificate of deposit", other: "Other" },
    { when: inCategory("bankAccount") },
  ),
  retirementKind: choice(
    "Kind of plan",
    "What kind of plan?",
    { plan401k: "401(k) or similar", pension: "Pension", ira: "IRA", keogh: "Keogh", other: "Other" },
    { when: inCategory("retirement") },
  ),
  depositKind: choice(
    "Kind of deposit",
    "What is the deposit for?",
    {
      rental: "Security deposit on a rental",
      prepaidRent: "Prepaid rent",
      electric: "Electric",
      gas: "Gas",
      heatingOil: "Heating oil",
      water: "Water",
      telephone: "Telephone",
      furniture: "Rented furniture",
      other: "Other",
    },
    { when: inCategory("deposit") },
  ),
  refundKind: choice(
    "Kind of tax",
    "Who owes you the refund?",
    { federal: "Federal", state: "State", local: "Local" },
    { when: inCategory("taxRefund") },
  ),
  supportKind: choice(
    "Kind of support",
    "What kind of support?",
    {
      alimony: "Alimony",
      maintenance: "Maintenance",
      support: "Child support",
      divorce: "Divorce settlement",
      property: "Property settlement",
    },
    { when: inCategory("support") },
  ),
  beneficiary: text("Beneficiary", "Who would it pay?", { when: inCategory("insurance") }),
  description: sentence("Description", "Describe it in a few words", {
    needed: (asset) => !isTitled(asset) && !asset.institution,
  }),
  percentOwned: wholeNumber("Percent owned", "What percent is yours?", {
    max: 100,
    when: inCategory("businessInterest", "jointVenture"),
  }),
  valueCents: money("Value", "What would your share sell for today?", {
    needed: true,
    hint: "The share owned, before loans.",
  }),
  ...onlyWhen(isTitled, {
    wholeValueCents: money("Whole value", "What would all of it sell for?", {
      hint: "If others own a share.",
      refusal: (whole, { valueCents }) => whole < valueCents && "It cannot be less than the share owned.",
    }),
    ownedBy: choice("Who owns it", "Who owns it?", partyOptions, { needed: true, when: forPerson }),
    isCommunity: flag("Community property", STAFF_ONLY, { when: forPerson }),
  }),
};

export const assetParts = [
  {
    title: "Assets",
    ask: "What you own",
    fields: {
      assets: rows("Assets", "What you own", assetFields, {
        noun: "asset",
        titleOf: assetTitle,
        needed: true,
        max: limits.assetsInCase,
      }),
    },
  },
];
