// Form 106A/B: each part with the line that totals it, and its categories as [value, line, label, search words].
// A company is not offered those marked PERSONAL.
const PERSONAL = true;

const parts = [
  ["realEstate", "Real estate", "55", [["realEstate", "1", "Real estate", "house home land condo building"]]],
  [
    "vehicles",
    "Vehicles",
    "56",
    [
      ["vehicle", "3", "Car, truck or motorcycle", "vehicle van auto"],
      ["boat", "4", "Boat, aircraft or trailer", "vehicle rv atv motor home"],
    ],
  ],
  [
    "household",
    "Personal and household",
    "57",
    [
      ["furnishings", "6", "Furniture and appliances", "household goods furnishings", PERSONAL],
      ["electronics", "7", "Electronics", "tv phone computer", PERSONAL],
      ["collectibles", "8", "Collectibles", "art antiques coins"],
      ["hobbyGear", "9", "Sports and hobby gear", "bicycle instrument", PERSONAL],
      ["firearms", "10", "Firearms", "guns", PERSONAL],
      ["clothes", "11", "Clothes", "clothing", PERSONAL],
      ["jewelry", "12", "Jewelry", "rings watches", PERSONAL],
      ["pets", "13", "Pets", "animals", PERSONAL],
      ["otherHousehold", "14", "Other household items", "health aids", PERSONAL],
    ],
  ],
  [
    "financial",
    "Financial",
    "58",
    [
      ["cash", "16", "Cash", "money"],
      ["bankAccount", "17", "Bank account", "checking savings"],
      ["investments", "18", "Stocks, bonds or funds", "investments brokerage"],
      ["businessInterest", "19", "Share in a private business", "llc partnership"],
      ["instruments", "20", "Government or corporate bonds", "notes checks"],
      ["retirement", "21", "Retirement account", "401k ira pension", PERSONAL],
      ["deposit", "22", "Deposit held by others", "security landlord utility prepayment"],
      ["annuity", "23", "Annuity", ""],
      ["educationAccount", "24", "Education account", "529 able", PERSONAL],
      ["trust", "25", "Trust or future interest", ""],
      ["intellectualProperty", "26", "Patents, copyrights or marks", "intellectual property"],
      ["license", "27", "Licenses or franchises", "permit"],
      ["taxRefund", "28", "Tax refund owed", ""],
      ["support", "29", "Family support owed", "alimony child", PERSONAL],
      ["moneyOwed", "30", "Other money owed to the debtor", "wages loan"],
      ["insurance", "31", "Insurance policy", "life hsa"],
      ["inheritance", "32", "Inheritance due", "estate", PERSONAL],
      ["legalClaim", "33", "Claim against someone", "lawsuit accident"],
      ["otherClaim", "34", "Other contingent claim", "counterclaim"],
      ["otherFinancial", "35", "Other financial asset", "crypto"],
    ],
  ],
  [
    "business",
    "Business",
    "59",
    [
      ["receivables", "38", "Accounts receivable", "business commissions"],
      ["officeEquipment", "39", "Office equipment", "business furniture"],
      ["machinery", "40", "Machinery and tools of trade", "business equipment"],
      ["inventory", "41", "Inventory", "business stock"],
      ["jointVenture", "42", "Partnership or joint venture", "business"],
      ["customerList", "43", "Customer lists", "business"],
      ["otherBusiness", "44", "Other business property", ""],
    ],
  ],
  [
    "farm",
    "Farm and fishing",
    "60",
    [
      ["farmAnimals", "47", "Farm animals", "livestock"],
      ["crops", "48", "Crops", "farm"],
      ["farmEquipment", "49", "Farm or fishing equipment", "tractor"],
      ["farmSupplies", "50", "Farm or fishing supplies", "feed"],
      ["otherFarm", "51", "Other farm or fishing property", ""],
    ],
  ],
  ["other", "Other", "61", [["other", "53", "Anything else", "other"]]],
];

export const assetClasses = parts.map(([name, label, line]) => ({ name, label, line }));

export const assetCategories = parts.flatMap(([assetClass, , , categories]) =>
  categories.map(([value, line, label, keywords, isPersonal]) => ({
    value,
    line,
    label,
    keywords,
    assetClass,
    when: ({ caseRecord }) => !isPersonal || caseRecord.debtorKind !== "company",
  })),
);

const categoriesByValue = new Map(assetCategories.map((category) => [category.value, category]));

export const categoryOf = (asset) => categoriesByValue.get(asset.category);
