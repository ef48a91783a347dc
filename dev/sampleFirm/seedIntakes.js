import { tokenIn } from "../../rules/intake/intakeRequest.js";
import { fileForm } from "../fileForm.js";
import { sampleCases } from "./sampleCases.js";
import { sampleHousehold } from "./sampleHousehold.js";
import { samplePapers } from "./samplePapers.js";
import { samplePdf } from "./samplePdf.js";
import { phoneIn } from "./samplePlaces.js";

function answersOf(key, number) {
  const { debts, ...payloads } = sampleHousehold({ joint: false, ...sampleCases[key] }, number);
  return {
    ...payloads,
    debts: { debts: Object.fromEntries(debts.map((debt, place) => [`debt-${place}`, debt])) },
  };
}

/** One questionnaire submitted, with differences for the import to list; one in progress; one only sent. */
export async function seedIntakes(sample) {
  const { staff, caseIds, clientFor } = sample;

  async function invite(key, answers = {}) {
    const { url } = await staff.post(`/cases/${caseIds[key]}/intake`);
    const client = clientFor(tokenIn(url));
    for (const [section, payload] of Object.entries(answers))
      await client.put(`/portal/${section}`, { payload, finished: true });
    return { url, client };
  }

  // What staff took down on her first call.
  const nguyen = answersOf("nguyen", 16);
  const path = `/cases/${caseIds.nguyen}`;
  const bill = Object.values(nguyen.debts.debts).at(-1);
  await staff.put(`${path}/workflow/debtor`, {
    version: 0,
    payload: { phone: phoneIn(sampleCases.nguyen.district, 41) },
  });
  await staff.post("/debts", {
    ...bill,
    caseId: caseIds.nguyen,
    amountCents: Math.floor(bill.amountCents / 10_000) * 10_000,
  });
  await staff.put(path, { version: (await staff.get(path)).version, status: "intake" });
  await (await invite("nguyen", nguyen)).client.post("/portal/submit");

  await invite("haddad");

  const { debtor, assets } = answersOf("yoder", 17);
  const { url, client } = await invite("yoder", { debtor, assets });
  const [photoId] = (await client.get("/portal")).documents;
  const paper = samplePapers.photo_id(sampleCases.yoder.debtorName);
  const file = { name: `${paper.fileName}.pdf`, bytes: await samplePdf(paper) };
  await client.post("/portal/documents", fileForm(client, file, { id: photoId.id }));
  sample.portalUrl = url;
}
