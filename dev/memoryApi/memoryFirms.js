import { checkMembership, joinFields, newFirmFields } from "../../rules/accounts/firmFields.js";
import { invitationFields } from "../../rules/accounts/invitationFields.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { invalid } from "../../rules/problems.js";
import { newId, nextInstant } from "./memoryRecords.js";

const newInviteCode = () => newId().slice(0, 23).toUpperCase();

function createFirm({ state, actor, body }) {
  const { name, isAttorney } = validValues(newFirmFields, body);
  const firm = {
    id: newId(),
    name,
    inviteCode: newInviteCode(),
    createdAt: nextInstant(),
  };
  state.firms.set(firm.id, firm);
  Object.assign(actor, { firmId: firm.id, firmName: name, role: "admin", isAttorney });
  return firm;
}

function joinFirm({ state, actor, body }) {
  const { inviteCode } = validValues(joinFields, body);
  const firm = [...state.firms.values()].find(
    (candidate) => candidate.inviteCode === inviteCode.toUpperCase(),
  );
  if (!firm) throw invalid({ inviteCode: "No firm has that invite code." });
  Object.assign(actor, { firmId: firm.id, firmName: firm.name, role: "staff", isAttorney: false });
  return { ...firm, inviteCode: undefined };
}

const ownFirm = ({ state, actor }) => state.firms.get(actor.firmId);

const replaceInviteCode = (request) => Object.assign(ownFirm(request), { inviteCode: newInviteCode() });

const membersOf = ({ state, actor }) =>
  [...state.users.values()].map(({ user }) => user).filter(({ firmId }) => firmId === actor.firmId);

const requestedMember = (request) => membersOf(request).find(({ id }) => id === request.params.userId);

function changeRole(request) {
  const member = requestedMember(request);
  return Object.assign(member, checkMembership(member, request.body));
}

function removeMember(request) {
  replaceInviteCode(request);
  Object.assign(requestedMember(request), { firmId: null, firmName: null, role: null, isAttorney: false });
}

const adminRoutes = [
  { method: "post", path: "/firm/invite-code", handle: replaceInviteCode },
  {
    method: "post",
    path: "/firm/invitations",
    status: 202,
    handle: ({ body }) => validValues(invitationFields, body),
  },
  { method: "get", path: "/members", handle: (request) => ({ items: membersOf(request), next: null }) },
  { method: "put", path: "/members/:userId", handle: changeRole },
  { method: "delete", path: "/members/:userId", status: 204, handle: removeMember },
];

export const memoryFirms = {
  routes: [
    { method: "post", path: "/firms", status: 201, handle: createFirm },
    { method: "post", path: "/firms/join", handle: joinFirm },
    { method: "get", path: "/firm", handle: ownFirm },
    ...adminRoutes.map((route) => ({ permission: "manageMembers", ...route })),
  ],
};
