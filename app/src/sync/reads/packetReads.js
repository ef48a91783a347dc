/** The templates (`items`), with the firm's own `files`, its `blanks` of official forms and its `attorneys`. */
export const packetLibraryRead = {
  key: "packet-templates",
  path: "/packet-templates",
  group: "firm",
  summarise: (library) => library,
};

export const firmFileRead = (fileId) => ({
  key: `packet-files/${fileId}`,
  path: `/packet-files/${encodeURIComponent(fileId)}`,
  summarise: (file) => file,
});
