export const invitationFields = {
  email: { kind: "email", label: "Colleague's e-mail", required: "Enter your colleague's e-mail address." },
};
