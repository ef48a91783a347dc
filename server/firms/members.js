import { checkMembership } from "../../rules/accounts/firmFields.js";
import { invalid } from "../../rules/problems.js";
import { markMembershipEnded } from "../accounts/sessions.js";
import { forgetAnswersTo } from "../http/idempotentWrite.js";
import { foundById } from "../records/foundById.js";
import {
  findMember,
  listAdmins,
  lockFirm,
  releaseMember,
  replaceInviteCode,
  setMemberRole,
} from "./firmSql.js";

async function changeMember({ db, actor, params }, change) {
  await lockFirm(db, actor.firmId);
  const result = await change(
    await foundById("member", params.userId, (id) => findMember(db, actor.firmId, id)),
  );
  if ((await listAdmins(db, actor.firmId)).length === 0) {
    throw invalid({ role: "A firm needs an admin. Make someone else an admin first." }, "last_admin");
  }
  return result;
}

export const changeRole = (request) =>
  changeMember(request, (member) =>
    setMemberRole(request.db, member.firmId, member.id, checkMembership(member, request.body)),
  );

export const removeMember = (request) =>
  changeMember(request, async ({ id, firmId }) => {
    const { db } = request;
    await releaseMember(db, firmId, id);
    await markMembershipEnded(db, id);
    await forgetAnswersTo(db, id);
    await replaceInviteCode(db, firmId);
  });
