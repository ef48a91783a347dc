import { zipSync } from "fflate";
import { validValues } from "../../rules/fields/checkFields.js";
import { courtCodeFields } from "../../rules/filing/courtCodes.js";
import { debtorText } from "../../rules/filing/debtorText.js";
import { packetObstacle } from "../../rules/filing/filingRules.js";
import { workflowOf } from "../cases/caseWorkflow.js";
import { recordDeed, withCaseLocked } from "../cases/recordDeed.js";
import { requestedCase } from "../cases/requestedCase.js";
import { sendMadeFile } from "../http/downloads.js";
import { latestPacket } from "../packets/latestPacket.js";
import { unsealSsns } from "../workflow/sectionStore.js";
import { courtFiles } from "./courtPapers.js";

const COMPANY_STEPS = [
  "Open the case in CM/ECF by typing in its details. Debtor.txt is made only for individuals.",
];

const personSteps = (files, altered) => [
  "In CM/ECF, choose Case Upload and give it Debtor.txt, Petition.pdf, Creditor.txt and any plan.",
  ...altered.map((value) => `Correct this in CM/ECF, as Debtor.txt cannot hold it as it is: ${value}`),
  files.some(({ kind }) => kind === "ssnStatement")
    ? "File Form 121 separately. It must never be part of a public filing."
    : "Form 121 is not here, because your firm has not added its blank. Prepare it and file it separately.",
];

function instructions(steps) {
  const all = [
    ...steps,
    "In Quittance, choose Record a filing and enter the case number.",
    "Delete this package. It can hold full Social Security numbers.",
  ];
  return all.map((step, index) => `${index + 1}. ${step}\r\n`).join("");
}

/** The ZIP is made on request and never stored. */
async function makeUploadPackage(request) {
  const caseRecord = await requestedCase(request);
  const packet = await latestPacket(request, caseRecord);
  const refusal = packetObstacle(packet);
  if (refusal) throw refusal;
  const workflow = await workflowOf(request, caseRecord);
  const codes = validValues(courtCodeFields, request.req.query, workflow);
  const debtor =
    caseRecord.debtorKind !== "company" &&
    debtorText(workflow, codes, await unsealSsns(request, caseRecord.id));
  const files = await courtFiles(request, workflow, packet.document);

  await withCaseLocked(request, caseRecord.id, (locked, current) =>
    recordDeed(locked, current, "uploadPackageMade"),
  );
  const contents = {
    "Read me first.txt": Buffer.from(
      instructions(debtor ? personSteps(files, debtor.altered) : COMPANY_STEPS),
    ),
    ...(debtor && { "Debtor.txt": Buffer.from(debtor.text) }),
  };
  for (const [place, { name, bytes }] of files.entries())
    contents[name in contents ? `${place} ${name}` : name] = bytes;
  // PDFs are compressed already.
  return { name: "Court upload.zip", bytes: zipSync(contents, { level: 0 }) };
}

export const uploadPackageRoute = {
  method: "get",
  path: "/cases/:id/filing/package",
  permission: "fileCase",
  handle: makeUploadPackage,
  send: sendMadeFile,
};
