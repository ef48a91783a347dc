import {
  codeRequestFields,
  passwordChangeFields,
  profileFields,
  resetFields,
  signInFields,
  signUpFields,
  verifyFields,
} from "../../../rules/accounts/accountFields.js";
import { roleLabels } from "../../../rules/permissions.js";
import { entered, stored } from "../fieldSchemas.js";
import { among, eachOrNull, flag, id, instant, named, noted, object, text, together } from "../shapes.js";

const SAME_EITHER_WAY = "The answer does not tell whether the address has an account.";
const wrongCode = { 401: { wrong_code: "The code is wrong, used or expired." } };

const mailing = (summary, fields) => ({
  summary,
  notes: SAME_EITHER_WAY,
  body: entered(fields),
  gives: named("Mailed"),
});

export const accounts = {
  tag: "Accounts",
  schemas: {
    User: together(
      stored({ ...profileFields, ...codeRequestFields }),
      object({
        id,
        isAttorney: flag,
        createdAt: instant,
        ...eachOrNull({ firmId: id, firmName: text, role: among(Object.keys(roleLabels)) }),
      }),
    ),
    Session: object({ token: text, user: named("User") }),
    Mailed: object({
      delivery: noted(among(["email", "terminal"]), "A server without `SMTP_URL` prints its mail."),
    }),
  },
  calls: {
    "GET /health": { summary: "Check the server", gives: object({ status: among(["ok"]) }) },
    "POST /auth/sign-up": mailing("Mail a sign-up code", signUpFields),
    "POST /auth/code": mailing("Mail a sign-in code", codeRequestFields),
    "POST /auth/verify": {
      summary: "Sign in with a code",
      notes: "A sign-up's code also needs that sign-up's `password`, and creates the account.",
      body: entered(verifyFields),
      gives: named("Session"),
      problems: [wrongCode],
    },
    "POST /auth/sign-in": {
      summary: "Sign in with a password",
      body: entered(signInFields),
      gives: named("Session"),
      problems: [{ 401: { wrong_credentials: "The e-mail and password do not match." } }],
    },
    "POST /auth/reset-code": mailing("Mail a reset code", codeRequestFields),
    "POST /auth/reset": {
      summary: "Reset a password",
      notes: "The account's other sessions end.",
      body: entered(resetFields),
      gives: named("Session"),
      problems: [wrongCode],
    },
    "POST /auth/sign-out": { summary: "Sign out" },
    "GET /me": { summary: "Read my account", gives: named("User") },
    "PUT /me": { summary: "Change my name", body: entered(profileFields), gives: named("User") },
    "PUT /me/password": {
      summary: "Change my password",
      notes: "The account's other sessions end.",
      body: entered(passwordChangeFields),
    },
  },
};
