import { fileForm } from "../fileForm.js";
import { sampleCases } from "./sampleCases.js";
import { foreclosureNotice, samplePapers } from "./samplePapers.js";
import { samplePdf } from "./samplePdf.js";

/** The cases with papers on file, and the required rows that each still lacks. */
const stillMissing = {
  ortega: ["bank_statements"],
  harbor: [],
  kowalski: [],
  obrien: ["counseling"],
  jackson: ["pay_stubs", "bank_statements", "four_tax_years"],
  nguyen: ["ssn_proof", "counseling", "pay_stubs", "tax_return", "bank_statements"],
};

const REVIEWED_TYPES = ["id", "paystub"];

export async function seedDocuments({ staff, attorney, caseIds }) {
  const pathOf = (key) => `/cases/${caseIds[key]}/documents`;

  async function upload(key, paper, fields) {
    const file = { name: `${paper.fileName}.pdf`, bytes: await samplePdf(paper) };
    const { id, version, type } = await staff.post(pathOf(key), fileForm(staff, file, fields));
    if (REVIEWED_TYPES.includes(type))
      await attorney.put(`${pathOf(key)}/${id}`, { version, status: "reviewed" });
  }

  async function fillChecklist([key, missing]) {
    const { debtorName, jointDebtorName } = sampleCases[key];
    for (const { id, checklistKey, required } of (await staff.get(pathOf(key))).items) {
      if (!required || missing.includes(checklistKey)) continue;
      const ownKey = checklistKey.replace("joint_", "");
      const papers = samplePapers[ownKey](ownKey === checklistKey ? debtorName : jointDebtorName);
      for (const paper of [papers].flat()) await upload(key, paper, { id });
    }
  }

  await Promise.all(Object.entries(stillMissing).map(fillChecklist));
  await upload("ortega", foreclosureNotice(sampleCases.ortega.debtorName), { name: "Foreclosure notice" });

  // What she needs at her 341 meeting.
  const { debtorName } = sampleCases.whitfield;
  await upload("whitfield", samplePapers.photo_id(debtorName), { name: "Photo ID", type: "id" });
  await upload("whitfield", samplePapers.tax_return(debtorName), {
    name: "Latest federal tax return",
    type: "tax",
  });
  await upload("whitfield", samplePapers.bank_statements(debtorName).at(-1), {
    name: "Bank statement",
    type: "bank",
  });
}
