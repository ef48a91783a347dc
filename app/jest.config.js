import preset from "jest-expo/jest-preset.js";

// These are published as ES modules or JSX, so Jest must compile them too.
const ALSO_COMPILED = "p-limit|yocto-queue|@noble|uuid|csv-parse";

const SCRIPTS = "\\.[jt]sx?$";
const [compiler, options] = preset.transform[SCRIPTS];

export default {
  preset: "jest-expo",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["./test/standIns.js"],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ALSO_COMPILED}|`),
  ),
  // Lets the screens that load on demand open in Jest.
  transform: { [SCRIPTS]: [compiler, { ...options, plugins: ["@babel/plugin-transform-dynamic-import"] }] },
  testTimeout: 60_000,
};
