import { invitationFields } from "../../rules/accounts/invitationFields.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { mailAnswer } from "../accounts/accountMail.js";
import { mailJob } from "../mail/mailJob.js";
import { findFirm } from "./firmSql.js";

/** E-mails the firm's invite code to a colleague. */
export const invitationRoute = {
  method: "post",
  path: "/firm/invitations",
  permission: "manageMembers",
  status: 202,

  async prepare({ throttles, req, body }) {
    const { email } = validValues(invitationFields, body);
    await throttles.countCode(`invitation to ${email}`, req.ip);
    return email;
  },

  async handle({ db, jobs, settings, actor, prepared: to }) {
    const firm = await findFirm(db, actor.firmId);
    const text = [
      `${actor.displayName} invites you to join ${firm.name} in Quittance.`,
      `Create your account at ${settings.publicUrl}/create-account\nThen choose "Join a firm" and enter this invite code:`,
      firm.inviteCode,
    ].join("\n\n");
    await jobs.enqueue(db, mailJob, { to, subject: "Join your firm in Quittance", text });
    return mailAnswer(settings);
  },
};
