import { validValues } from "../fields/checkFields.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { roleLabels } from "../permissions.js";
import { invalid } from "../problems.js";

export const newFirmFields = {
  name: { kind: "text", label: "Firm name", min: 2, max: 120, required: true },
  isAttorney: { kind: "flag", label: "I am an attorney", initial: false },
};

export const joinFields = { inviteCode: { kind: "text", label: "Invite code", max: 100, required: true } };

export const memberFields = {
  role: { kind: "choice", label: "Role", required: true, options: optionsFrom(roleLabels) },
  isAttorney: { kind: "flag", label: "Also an attorney", initial: false },
};

/** A member's role after a change. Attorneys always carry the mark, staff never, and an admin may. */
export function checkMembership(member, patch) {
  const { role, isAttorney } = validValues(memberFields, { ...member, ...patch });
  if (role === "staff" && patch.isAttorney)
    throw invalid({ isAttorney: "Staff cannot be marked as attorneys." });
  return { role, isAttorney: role === "attorney" || (role === "admin" && isAttorney) };
}
