import { randomUUID } from "node:crypto";
import { DAY } from "../../rules/dates.js";
import { validValues } from "../../rules/fields/checkFields.js";
import {
  blankIntake,
  checkLinkToMail,
  intakeSummary,
  mailedLinkFields,
  tokenIn,
  withNewLink,
  withoutLink,
} from "../../rules/intake/intakeRequest.js";
import { countOf } from "../../rules/text.js";
import { mailAnswer } from "../accounts/accountMail.js";
import { hashToken, newToken } from "../accounts/sessions.js";
import { recordDeed } from "../cases/recordDeed.js";
import { lockRequestedCase } from "../cases/requestedCase.js";
import { mailJob } from "../mail/mailJob.js";
import { findIntake, insertIntake, insertLink, updateIntake } from "./intakeSql.js";
import { lockRequestedIntake, requestedIntake } from "./requestedIntake.js";

// Browsers send a fragment to no server, so the token stays out of every proxy's log.
const linkWith = (settings, token) => `${settings.publicUrl}/portal#${token}`;

async function createLink(request) {
  const { actor, settings } = request;
  const caseRecord = await lockRequestedCase(request);
  const earlier = await findIntake(request, caseRecord.id);
  const token = newToken();
  const intake = withNewLink(earlier ?? blankIntake(randomUUID(), caseRecord.id), hashToken(token), actor);
  await (earlier ? updateIntake : insertIntake)(request, intake);
  await insertLink(request, intake);
  await recordDeed(request, caseRecord, "inviteClient", { happening: "inviteSent" });
  return { ...intakeSummary(intake), url: linkWith(settings, token), isLocal: settings.isLocal };
}

async function revokeLink(request) {
  const { intake, caseRecord } = await lockRequestedIntake(request);
  await updateIntake(request, withoutLink(intake));
  if (!intake.revokedAt) await recordDeed(request, caseRecord, "revokeInvite");
  return { caseId: intake.caseId };
}

async function checkMail(request) {
  await requestedIntake(request);
  const { email, url } = validValues(mailedLinkFields, request.body);
  await request.throttles.countCode(`questionnaire to ${email}`, request.req.ip);
  return { to: email, token: tokenIn(url) };
}

/** The server keeps no token, so the caller hands back the link that it was given. */
async function mailLink(request) {
  const { db, jobs, settings, actor } = request;
  const { to, token } = request.prepared;
  const { intake } = await lockRequestedIntake(request);
  checkLinkToMail(intake, hashToken(token));
  const daysLeft = Math.max(1, Math.round((Date.parse(intake.expiresAt) - Date.now()) / DAY));
  // Others may see the client's mail, so it does not say what the matter is.
  const text = [
    `${actor.displayName} at ${intake.firmName} asks you to answer some questions and send a few documents. You can do it on your phone:`,
    linkWith(settings, token),
    `Your answers are saved as you go, so you can stop and come back. The link works for ${countOf(daysLeft, "day")}.`,
    "It is private. Please do not forward it.",
  ].join("\n\n");
  await jobs.enqueue(db, mailJob, { to, subject: `Your questionnaire from ${intake.firmName}`, text });
  return { caseId: intake.caseId, ...mailAnswer(settings) };
}

export const linkRoutes = [
  {
    method: "post",
    path: "/cases/:id/intake",
    status: 201,
    handle: createLink,
    storedAnswer: ({ url, ...summary }) => summary,
  },
  { method: "post", path: "/intake/:id/email", status: 202, prepare: checkMail, handle: mailLink },
  { method: "delete", path: "/intake/:id/link", status: 204, handle: revokeLink },
];
