import {
  codeRequestFields,
  resetFields,
  signInFields,
  signUpFields,
  verifyFields,
} from "../../rules/accounts/accountFields.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { Problem } from "../../rules/problems.js";
import { mailJob } from "../mail/mailJob.js";
import { addressTakenMail, mailAnswer } from "./accountMail.js";
import { mailCode, spendCode, tryCode, wrongCode } from "./emailCodes.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { endOtherSessions, startSession } from "./sessions.js";
import { findLogin, insertUser, setPasswordHash } from "./userSql.js";

// A call that mails a code answers the same whether or not the address has an account.

export async function signUp(request) {
  const { db, jobs, throttles, settings, req, body } = request;
  const { email, displayName, password } = validValues(signUpFields, body);
  await throttles.countCode(email, req.ip);
  const passwordHash = await hashPassword(password);
  if (await findLogin(db, email))
    await db.transaction((tx) => jobs.enqueue(tx, mailJob, addressTakenMail(email)));
  else await mailCode(request, email, "sign_up", { displayName, passwordHash });
  return mailAnswer(settings);
}

export async function requestCode(request, purpose) {
  const { db, throttles, settings, req, body } = request;
  const { email } = validValues(codeRequestFields, body);
  await throttles.countCode(email, req.ip);
  if (await findLogin(db, email)) await mailCode(request, email, purpose);
  return mailAnswer(settings);
}

export async function signInWithCode(request) {
  const { email, code, password } = validValues(verifyFields, request.body);
  const stored = await tryCode(request, email, ["sign_up", "sign_in"], code);
  const { applicant } = stored;
  // Otherwise a stranger could sign up with this address, and its owner would confirm the stranger's password.
  if (applicant && !(await passwordMatches(password ?? "", applicant.passwordHash))) throw wrongCode();
  return request.db.transaction(async (tx) => {
    await spendCode(tx, stored);
    const login = applicant ? await insertUser(tx, { email, ...applicant }) : await findLogin(tx, email);
    if (!login) throw wrongCode();
    return startSession(tx, login.id);
  });
}

export async function signInWithPassword({ db, throttles, req, body }) {
  const { email, password } = validValues(signInFields, body);
  const login = await findLogin(db, email);
  if (!(await throttles.guess(email, req.ip, () => passwordMatches(password, login?.passwordHash)))) {
    throw new Problem(401, "wrong_credentials", "That e-mail and password do not match.");
  }
  return startSession(db, login.id);
}

export async function resetPassword(request) {
  const { email, code, password } = validValues(resetFields, request.body);
  const stored = await tryCode(request, email, ["reset"], code);
  const passwordHash = await hashPassword(password);
  return request.db.transaction(async (tx) => {
    await spendCode(tx, stored);
    const { id } = await findLogin(tx, email);
    await setPasswordHash(tx, id, passwordHash);
    await endOtherSessions(tx, id);
    return startSession(tx, id);
  });
}
