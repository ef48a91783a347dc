import { createStore } from "../utils/store";
import { nativeToast } from "./nativeToast";

export const toastStore = createStore(undefined);

/** A short confirmation: the system's own toast, or ours where it has none. */
export function showToast(message) {
  if (nativeToast) nativeToast.show(message, nativeToast.SHORT);
  else toastStore.set({ message });
}
