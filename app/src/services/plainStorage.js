import AsyncStorage from "@react-native-async-storage/async-storage";

/** AsyncStorage, as the four calls that the sync core uses. */
export const plainStorage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  async remove(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
};
