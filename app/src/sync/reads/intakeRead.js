/** An intake with the client's answers. They are not kept on the device. */
export const intakeRead = (id) => ({
  key: `intake/${id}`,
  path: `/intake/${id}`,
  summarise: (intake) => intake,
});
