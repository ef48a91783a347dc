/** Waits for Ctrl-C or SIGTERM. Under npm one Ctrl-C arrives twice, so the listeners stay. */
export const stopSignal = () =>
  new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
