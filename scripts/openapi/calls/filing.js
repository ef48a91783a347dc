import { courtCodeFields } from "../../../rules/filing/courtCodes.js";
import { docketFields, filingFields } from "../../../rules/filing/filingRules.js";
import { answered, entered } from "../fieldSchemas.js";
import { partnerProblems, pdfProblems, usualProblems } from "../problems.js";
import { among, date, eachOrNull, id, instant, named, noted, object, text } from "../shapes.js";

const PATH = "/cases/:id/filing";
const gives = named("Filing");

const caseObstacles = { case_filed: "The case is filed.", case_closed: "The case is closed." };
const packetObstacles = {
  no_packet: "The case has no packet.",
  packet_is_draft: "The packet's requirements are unmet.",
  packet_out_of_date: "The case has changed since the packet was made, or there is a later packet.",
  no_petition: "The packet holds no petition.",
};
const notReady = {
  case_not_ready: "The case is not ready.",
  filing_pending: "Another packet's filing is pending.",
};

const Filing = object({
  id,
  firmId: id,
  caseId: id,
  status: among(["pending", "accepted", "rejected"]),
  requestedBy: id,
  requestedByName: text,
  requestedAt: instant,
  ...eachOrNull({
    packetDocId: id,
    reference: noted(id, "What the gateway knows it by."),
    sentAt: instant,
    settledBy: among(["court", "gateway", "attorney"]),
    settledAt: instant,
    message: text,
    receiptNumber: text,
    caseNumber: text,
    petitionDate: date,
    filedAt: instant,
  }),
});

export const filing = {
  tag: "Filing",
  schemas: { Filing },
  calls: {
    [`POST ${PATH}`]: {
      summary: "File a case",
      notes: "While the packet's filing is pending, that same one is the answer.",
      body: entered(filingFields),
      gives,
      problems: [{ 422: { ...caseObstacles, ...notReady, ...packetObstacles } }, partnerProblems],
    },
    [`GET ${PATH}`]: {
      summary: "Read the latest filing",
      gives,
      problems: [{ 404: { no_filing: "The case has none." } }],
    },
    [`POST ${PATH}/record`]: {
      summary: "Record a filing",
      notes: "What the court's docket shows, of a filing made by hand or one that stays pending.",
      body: entered(docketFields),
      gives,
      problems: [{ 422: { ...caseObstacles, no_filing: "`filed` is false, and no filing is pending." } }],
    },
    [`GET ${PATH}/package`]: {
      summary: "Download the upload package",
      notes: "It has full SSNs, so it is never stored, and the history records it.",
      query: answered(courtCodeFields),
      sends: ["application/zip"],
      problems: [
        { 422: { ...packetObstacles, debtor_data_needed: "Debtor.txt needs an answer that is missing." } },
        usualProblems.TooLarge,
        pdfProblems,
      ],
    },
  },
};
