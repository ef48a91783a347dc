import {
  codeRequestFields,
  passwordChangeFields,
  profileFields,
  resetFields,
  signInFields,
  signUpFields,
  verifyFields,
} from "../../rules/accounts/accountFields.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { invalid, Problem } from "../../rules/problems.js";
import { newId, nextInstant } from "./memoryRecords.js";

function startSession({ sessions }, user) {
  const token = newId();
  sessions.set(token, user);
  return { token, user };
}

const sendingCode =
  (fields) =>
  ({ state, body, onCode }) => {
    const { email, ...applicant } = validValues(fields, body);
    const code = Math.random().toFixed(7).slice(2, 8);
    state.codes.set(email, { code, ...applicant });
    onCode(email, code);
    return { delivery: "terminal" };
  };

const usingCode =
  (fields) =>
  ({ state, body }) => {
    const { email, code, password } = validValues(fields, body);
    const sent = state.codes.get(email);
    const login =
      state.users.get(email) ??
      (sent?.displayName && {
        password: sent.password,
        user: { id: newId(), email, displayName: sent.displayName, firmId: null, createdAt: nextInstant() },
      });
    if (!login || sent?.code !== code)
      throw new Problem(401, "wrong_code", "That code is wrong, used or expired.");
    if (fields === resetFields) login.password = password;
    state.codes.delete(email);
    state.users.set(email, login);
    return startSession(state, login.user);
  };

function signIn({ state, body }) {
  const { email, password } = validValues(signInFields, body);
  const login = state.users.get(email);
  if (login?.password !== password)
    throw new Problem(401, "wrong_credentials", "That e-mail and password do not match.");
  return startSession(state, login.user);
}

function changePassword({ state, actor, body }) {
  const { currentPassword, newPassword } = validValues(passwordChangeFields, body);
  const login = state.users.get(actor.email);
  if (login.password !== currentPassword)
    throw invalid({ currentPassword: "That is not your current password." });
  login.password = newPassword;
}

const signInRoutes = [
  { path: "/auth/sign-up", status: 202, handle: sendingCode(signUpFields) },
  { path: "/auth/code", status: 202, handle: sendingCode(codeRequestFields) },
  { path: "/auth/reset-code", status: 202, handle: sendingCode(codeRequestFields) },
  { path: "/auth/verify", handle: usingCode(verifyFields) },
  { path: "/auth/reset", handle: usingCode(resetFields) },
  { path: "/auth/sign-in", handle: signIn },
];

export const memoryAccounts = {
  routes: [
    { method: "get", path: "/health", access: () => undefined, handle: () => ({ status: "ok" }) },
    ...signInRoutes.map((route) => ({ method: "post", access: () => undefined, ...route })),
    {
      method: "post",
      path: "/auth/sign-out",
      status: 204,
      handle: ({ state, token }) => state.sessions.delete(token),
    },
    { method: "get", path: "/me", handle: ({ actor }) => actor },
    {
      method: "put",
      path: "/me",
      handle: ({ actor, body }) => Object.assign(actor, validValues(profileFields, body)),
    },
    { method: "put", path: "/me/password", status: 204, handle: changePassword },
  ],
};
