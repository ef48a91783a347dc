import sql from "sql-template-tag";
import { reportFindings } from "../../rules/credit/reportFindings.js";
import { Problem } from "../../rules/problems.js";
import { findCase } from "../cases/caseSql.js";
import { followUpJob } from "../jobs/followUpJob.js";
import { partnerAccount } from "../partners/partnerAccount.js";
import { askBureau } from "./bureau.js";
import { claimOrder, findOpenOrder, storeReply } from "./creditSql.js";

const PATIENCE_SECONDS = 90;
const TOO_SLOW = "The bureau took too long.";

const givenUp = (reason) => ({
  status: "failed",
  message: `${reason} It may have taken the order, so look on its website before you buy another report.`,
});

export const withFindings = (reply, caseRecord) =>
  reply.status === "ready" ? { ...reply, ...reportFindings(reply, caseRecord) } : reply;

/** What there is to store about an order, if anything. */
async function newsOf(report, { orderId, sealedParties, ageSeconds }, services) {
  const { db, secrets, settings } = services;
  const isOverdue = ageSeconds > PATIENCE_SECONDS;
  const account = await partnerAccount(services, report.firmId, "credit");
  const parties = JSON.parse(secrets.unseal(sealedParties));
  const ask = () => askBureau(account, { parties, orderId, interfaceName: settings.creditInterface });

  if (orderId) {
    const reply = await ask();
    if (!reply.trouble && reply.status !== "requested") return reply;
    return isOverdue ? givenUp(reply.trouble ?? TOO_SLOW) : undefined;
  }
  // An old request is never placed: it may come from a backup, and have been placed since.
  if (isOverdue) return givenUp(TOO_SLOW);
  if (!(await claimOrder(db, report))) return undefined;
  const reply = await ask();
  return reply.trouble ? givenUp(reply.trouble) : reply;
}

export const creditJob = followUpJob({
  name: "credit-report",
  table: sql`credit_reports`,
  isOpen: sql`status = 'requested'`,
  longestPauseSeconds: 8,
  async attend(report, services) {
    const { db } = services;
    const order = await findOpenOrder(db, report);
    if (!order) return;
    const news = await newsOf(report, order, services).catch((error) => {
      if (error instanceof Problem) return { status: "failed", message: error.detail };
      throw error;
    });
    const caseRecord = news && (await findCase(db, { firmId: report.firmId }, order.caseId));
    if (caseRecord) await storeReply(db, report, withFindings(news, caseRecord));
  },
});
