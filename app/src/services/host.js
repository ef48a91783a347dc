// What the app needs to know about where it runs.

export const defaultServer = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

export const canChooseServer = true;

export const needsHttps = false;

export const unsentWorkNote = "Your work is safe on this device.";

/** Asks the host to take care of unsent edits, and returns the way to stop. A phone's storage needs no asking. */
export const guardUnsentWork = () => undefined;

/** Hears when another copy of the app changes one of these stored values. A phone runs only one. */
export const onChangedElsewhere = () => undefined;

export const keepAppOffline = () => undefined;
