import { bank, owedTo, securedBy, taxOffice, tradeCreditors } from "./sampleCreditors.js";
import { debtorIn } from "./samplePlaces.js";

/** Complete answers for a company's case, in the shape that sampleHousehold gives. All of it is made up. */
export function sampleCompany({ district }, number) {
  const scale = 0.9 + number / 10;
  const cents = (dollars) => Math.round(dollars * scale) * 100;
  const item = (category, description, dollars) => ({ category, description, valueCents: cents(dollars) });
  return {
    debtor: {
      ...debtorIn(district, number),
      ein: `00-55501${42 + number}`,
      entityKind: "corporation",
      businessKind: "none",
      signerName: ["Paul Engstrom", "Carla Novak"][number % 2],
      signerTitle: "President",
      expectsFunds: true,
    },
    assets: {
      assets: {
        equipment: item("machinery", "Production equipment", 186_000),
        receivables: item("receivables", "Invoices under 90 days", 47_300),
        inventory: item("inventory", "Stock on hand", 22_800),
        account: { ...item("bankAccount", "Operating account", 11_450), institution: bank.creditorName },
      },
    },
    debts: [
      owedTo(bank, 212_000 * scale, securedBy("equipment", 4150 * scale)),
      owedTo(taxOffice, 18_640 * scale, { description: "Payroll tax" }),
      ...tradeCreditors.map(([creditor, dollars]) => owedTo(creditor, dollars * scale)),
    ],
    income: { revenueCents: cents(88_000) },
    expenses: {
      payrollCents: cents(39_500),
      premisesCents: cents(9200),
      suppliesCents: cents(24_100),
      overheadCents: cents(4600),
    },
  };
}
