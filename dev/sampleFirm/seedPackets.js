import { formById } from "../../rules/forms/officialForms.js";
import { builtInTemplates } from "../../rules/packets/builtInTemplates.js";
import { fileForm } from "../fileForm.js";
import { sampleCases } from "./sampleCases.js";
import { sampleLocalForm } from "./sampleLocalForm.js";
import { samplePdf } from "./samplePdf.js";

const BY_HAND = { Text7: "creditorCount", Text9: "firmName" };
const COMPLETED_OUTSIDE = ["b106c", "b106g", "b106h", "b107", "b108", "b122a1", "b2030"];

async function seedTemplate(admin) {
  const { id, version, fields } = await admin.post("/packet-files", fileForm(admin, await sampleLocalForm()));
  const matches = Object.fromEntries(
    fields.map(({ number, name, match }) => [number, match ?? BY_HAND[name]]),
  );
  await admin.put(`/packet-files/${id}`, { version, matches });
  const { chapter, district, trustee } = sampleCases.ortega;
  const { parts, debtorKind } = builtInTemplates.find((template) => template.chapter === chapter);
  await admin.post("/packet-templates", {
    name: "Chapter 13 for Castellano",
    chapter,
    debtorKind,
    district,
    trustee,
    parts: [...parts, { kind: "file", id }],
    requiredDocuments: ["Proof of home insurance"],
  });
}

async function uploadCompletedForm(staff, path, { id, label, title }) {
  const { debtorName, jointDebtorName } = sampleCases.kowalski;
  const bytes = await samplePdf({
    issuer: label,
    title,
    color: [0.22, 0.26, 0.32],
    facts: Object.entries({ "Debtor 1": debtorName, "Debtor 2": jointDebtorName }),
    heading: "Completed outside Quittance",
    lines: [],
    note: "In a real case this is the official form, which the firm downloads with its caption filled in, completes and uploads.",
  });
  await staff.post(`${path}/forms/${id}`, fileForm(staff, { name: `${label} completed.pdf`, bytes }));
}

/** Needs the firm's blanks, and must follow whatever changes the Kowalskis' case, which it leaves ready to file. */
export async function seedPackets({ admin, staff, caseIds }) {
  const path = `/cases/${caseIds.kowalski}/packet`;
  await Promise.all([
    seedTemplate(admin),
    ...COMPLETED_OUTSIDE.map((formId) => uploadCompletedForm(staff, path, formById(formId))),
  ]);
  await staff.send("GET", `${path}/forms/b106g`);
  await staff.post(path, {});
}
