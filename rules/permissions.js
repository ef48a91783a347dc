import { forbidden } from "./problems.js";

export const roleLabels = { attorney: "Attorney", staff: "Staff", admin: "Admin" };

const attorney = { who: "an attorney", holds: (user) => user.isAttorney };
const admin = { who: "a firm admin", holds: (user) => user.role === "admin" };

/** Whatever is not listed here is open to every member of the firm. */
const permissions = {
  pullCredit: { ...attorney, what: "request a credit report" },
  fileCase: { ...attorney, what: "file a case" },
  markFiled: { ...attorney, what: "mark a case as filed" },
  undoFiled: { ...attorney, what: "take back a filed status" },
  closeCase: { ...attorney, what: "close a case" },
  reopenCase: { ...attorney, what: "reopen a case" },
  manageFirm: { ...admin, what: "manage the firm's settings" },
  manageTemplates: { ...admin, what: "manage templates and processes" },
  manageIntegrations: { ...admin, what: "manage connections" },
  manageMembers: { ...admin, what: "manage members" },
  transferCases: { ...admin, what: "import or export cases" },
};

export const may = (user, action) => permissions[action].holds(user);

/** The role message, for someone who may not. */
export function refusalFor(user, action) {
  const { who, what } = permissions[action];
  return may(user, action) ? undefined : `Only ${who} can ${what}.`;
}

export function demand(user, action) {
  if (!may(user, action)) throw forbidden(refusalFor(user, action));
}
