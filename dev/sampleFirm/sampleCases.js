// Sample data: every person, company and case number here is made up.
// `filedDaysAgo` files a case; `notes` are `[author, days ago, text]`.
const chapter7 = (debtorName, district, more) => ({ chapter: 7, debtorName, district, ...more });
const chapter13 = (debtorName, district, more) => ({ chapter: 13, debtorName, district, ...more });
const company = (debtorName, district, more) => ({
  chapter: 11,
  debtorKind: "company",
  debtorName,
  district,
  ...more,
});
const withSpouse = (jointDebtorName) => ({ joint: true, jointDebtorName });

export const sampleCases = {
  ortega: chapter13("Maria Ortega", "ilnb", {
    ...withSpouse("Luis Ortega"),
    status: "preparing",
    trustee: "R. Castellano",
    notes: [
      [
        "staff",
        9,
        "First call. Both work full time. Luis lost his overtime in the spring, and the mortgage slipped after that.",
      ],
      [
        "attorney",
        0,
        "Four months behind on the mortgage, and a sale date is set. They want to keep the house and one car. Luis will bring last month's bank statement.",
      ],
    ],
  }),
  whitfield: chapter7("Dana Whitfield", "ilnb", {
    trustee: "P. Hargrove",
    filedDaysAgo: 30,
    notes: [
      [
        "attorney",
        3,
        "Went through the trustee's usual questions. She will bring her license and Social Security card.",
      ],
    ],
  }),
  harbor: company("Harbor Print Works LLC", "wieb", {
    chapter11Kind: "subchapter_v",
    status: "preparing",
    notes: [
      [
        "attorney",
        5,
        "The press lease is the problem, not the trade debt. Payroll is current. The members have signed the resolution.",
      ],
    ],
  }),
  nguyen: chapter7("Thúy Nguyễn", "innb", {
    status: "intake",
    notes: [["staff", 2, "Prefers texts after 4 PM. Mostly medical bills."]],
  }),
  okafor: chapter13("Samuel Okafor", "ilcb"),
  abara: chapter7("Grace Abara", "ilnb", { trustee: "P. Hargrove", filedDaysAgo: 23 }),
  lindqvist: chapter13("Erik Lindqvist", "wiwb", { trustee: "M. Sandoval", filedDaysAgo: 10 }),
  patel: chapter13("Anjali Patel", "ilnb", {
    ...withSpouse("Rohan Patel"),
    trustee: "R. Castellano",
    filedDaysAgo: 58,
  }),
  obrien: chapter7("Colleen O’Brien", "ilnb", {
    status: "preparing",
    notes: [
      [
        "attorney",
        6,
        "Her wages have been garnished for two months. File as soon as the counseling certificate is in.",
      ],
    ],
  }),
  kowalski: chapter7("Michał Kowalski", "ilnb", { ...withSpouse("Ewa Kowalska"), status: "preparing" }),
  prairie: company("Prairie Table Restaurants, Inc.", "ilcb", {
    chapter11Kind: "small_business",
    filedDaysAgo: 74,
  }),
  jackson: chapter13("Terrence Jackson", "insb", { status: "preparing" }),
  haddad: chapter7("Layla Haddad", "mieb", { status: "intake" }),
  brooks: chapter7("Denise Brooks-Carter", "ilsb"),
  yoder: chapter13("Caleb Yoder", "innb", { ...withSpouse("Ruth Yoder"), status: "intake" }),
  kim: { chapter: 11, debtorName: "Daniel Kim", district: "ilnb", status: "preparing" },
  lakeview: company("Lakeview Tile & Stone Co.", "ilnb", { chapter: 7 }),
  morales: chapter7("José Morales Peña", "ilnb", { trustee: "D. Feldman", filedDaysAgo: 47 }),
  sutton: chapter13("Walter Sutton Jr.", "wieb", { status: "preparing" }),
  achebe: chapter7("Nora Achebe", "ilcb"),
  russo: chapter7("Frank Russo", "ilnb", { ...withSpouse("Tina Marchetti"), status: "intake" }),
  delacroix: chapter13("Renée Delacroix", "ilsb", { trustee: "A. Whitmore", filedDaysAgo: 140 }),
  hollis: chapter7("Marcus Hollis", "ilnb", { trustee: "D. Feldman", filedDaysAgo: 260, isClosed: true }),
  vance: chapter7("Irene Vance", "innb", { trustee: "K. Albright", filedDaysAgo: 330, isClosed: true }),
  tran: chapter13("Peter Tran", "ilnb", {
    isClosed: true,
    notes: [["attorney", 40, "His lender agreed to a modification, so he will not file."]],
  }),
};
