export const processesRead = {
  key: "processes",
  path: "/processes",
  group: "processes",
  summarise: ({ items }) => ({ items }),
};
