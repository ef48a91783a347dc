// Stand-ins for the native modules that every screen needs.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-notifications", () => require("./notificationStandIn"));
jest.mock("expo-font", () => ({ useFonts: () => [true] }));

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (name) => secrets.get(name) ?? null,
    setItemAsync: async (name, secret) => void secrets.set(name, secret),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});

// Real AES-GCM behind expo-crypto's interface. Like Android's, fromCombined takes only bytes.
jest.mock("expo-crypto", () => {
  const { createCipheriv, createDecipheriv, randomBytes, randomUUID } = require("node:crypto");
  const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  const sealedOf = (bytes) => ({
    bytes,
    combined: async (encoding) => (encoding === "base64" ? bytes.toString(encoding) : bytes),
  });
  return {
    randomUUID,
    AESEncryptionKey: {
      generate: async () => keyOf(randomBytes(32)),
      import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: { fromCombined: (bytes) => sealedOf(bytes.subarray()) },
    async aesEncryptAsync(plain, key) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv("aes-256-gcm", key.bytes, nonce);
      return sealedOf(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
    },
    async aesDecryptAsync({ bytes }, key) {
      const decipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, 12)).setAuthTag(
        bytes.subarray(-16),
      );
      return new Uint8Array(Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]));
    },
  };
});

jest.mock("../src/services/api/transport", () => ({
  transport: (config) => require("./phone").currentApi().transport(config),
}));

jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));
