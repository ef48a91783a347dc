import {
  asSubmitted,
  checkLink,
  CLIENT_NAME,
  isHandedIn,
  withAnswers,
  withUpload,
} from "../../rules/intake/intakeRequest.js";
import { portalView, rowToFill, sentFile } from "../../rules/intake/portalView.js";
import { answersInReply } from "../../rules/intake/questionnaire.js";
import { bearerToken } from "../accounts/access.js";
import { hashToken } from "../accounts/sessions.js";
import { findCase, lockCase } from "../cases/caseSql.js";
import { recordDeed } from "../cases/recordDeed.js";
import { addDocumentFile } from "../documents/documentFiles.js";
import { documentStore } from "../documents/documentStore.js";
import { inspectUpload } from "../files/inspectUpload.js";
import { takesFile } from "../files/multipartBody.js";
import { findIntake, findIntakeByLink, updateIntake } from "./intakeSql.js";

/** The `access` of whoever holds a live link. The case comes from the link, never from the request. */
export async function linkHolder(req, { db, throttles }) {
  const tokenHash = hashToken(bearerToken(req) ?? "");
  const intake = await findIntakeByLink(db, tokenHash);
  checkLink(intake, tokenHash);
  const { id, firmId, caseId } = intake;
  await throttles.countRequest(id);
  return { id, firmId, caseId, tokenHash, displayName: CLIENT_NAME };
}

/** Checks the link again, since it may have ended while a file was arriving. */
async function ownIntake(request, readCase = lockCase) {
  const { db, actor } = request;
  const caseRecord = await readCase(db, actor, actor.caseId);
  const intake = await findIntake(request, actor.caseId);
  checkLink(intake, actor.tokenHash);
  return { intake, caseRecord };
}

const documentsOf = ({ db, actor }) => documentStore.list(db, actor, { caseId: actor.caseId });

async function show(request) {
  const { intake, caseRecord } = await ownIntake(request, findCase);
  return portalView(intake, caseRecord, await documentsOf(request));
}

async function saveSection(request) {
  const { section } = request.params;
  const intake = withAnswers((await ownIntake(request)).intake, section, request.body);
  await updateIntake(request, intake);
  return { section, payload: answersInReply(intake.answers)[section] };
}

async function addFile(request) {
  const { intake, caseRecord } = await ownIntake(request);
  const id = rowToFill(await documentsOf(request), request.body.id);
  const document = await addDocumentFile(request, caseRecord, { id }, request.prepared);
  await updateIntake(request, withUpload(intake, document));
  return sentFile(document);
}

async function submit(request) {
  const { intake, caseRecord } = await ownIntake(request);
  const submitted = asSubmitted(intake);
  await updateIntake(request, submitted);
  if (!isHandedIn(intake)) await recordDeed(request, caseRecord, "submitIntake");
  return { status: submitted.status };
}

export const portalRoutes = [
  { method: "get", path: "/portal", handle: show },
  // Answers are kept only encrypted, and only once.
  {
    method: "put",
    path: "/portal/:section",
    handle: saveSection,
    storedAnswer: ({ section }) => ({ section }),
  },
  {
    method: "post",
    path: "/portal/documents",
    status: 201,
    ...takesFile(),
    prepare: inspectUpload,
    handle: addFile,
  },
  { method: "post", path: "/portal/submit", handle: submit },
].map((route) => ({ ...route, access: linkHolder }));
