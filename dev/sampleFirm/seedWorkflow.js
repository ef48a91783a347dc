import { steps } from "../../rules/workflow/steps.js";
import { sampleCompany } from "./sampleCompany.js";
import { sampleHousehold } from "./sampleHousehold.js";

const COMPLETE = [
  "harbor",
  "whitfield",
  "abara",
  "lindqvist",
  "patel",
  "prairie",
  "kowalski",
  "obrien",
  "morales",
  "delacroix",
  "hollis",
  "vance",
];

/** For each case: how many steps are filled in, and those of them on which nobody has pressed Next. */
const progress = {
  ortega: { unreviewed: ["debts", "expenses"] },
  ...Object.fromEntries(COMPLETE.map((key) => [key, {}])),
  jackson: { filled: 3 },
  sutton: { filled: 2 },
  kim: { filled: 1 },
};

export async function seedWorkflow({ staff, caseIds }) {
  for (const [number, [key, { filled, unreviewed = [] }]] of Object.entries(progress).entries()) {
    const caseId = caseIds[key];
    const caseRecord = await staff.get(`/cases/${caseId}`);
    const { debts, ...payloads } = (caseRecord.debtorKind === "company" ? sampleCompany : sampleHousehold)(
      caseRecord,
      number,
    );
    for (const { name } of steps.slice(0, filled)) {
      if (name === "debts") for (const debt of debts) await staff.post("/debts", { caseId, ...debt });
      const save = { version: 0, payload: payloads[name], reviewed: !unreviewed.includes(name) };
      if (save.payload || save.reviewed) await staff.put(`/cases/${caseId}/workflow/${name}`, save);
    }
  }
}
