import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked, so that sending does not stop when the screen goes off.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStore = {
  get: (name) => SecureStore.getItemAsync(name, options),
  set: (name, secret) => SecureStore.setItemAsync(name, secret, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
