// The history's words for what happens to a questionnaire, and to the steps that an import fills.

export const intakeDeeds = {
  inviteClient: "Questionnaire link created",
  revokeInvite: "Questionnaire link revoked",
  submitIntake: "Questionnaire submitted",
  importIntake: "Questionnaire imported",
};

export const importAction = (section) => `import_${section}`;

export const importDeedsOf = (steps) =>
  Object.fromEntries(
    steps.map(({ name, label }) => [importAction(name), `${label} filled in from the questionnaire`]),
  );
