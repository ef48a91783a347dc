import { createContext, use, useSyncExternalStore } from "react";

/** What services/portal/openPortal.js gives, with the `page` in view and `goTo(page)`. */
export const PortalContext = createContext();

export const usePortal = () => use(PortalContext);

/** Follows one entry of the portal's store. */
export function usePortalValue(name) {
  const { store } = usePortal();
  return useSyncExternalStore(store.listen, () => store.get()[name]);
}
