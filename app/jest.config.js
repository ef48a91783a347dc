import preset from "jest-expo/jest-preset.js";

// These are published as ES modules or JSX, so Jest must compile them too.
const ALSO_COMPILED = "p-limit|yocto-queue|@noble|uuid";

export default {
  preset: "jest-expo",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["./test/standIns.js"],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ALSO_COMPILED}|`),
  ),
  testTimeout: 60_000,
};
