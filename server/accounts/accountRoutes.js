import { passwordChangeFields, profileFields } from "../../rules/accounts/accountFields.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { invalid } from "../../rules/problems.js";
import { anyone, signedInUser } from "./access.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { endOtherSessions, endSession } from "./sessions.js";
import { requestCode, resetPassword, signInWithCode, signInWithPassword, signUp } from "./signIn.js";
import { findLogin, findUser, renameUser, setPasswordHash } from "./userSql.js";

const signInRoutes = [
  { path: "/auth/sign-up", status: 202, handle: signUp },
  { path: "/auth/code", status: 202, handle: (request) => requestCode(request, "sign_in") },
  { path: "/auth/verify", handle: signInWithCode },
  { path: "/auth/sign-in", handle: signInWithPassword },
  { path: "/auth/reset-code", status: 202, handle: (request) => requestCode(request, "reset") },
  { path: "/auth/reset", handle: resetPassword },
];

const ownAccountRoutes = [
  {
    method: "post",
    path: "/auth/sign-out",
    status: 204,
    handle: ({ db, actor }) => endSession(db, actor.tokenHash),
  },
  { method: "get", path: "/me", handle: ({ db, actor }) => findUser(db, actor.id) },
  {
    method: "put",
    path: "/me",
    async handle({ db, actor, body }) {
      await renameUser(db, actor.id, validValues(profileFields, body).displayName);
      return findUser(db, actor.id);
    },
  },
  {
    method: "put",
    path: "/me/password",
    status: 204,
    async prepare({ db, throttles, req, actor, body }) {
      const { currentPassword, newPassword } = validValues(passwordChangeFields, body);
      const { passwordHash } = await findLogin(db, actor.email);
      if (
        !(await throttles.guess(actor.email, req.ip, () => passwordMatches(currentPassword, passwordHash)))
      ) {
        throw invalid({ currentPassword: "That is not your current password." });
      }
      return hashPassword(newPassword);
    },
    async handle({ db, actor, prepared: passwordHash }) {
      await setPasswordHash(db, actor.id, passwordHash);
      await endOtherSessions(db, actor.id, actor.tokenHash);
    },
  },
];

export const accountRoutes = [
  ...signInRoutes.map((route) => ({ method: "post", access: anyone, ...route })),
  ...ownAccountRoutes.map((route) => ({ access: signedInUser, ...route })),
];
