import { may } from "../../rules/permissions.js";
import { pagingQuery } from "../../rules/records/listQuery.js";
import { signedInUser } from "../accounts/access.js";
import { oldestFirstPage } from "../http/paging.js";
import { createFirm, findInvitingFirm, joinFirm, withoutInviteCode } from "./firms.js";
import { findFirm, listMembers, replaceInviteCode } from "./firmSql.js";
import { changeRole, removeMember } from "./members.js";

const adminRoutes = [
  {
    method: "post",
    path: "/firm/invite-code",
    handle: ({ db, actor }) => replaceInviteCode(db, actor.firmId),
  },
  {
    method: "get",
    path: "/members",
    handle: ({ db, actor, req }) =>
      oldestFirstPage(pagingQuery(req.query), (after, count) => listMembers(db, actor.firmId, after, count)),
  },
  { method: "put", path: "/members/:userId", handle: changeRole },
  { method: "delete", path: "/members/:userId", status: 204, handle: removeMember },
];

export const firmRoutes = [
  { method: "post", path: "/firms", access: signedInUser, status: 201, handle: createFirm },
  { method: "post", path: "/firms/join", access: signedInUser, prepare: findInvitingFirm, handle: joinFirm },
  {
    method: "get",
    path: "/firm",
    async handle({ db, actor }) {
      const firm = await findFirm(db, actor.firmId);
      return may(actor, "manageMembers") ? firm : withoutInviteCode(firm);
    },
  },
  ...adminRoutes.map((route) => ({ permission: "manageMembers", ...route })),
];
