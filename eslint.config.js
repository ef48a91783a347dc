import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/*.test.js", "**/test/**"];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

export default [
  { ignores: ["app/dist", "app/.expo", "test-results", "quittance-data"] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: {
      ecmaVersion: "latest",
      parserOptions: { ecmaVersion: "latest", sourceType: "module", ecmaFeatures: { jsx: true } },
    },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/named": "error",
      "import/default": "error",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "import/no-duplicates": "error",
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
    },
  },
  { ignores: ["app/**/*.js", "rules/**"], languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/**/*.js"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      globals: {
        ...globals["shared-node-browser"],
        process: false,
        require: false,
        __DEV__: false,
        requestAnimationFrame: false,
      },
    },
    rules: {
      "react/jsx-uses-vars": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-key": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  { files: ["app/**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/**/*.test.js", "app/test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ["rules/**/*.test.js"], languageOptions: { globals: globals.node } },
  {
    files: ["app/src/**"],
    ignores: ["app/src/constants/theme.js", ...TESTS],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Colours live in the theme." },
      ],
    },
  },
  // The arrows point one way: app → rules ← server.
  forbidImports(
    ["rules/**"],
    "(^|/)(app|server|dev)/|^node:|^react|^expo",
    "rules/ is pure, and imports only itself.",
  ),
  forbidImports(["server/**"], "\\./(app|dev)/", "The server imports only itself and rules/."),
  forbidImports(["app/**/*.js"], "\\./(server|dev)/", "The app imports only itself and rules/."),
  forbidImports(
    ["app/src/sync/**"],
    "\\./(server|dev|components|hooks|screens|services)/|^react|^expo",
    "The sync core runs without screens or a device.",
  ),
];
