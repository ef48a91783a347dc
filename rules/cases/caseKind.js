import { districts } from "../districts.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { intakeDeeds } from "../intake/intakeDeeds.js";
import { demand } from "../permissions.js";
import { invalid } from "../problems.js";
import { defineRecordKind } from "../records/defineRecordKind.js";
import {
  canUndoFiled,
  obstacleToMove,
  permissionToMove,
  statusAfterUndoingFiled,
  statusLabels,
  statusTrail,
  wasFiled,
} from "./caseStatus.js";

const PARTY_NAME = { kind: "text", min: 2, max: 120 };

const fields = {
  chapter: {
    kind: "choice",
    label: "Chapter",
    required: true,
    options: [7, 11, 13].map((chapter) => ({ value: chapter, label: `Chapter ${chapter}` })),
  },
  chapter11Kind: {
    kind: "choice",
    label: "Kind of Chapter 11",
    initial: "ordinary",
    options: optionsFrom({
      ordinary: "Ordinary",
      small_business: "Small business",
      subchapter_v: "Subchapter V",
    }),
    when: ({ chapter }) => chapter === 11,
  },
  debtorKind: {
    kind: "choice",
    label: "Kind of debtor",
    initial: "individual",
    options: optionsFrom({ individual: "Individual", company: "Company" }),
  },
  debtorName: { ...PARTY_NAME, label: "Debtor name", required: "Enter the debtor's name." },
  joint: { kind: "flag", label: "Joint filing", initial: false },
  jointDebtorName: {
    ...PARTY_NAME,
    label: "Joint debtor name",
    required: "Enter the joint debtor's name.",
    when: ({ joint }) => joint === true,
  },
  district: {
    kind: "choice",
    label: "District",
    required: true,
    options: districts.map(({ id, name, shortName, state }) => ({
      value: id,
      label: name,
      keywords: `${shortName} ${state} ${id}`,
    })),
  },
  trustee: { kind: "text", label: "Trustee" },
  caseNumber: { kind: "text", label: "Case number", max: 40 },
  status: { kind: "choice", label: "Status", initial: "draft", options: optionsFrom(statusLabels) },
  petitionDate: { kind: "date", label: "Petition date" },
  first341Date: { kind: "date", label: "First 341 meeting date" },
};

function authorise(current, { status }, { actor }) {
  const permission = permissionToMove(current, status === null ? fields.status.initial : status);
  if (permission) demand(actor, permission);
}

function crossCheck(values, current) {
  const errors = {};
  if (values.debtorKind === "company") {
    if (values.chapter === 13) errors.chapter = "A company cannot file under Chapter 13.";
    if (values.joint) errors.joint = "A company cannot file jointly.";
  }
  const obstacle = values.status && obstacleToMove(current, values.status);
  if (obstacle) errors.status = obstacle;
  if (!values.caseNumber && wasFiled({ ...values, ...statusTrail(current, values.status) })) {
    errors.caseNumber = "A filed case needs its case number.";
  }
  if (values.petitionDate && values.first341Date && values.first341Date < values.petitionDate) {
    errors.first341Date = "The 341 meeting cannot be before the petition date.";
  }
  return errors;
}

export const caseKind = defineRecordKind({
  name: "case",
  noun: "case",
  collection: "cases",
  fields,
  authorise,
  crossCheck,
  caseIdOf: (record) => record.id,
  derive: (current, values) => statusTrail(current, values.status),
  deeds: {
    undoFiled: "Filed status taken back",
    ...intakeDeeds,
    creditOrdered: "Credit report ordered, with consent",
    creditUploaded: "Credit report uploaded, with consent",
    filingRequested: "Filing with the court confirmed",
    filingAccepted: "Filing accepted by the court",
    filingRejected: "Filing rejected by the court",
    filingDropped: "Filing ended with nothing filed",
    filingRecorded: "Filing recorded by hand",
    filingRepeated: "Also filed by the gateway",
    uploadPackageMade: "CM/ECF upload package downloaded",
  },
  checkDelete(record) {
    if (record.filingPending)
      throw invalid({ status: "A case cannot be deleted while its filing is pending." }, "filing_pending");
    if (wasFiled(record))
      throw invalid({ status: "A filed case cannot be deleted. Close it instead." }, "case_filed");
  },
});

/** What changes when an attorney takes back a "filed" that was set by hand. */
export function undoFiledChanges(record) {
  if (!canUndoFiled(record))
    throw invalid({ status: "Only a filed status that was set by hand can be taken back." });
  return { status: statusAfterUndoingFiled(record), filedByHand: false };
}
