import { joinFields, newFirmFields } from "../../rules/accounts/firmFields.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { invalid, Problem } from "../../rules/problems.js";
import { mailJob } from "../mail/mailJob.js";
import { admitMember, anyFirmExists, findFirmByCode, insertFirm, listAdmins } from "./firmSql.js";
import { tidyInviteCode } from "./inviteCodes.js";

export const withoutInviteCode = ({ inviteCode: _inviteCode, ...firm }) => firm;

async function admit(db, firm, actor, membership) {
  if (!(await admitMember(db, firm.id, actor.id, membership))) {
    throw invalid({ firmId: "You already belong to a firm." }, "already_member");
  }
}

export async function createFirm({ db, settings, actor, body }) {
  if (!settings.firmsAreOpen && (await anyFirmExists(db))) {
    throw new Problem(
      403,
      "firms_closed",
      "This server takes no new firms. Ask your firm's admin for its invite code.",
    );
  }
  const { name, isAttorney } = validValues(newFirmFields, body);
  const firm = await insertFirm(db, name);
  await admit(db, firm, actor, { role: "admin", isAttorney });
  return firm;
}

export async function findInvitingFirm({ db, throttles, req, actor, body }) {
  const inviteCode = tidyInviteCode(validValues(joinFields, body).inviteCode);
  const firm = await throttles.guess(actor.id, req.ip, () => findFirmByCode(db, inviteCode));
  if (!firm)
    throw invalid({ inviteCode: "No firm has that invite code. Ask your admin for the current one." });
  return firm;
}

export async function joinFirm({ db, jobs, actor, prepared: firm }) {
  await admit(db, firm, actor, { role: "staff", isAttorney: false });
  for (const admin of await listAdmins(db, firm.id)) {
    await jobs.enqueue(db, mailJob, {
      to: admin.email,
      subject: "A new member joined your firm in Quittance",
      text: `${actor.displayName} (${actor.email}) joined ${firm.name} as staff, with the firm's invite code.`,
    });
  }
  return withoutInviteCode(firm);
}
