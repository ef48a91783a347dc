const whole = (reply) => reply;

// The invite code is kept in memory only.
export const firmRead = { key: "firm", path: "/firm", summarise: whole };

export const memberPageRead = (cursor) => ({
  key: `members/${cursor ?? ""}`,
  path: "/members",
  query: { cursor },
  group: "firm",
  summarise: whole,
});

export const integrationsRead = {
  key: "integrations",
  path: "/integrations",
  group: "firm",
  summarise: whole,
};
