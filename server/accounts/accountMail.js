import { limits } from "../../rules/limits.js";

const PURPOSES = {
  sign_up: { subject: "Confirm your Quittance account", use: "finish creating your account" },
  sign_in: { subject: "Your Quittance sign-in code", use: "sign in" },
  reset: { subject: "Reset your Quittance password", use: "choose a new password" },
};

export const codeMail = (to, purpose, code) => ({
  to,
  subject: PURPOSES[purpose].subject,
  text: [
    `Enter this code in Quittance to ${PURPOSES[purpose].use}:`,
    code,
    `It works once, for ${limits.code.minutes} minutes.\nIf you did not ask for it, you can ignore this message.`,
  ].join("\n\n"),
});

export const addressTakenMail = (to) => ({
  to,
  subject: "You already have a Quittance account",
  text: [
    "Someone tried to create a Quittance account with this address.",
    "It already has one, and nothing was changed.",
    'If that was you, sign in, or choose "Forgot password?" there.',
  ].join("\n"),
});

/** The answer of a call that sends mail: where to look for it. */
export const mailAnswer = ({ smtpUrl }) => ({ delivery: smtpUrl ? "email" : "terminal" });
