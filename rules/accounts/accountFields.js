import { limits } from "../limits.js";

const email = { kind: "email", label: "E-mail", required: "Enter your e-mail address." };
const displayName = { kind: "text", label: "Your name", min: 2, max: 120, required: "Enter your name." };
const code = { kind: "text", label: "Code", max: 20, required: "Enter the six-digit code." };
const password = {
  kind: "password",
  label: "Password",
  max: limits.password.longest,
  required: "Enter your password.",
};
const chosenPassword = {
  ...password,
  min: limits.password.shortest,
  required: "Choose a password.",
  hint: `At least ${limits.password.shortest} characters.`,
};
const newPassword = { ...chosenPassword, label: "New password" };

export const signInFields = { email, password };
export const signUpFields = { displayName, email, password: chosenPassword };
export const codeRequestFields = { email };
export const verifyFields = { email, code, password: { ...password, required: false } };
export const resetFields = { email, code, password: newPassword };
export const profileFields = { displayName };
export const passwordChangeFields = {
  currentPassword: { ...password, label: "Current password" },
  newPassword,
};
