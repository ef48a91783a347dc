const firmSetting = (name) => ({
  key: `firm/${name}`,
  path: `/firm/${name}`,
  group: "firm",
  summarise: (reply) => reply,
});

export const firmProfileRead = firmSetting("profile");

export const firmFormsRead = firmSetting("forms");
