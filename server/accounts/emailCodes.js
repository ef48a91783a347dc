import { randomInt } from "node:crypto";
import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";
import { Problem } from "../../rules/problems.js";
import { mailJob } from "../mail/mailJob.js";
import { codeMail } from "./accountMail.js";

export const wrongCode = () =>
  new Problem(401, "wrong_code", "That code is wrong, used or expired. Check it, or ask for a new one.");

const hashCode = (secrets, email, code) => secrets.fingerprint(`${email} ${code.replace(/[\s-]/g, "")}`);

/** Mails a new code, which replaces any earlier one for that purpose. A sign-up's `applicant` waits with it. */
export function mailCode({ db, secrets, jobs }, email, purpose, applicant) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  return db.transaction(async (tx) => {
    await tx.rows(sql`
      insert into email_codes (email, purpose, code_hash, applicant, expires_at)
      values (${email}, ${purpose}, ${hashCode(secrets, email, code)}, ${applicant},
        now() + make_interval(mins => ${limits.code.minutes}))
      on conflict (email, purpose) do update
      set code_hash = excluded.code_hash, applicant = excluded.applicant, expires_at = excluded.expires_at, tries = 0`);
    await jobs.enqueue(tx, mailJob, codeMail(email, purpose, code));
  });
}

/** Spends one try, and returns the stored code if this is it. */
export async function tryCode({ db, secrets }, email, purposes, code) {
  const live = await db.rows(sql`
    update email_codes set tries = tries + 1
    where email = ${email} and purpose = any(${purposes}) and tries < ${limits.code.tries} and expires_at > now()
    returning email, code_hash as "codeHash", applicant`);
  const match = live.find(({ codeHash }) => codeHash === hashCode(secrets, email, code));
  if (!match) throw wrongCode();
  return match;
}

export async function spendCode(tx, { email, codeHash }) {
  const spent = await tx.row(
    sql`delete from email_codes where email = ${email} and code_hash = ${codeHash} returning email`,
  );
  if (!spent) throw wrongCode();
}
