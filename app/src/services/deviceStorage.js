import { toByteArray } from "base64-js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import { plainStorage } from "./plainStorage";
import { secretStore } from "./secretStore";

const KEY_NAME = "quittance.storage-key";

async function loadKey() {
  const stored = await secretStore.get(KEY_NAME);
  if (stored) return AESEncryptionKey.import(stored, "hex");
  const key = await AESEncryptionKey.generate();
  await secretStore.set(KEY_NAME, await key.encoded("hex"));
  return key;
}

let loadedKey;
// The secure store can refuse for a while, such as before the phone's first unlock.
const storageKey = () => (loadedKey = loadedKey?.catch(loadKey) ?? loadKey());

/** On a phone, every stored value is encrypted with a key that lives in the secure store. */
export const deviceStorage = {
  ...plainStorage,
  async get(key) {
    const sealed = await plainStorage.get(key);
    if (sealed === null) return null;
    // On Android fromCombined takes bytes only, though its documentation allows base64.
    const bytes = await aesDecryptAsync(AESSealedData.fromCombined(toByteArray(sealed)), await storageKey());
    return new TextDecoder().decode(bytes);
  },
  async set(key, text) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await storageKey());
    await plainStorage.set(key, await sealed.combined("base64"));
  },
};
