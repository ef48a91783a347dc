/** The creditors that the firm has used before, with their addresses. */
export const creditorsRead = {
  key: "creditors",
  path: "/creditors",
  group: "home",
  summarise: ({ items }) => ({ items }),
};
