import { z } from "zod/v3";
import { caseKind } from "../../rules/cases/caseKind.js";
import { checkEveryField } from "../../rules/fields/checkFields.js";
import { docketFields } from "../../rules/filing/filingRules.js";
import { invalid } from "../../rules/problems.js";
import { cleanLine } from "../../rules/text.js";
import { callPartner, PartnerSilent } from "../partners/callPartner.js";

// The filing gateway's protocol, which docs/filing.md sets out. Each call gives an answer, or throws a Problem.

export const SENDING_SECONDS = 120;
const LONGEST_MESSAGE = 2000;

const { caseNumber, petitionDate, trustee, first341Date } = caseKind.fields;
const receiptFields = {
  caseNumber,
  petitionDate,
  trustee,
  first341Date,
  receiptNumber: docketFields.receiptNumber,
};
const instant = z.string().datetime({ offset: true }).startsWith("20").pipe(z.coerce.date());

const trouble = (detail) => invalid({ provider: detail }, "gateway_trouble");
const unreadable = () => trouble("The filing gateway gave no usable answer.");

async function call(account, request) {
  const reply = await callPartner(account, request).catch((error) => {
    throw error instanceof PartnerSilent ? trouble("The filing gateway did not answer.") : error;
  });
  if ([401, 403].includes(reply.status)) throw trouble("The filing gateway refused your firm's login.");
  return reply;
}

function readAnswer({ status: httpStatus, data }) {
  const status = data?.status;
  // A bare 404 could come from a proxy, and says nothing of the filing.
  if (httpStatus === 404 && status === "unknown") return { status };
  if (httpStatus >= 300 || !["pending", "accepted", "rejected", "void"].includes(status)) throw unreadable();
  const message =
    (typeof data.message === "string" && cleanLine(data.message.slice(0, LONGEST_MESSAGE))) || null;
  if (status !== "accepted") return { status, message };

  const { values: receipt } = checkEveryField(receiptFields, data);
  const filedAt = instant.safeParse(data.filedAt).data?.toISOString();
  if (!receipt.caseNumber || !filedAt) throw unreadable();
  return { ...receipt, status, message, filedAt };
}

export async function tryGatewayLogin(account) {
  // Well within the time that the app waits.
  const { status } = await call(account, { path: "/account", timeout: 8000 });
  if (status >= 300) throw unreadable();
}

/** The calls about one reference. */
export function gatewayFor(account, reference) {
  const path = `/filings/${reference}`;
  const answerTo = (request) => call(account, { path, ...request }).then(readAnswer);
  return {
    ask: () => answerTo(),
    send: (papers) => answerTo({ method: "put", data: papers, timeout: SENDING_SECONDS * 1000 }),
    withdraw: () => answerTo({ method: "post", path: `${path}/void` }),
  };
}
