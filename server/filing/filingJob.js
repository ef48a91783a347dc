import sql from "sql-template-tag";
import { Problem } from "../../rules/problems.js";
import { followUpJob } from "../jobs/followUpJob.js";
import { partnerAccount } from "../partners/partnerAccount.js";
import { gatewayPapers } from "./courtPapers.js";
import { awaitsGateway, claimSending, findFiling, noteOnPending } from "./filingSql.js";
import { gatewayFor, SENDING_SECONDS } from "./gateway.js";
import { dropUnsent, takeLastWord } from "./settleFiling.js";

// The petition date has consequences, so a filing that could not go out at once needs a new confirmation.
const CONFIRMATION_SECONDS = 600;

const secondsSince = (instant) => (Date.now() - Date.parse(instant)) / 1000;
const isFresh = (filing) => secondsSince(filing.requestedAt) < CONFIRMATION_SECONDS;

function detailOf(error) {
  if (error instanceof Problem) return error.detail;
  throw error;
}

async function sendOnce(request, gateway, filing) {
  try {
    return await gateway.send(await gatewayPapers(request, filing));
  } catch (error) {
    const reason = detailOf(error);
    const answer = await gateway.ask();
    if (answer.status !== "unknown") return answer;
    const lastWord = await gateway.withdraw();
    return lastWord.status === "void"
      ? { ...lastWord, message: `${reason} It never reached the court.` }
      : lastWord;
  }
}

/** A second petition is a second bankruptcy: the gateway is always asked first, and nothing is sent again. */
async function nextAnswer(request, filing) {
  const gateway = gatewayFor(await partnerAccount(request, filing.firmId, "court"), filing.reference);
  if (filing.status !== "pending") return gateway.withdraw();
  const answer = await gateway.ask();
  if (answer.status !== "unknown") return answer;
  const isLost = filing.sentAt ? secondsSince(filing.sentAt) > SENDING_SECONDS : !isFresh(filing);
  if (isLost) return gateway.withdraw();
  return (await claimSending(request.db, filing)) ? sendOnce(request, gateway, filing) : answer;
}

export const filingJob = followUpJob({
  name: "filing",
  table: sql`filings`,
  isOpen: awaitsGateway,
  longestPauseSeconds: 30,
  async attend(key, services) {
    const { db } = services;
    const filing = await findFiling(db, key);
    if (!filing) return;
    const actor = { id: filing.requestedBy, firmId: filing.firmId, displayName: filing.requestedByName };
    const request = { ...services, actor };
    const answer = await nextAnswer(request, filing).catch((error) => ({ trouble: detailOf(error) }));

    if (["accepted", "rejected", "void"].includes(answer.status)) await takeLastWord(request, filing, answer);
    else if (answer.trouble && isFresh(filing))
      await dropUnsent(request, filing, `${answer.trouble} Nothing was sent.`);
    await noteOnPending(db, filing, answer.trouble ?? answer.message);
  },
});
