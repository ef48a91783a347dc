/** For each section: its circle's `label`, and the `title` and `lead` of its page. */
export const sectionWords = {
  debtor: {
    label: "You",
    title: "Tell us about you",
    companyTitle: "Tell us about the company",
    lead: "Skip anything that you do not know. You can stop at any time, and come back with the same link.",
  },
  assets: {
    label: "Property",
    title: "Tell us what you own",
    lead: "Add your home, cars, bank accounts and savings. Everyday things can go together, such as “furniture”.",
    companyLead: "Add the company's buildings, vehicles, bank accounts, equipment and stock.",
  },
  debts: {
    label: "Debts",
    title: "Tell us who you owe",
    lead: "List everyone, even family and loans that you want to keep paying. A close guess at the amount is fine.",
  },
  income: {
    label: "Income",
    title: "Tell us about your pay",
    companyTitle: "Tell us what comes in",
    lead: "Use your latest pay stub. A close guess is fine; we will check it with you.",
    companyLead: "Think of a usual month. A close guess is fine; we will check it with you.",
  },
  expenses: {
    label: "Expenses",
    title: "Tell us what you spend",
    lead: "Think of a usual month, and leave empty whatever you do not pay.",
  },
};
