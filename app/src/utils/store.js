import { useSyncExternalStore } from "react";
import { createSignal } from "../sync/signal";

/** A value that lives outside React and that components can follow. */
export function createStore(value) {
  const { emit, listen } = createSignal();
  return {
    listen,
    get: () => value,
    set(next) {
      value = next;
      emit(next);
    },
  };
}

export const useStore = (store) => useSyncExternalStore(store.listen, store.get);
