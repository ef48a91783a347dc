import { DAY } from "../dates.js";
import { validValues } from "../fields/checkFields.js";
import { formatSize } from "../files/fileTypes.js";
import { limits } from "../limits.js";
import { invalid, Problem, tooLarge, tooMany } from "../problems.js";
import { formatCount } from "../text.js";
import { checkAnswers } from "./questionnaire.js";

// A case has one intake, which outlives its links. Each function here gives the intake as it is after a happening.

export const intakeStatusLabels = {
  sent: "Sent",
  in_progress: "In progress",
  submitted: "Submitted",
  imported: "Imported",
};

/** The author of whatever is done through a link. */
export const CLIENT_NAME = "The client";

export const linkMailFields = {
  email: { kind: "email", label: "Client's e-mail", required: "Enter the client's e-mail address." },
};

export const mailedLinkFields = {
  ...linkMailFields,
  url: { kind: "text", label: "Link", max: 2000, required: true },
};

export const sectionMarks = { finished: { kind: "flag", label: "Finished" } };

const now = () => new Date().toISOString();

export const blankIntake = (id, caseId) => ({
  id,
  caseId,
  savedAt: null,
  submittedAt: null,
  importedAt: null,
  awaitsImport: false,
  finishedSections: [],
  conflicts: [],
  uploads: [],
  answers: {},
  lastImport: { answers: {}, placed: {} },
});

export const withNewLink = (intake, tokenHash, sender) => ({
  ...intake,
  status: "sent",
  tokenHash,
  sentAt: now(),
  sentByName: sender.displayName,
  expiresAt: new Date(Date.now() + limits.intake.days * DAY).toISOString(),
  revokedAt: null,
  linkUse: { saves: 0, files: 0, bytes: 0 },
});

export const withoutLink = (intake) => ({ ...intake, revokedAt: intake.revokedAt ?? now() });

export const hasLiveLink = ({ revokedAt, expiresAt }) => !revokedAt && Date.parse(expiresAt) > Date.now();

export const isHandedIn = ({ status }) => status === "submitted" || status === "imported";

/** Refuses a link that is not the live one of the `intake` that it was made for, if there is any. */
export function checkLink(intake, tokenHash) {
  if (!intake)
    throw new Problem(
      401,
      "unknown_link",
      "Check that you opened the whole link, or ask your law firm for a new one.",
    );
  const isLatest = intake.tokenHash === tokenHash;
  if (isLatest && hasLiveLink(intake)) return;
  const whom = `${intake.sentByName} at ${intake.firmName}`;
  const detail = isLatest
    ? `This link has ${intake.revokedAt ? "been turned off" : "expired"}. Ask ${whom} for a new one.`
    : `A newer link has replaced this one. If you do not have it, ask ${whom}.`;
  throw new Problem(410, "link_ended", detail);
}

export const tokenIn = (url) => String(url).split("#")[1] ?? "";

export function checkLinkToMail(intake, tokenHash) {
  if (intake.tokenHash !== tokenHash || !hasLiveLink(intake))
    throw invalid({ url: "This link no longer works. Create a new one." }, "link_ended");
}

function afterUse(intake, { saves = 0, files = 0, bytes = 0 }) {
  const { linkUse: used, status } = intake;
  const linkUse = { saves: used.saves + saves, files: used.files + files, bytes: used.bytes + bytes };
  const most = limits.intake;
  const advice = "Ask your law firm for a new link.";
  if (linkUse.saves > most.saves)
    throw tooMany(`One link can save ${formatCount(most.saves)} times. ${advice}`);
  if (linkUse.files > most.files || linkUse.bytes > most.bytes)
    throw tooLarge(`One link can send ${most.files} files, and ${formatSize(most.bytes)} in all. ${advice}`);
  return { ...intake, linkUse, savedAt: now(), status: status === "sent" ? "in_progress" : status };
}

export function withAnswers(intake, section, { payload: patch = {}, ...body }) {
  const payload = checkAnswers(section, intake.answers[section] ?? {}, patch);
  if (isHandedIn(intake)) {
    const refusal = "Your answers have already been sent. To change one, ask your law firm for a new link.";
    throw invalid({ payload: refusal }, "already_submitted");
  }
  const answers = { ...intake.answers, [section]: payload };
  if (JSON.stringify(answers).length > limits.intake.characters)
    throw tooLarge(`A questionnaire can hold at most ${formatCount(limits.intake.characters)} characters.`);
  const finishedSections = new Set(intake.finishedSections);
  if (validValues(sectionMarks, body).finished) finishedSections.add(section);
  return { ...afterUse(intake, { saves: 1 }), answers, finishedSections: [...finishedSections] };
}

export const withUpload = (intake, { storagePath, sizeBytes }) => ({
  ...afterUse(intake, { files: 1, bytes: sizeBytes }),
  uploads: [...intake.uploads, storagePath],
});

export const asSubmitted = (intake) => ({
  ...afterUse(intake, { saves: 1 }),
  ...(!isHandedIn(intake) && { status: "submitted", submittedAt: now(), awaitsImport: true }),
});

export function checkImportable({ submittedAt }) {
  if (!submittedAt)
    throw invalid({ status: "The client has not submitted the questionnaire yet." }, "not_submitted");
}

/** A client who has been sent a newer link can go on answering. */
export const asImported = (intake) => ({
  ...intake,
  status: isHandedIn(intake) ? "imported" : intake.status,
  importedAt: now(),
  awaitsImport: false,
});

/** What staff are told of an intake. */
export const intakeSummary = ({ tokenHash, linkUse, uploads, answers, lastImport, firmName, ...summary }) =>
  summary;
