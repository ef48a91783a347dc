import { splitName } from "../../rules/workflow/names.js";
import { fileForm } from "../fileForm.js";
import { partnerLogin } from "../partners/partnerLogin.js";
import { reportXml, sampleLiabilities } from "../partners/sampleReport.js";
import { sampleCases } from "./sampleCases.js";

async function connectPartners(admin) {
  for (const { provider, available } of (await admin.get("/integrations")).items) {
    if (available && ["credit", "court"].includes(provider))
      await admin.put(`/integrations/${provider}`, { connected: true, ...partnerLogin });
  }
}

/** Accounts that show each thing that a review can meet: a listed debt, bureaus at odds, no balance, none owed. */
function liabilitiesBeside({ creditorName, amountCents, accountLast4, address }) {
  const [, card] = sampleLiabilities;
  const otherCard = (creditor, balanceCents, accountNumber, more) => ({
    ...card,
    creditor,
    balanceCents,
    accountNumber,
    address: undefined,
    ...more,
  });
  return [
    ...sampleLiabilities,
    { ...card, creditor: "BLUEHRN/BK", bureau: "Equifax", balanceCents: 402_700 },
    otherCard(creditorName.toUpperCase(), amountCents, `440012${accountLast4}`, { address, bureau: "Other" }),
    otherCard("CORNERSTONE OUTFITTERS", null, "60193320"),
    otherCard("LARKSPUR FUEL", 0, "70554102"),
  ];
}

/** Connects the firm to the bureau and the court, and gives the Ortegas a report that waits for review. */
export async function seedCredit({ admin, attorney, caseIds: { ortega } }) {
  // The in-memory api's bureau and court need no login.
  if (admin.origin) await connectPartners(admin);
  const { items: debts } = await attorney.get(`/debts?caseId=${ortega}`);
  const { debtorName, jointDebtorName } = sampleCases.ortega;
  const xml = reportXml({
    subjects: [debtorName, jointDebtorName].map((name) => splitName(name.toUpperCase())),
    liabilities: liabilitiesBeside(debts.find(({ description }) => description === "Credit card")),
  });
  const file = { name: "Ortega credit report.xml", bytes: new TextEncoder().encode(xml) };
  await attorney.post(`/cases/${ortega}/credit`, fileForm(attorney, file, { consent: "true" }));
  // It adds nothing, and shows the tests that try every route how an import is called.
  await attorney.post(`/cases/${ortega}/credit/import`, { tradelineIds: [], decisions: {} });
}
