// Sample data: but for the IRS and its bankruptcy address, every creditor and address here is made up.

export const addressAt = (street, city, state, zip, county) => ({ street, city, state, zip, county });

const creditor = (creditorName, description, ...where) => ({
  creditorName,
  description,
  address: addressAt(...where),
});

export const mortgageLender = creditor(
  "Lakeshore Mortgage",
  "Mortgage",
  "PO Box 4410",
  "Carol Stream",
  "IL",
  "60197",
);
export const carLender = creditor(
  "Prairie Auto Finance",
  "Car loan",
  "2200 Commerce Dr",
  "Bloomington",
  "IL",
  "61704",
);
export const bank = creditor(
  "First Meridian Bank",
  "Equipment loan",
  "10 S Water St",
  "Milwaukee",
  "WI",
  "53202",
);

export const taxOffice = {
  ...creditor(
    "Internal Revenue Service",
    `${new Date().getFullYear() - 3} income tax`,
    "PO Box 7346",
    "Philadelphia",
    "PA",
    "19101-7346",
  ),
  priority: true,
  priorityKind: "tax",
};

/** Each with a usual balance in dollars. */
export const householdCreditors = [
  [creditor("Summit Card Services", "Credit card", "PO Box 15020", "Wilmington", "DE", "19850"), 9318],
  [
    {
      ...creditor("Heartland Student Aid", "Student loan", "PO Box 8250", "Lincoln", "NE", "68501"),
      unsecuredKind: "studentLoan",
    },
    8740,
  ],
  [creditor("St. Brendan Hospital", "Medical bills", "900 W Harlow Ave", "Chicago", "IL", "60612"), 7265],
  [creditor("Northgate Bank", "Credit card", "PO Box 6210", "Sioux Falls", "SD", "57117"), 6104],
  [creditor("Brightpath Lending", "Personal loan", "55 Canyon Rd", "Salt Lake City", "UT", "84111"), 5480],
  [creditor("Fox Valley Credit Union", "Line of credit", "310 River St", "Aurora", "IL", "60506"), 3150],
  [creditor("Hearth & Home Stores", "Store card", "PO Box 9650", "Orlando", "FL", "32896"), 2236],
  [creditor("Maple Dental Group", "Dental work", "74 Maple Ct", "Oak Park", "IL", "60302"), 1610],
  [creditor("Keystone Recovery", "Collection account", "PO Box 1280", "Norfolk", "VA", "23501"), 1122],
  [creditor("Metro Ambulance", "Ambulance", "18 Depot St", "Elmhurst", "IL", "60126"), 775],
  [creditor("Clearline Wireless", "Phone service", "PO Box 3300", "Bellevue", "WA", "98009"), 412],
];

export const tradeCreditors = [
  [
    creditor("Badger Equipment Leasing", "Lease arrears", "600 Foundry Rd", "Waukesha", "WI", "53186"),
    96_400,
  ],
  [creditor("Great Plains Supply", "Supplies", "41 Terminal Way", "Joliet", "IL", "60431"), 38_215],
  [creditor("Canal Street Properties", "Back rent", "1 Canal St", "Chicago", "IL", "60606"), 21_600],
  [creditor("Tri-County Freight", "Freight", "880 Route 41", "Kenosha", "WI", "53142"), 7_930],
  [householdCreditors[0][0], 14_870],
];

export const owedTo = (known, dollars, more) => ({
  unsecuredKind: "other",
  subjectToOffset: false,
  ...known,
  amountCents: Math.round(dollars) * 100,
  accountLast4: String(1000 + ((Math.round(dollars) * 37) % 9000)),
  incurred: String(new Date().getFullYear() - 2),
  ...more,
});

export const securedBy = (collateralId, monthlyDollars) => ({
  secured: true,
  collateralId,
  agreedLien: true,
  monthlyPaymentCents: Math.round(monthlyDollars) * 100,
});
