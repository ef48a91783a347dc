import { InteractionManager } from "react-native";

// Without a deadline a long list draws more rows only when the browser reports idle time, which can fail to come.
InteractionManager.setDeadline(50);

export const defaultServer = window.location.origin;

export const canChooseServer = false;

// Over plain HTTP a browser has no service worker, locks or secure random ids.
export const needsHttps = !window.isSecureContext;

export const unsentWorkNote =
  "Unsent changes exist only in this browser. Do not clear its data until they are sent.";

export function guardUnsentWork() {
  const warn = (event) => event.preventDefault();
  navigator.storage.persist();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
}

export const onChangedElsewhere = (keys, listener) =>
  window.addEventListener("storage", ({ key }) => (key === null || keys.includes(key)) && listener());

export function keepAppOffline() {
  // Without a connection this fails, and the worker that is already installed carries on.
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}
