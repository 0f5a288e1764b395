import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import jest from "eslint-plugin-jest";
import globals from "globals";

const UI_FILES = [
  "index.js",
  "App.js",
  "configuration.js",
  "{adapters,components,contexts,hooks,navigation,screens,stores,styles,utils}/**",
];
const DOMAIN_FILES = ["functions/domain/**"];

const DEV_IMPORTS = {
  group: ["**/dev/**", "**/tests/**"],
  message: "Shipped code must work without dev/ and tests/.",
};
const SERVER_IMPORTS = {
  regex: "/functions/(?!domain/)",
  message: "The app may import only functions/domain/.",
};
const FIREBASE_IMPORTS = { regex: "^firebase", message: "Only services/ may import Firebase." };
const NON_DOMAIN_IMPORTS = {
  regex: "^(?!\\./)",
  message: "functions/domain/ may import only its own modules.",
};

// Tests run on Node, which would not reveal that Hermes lacks these.
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { property: "groupBy" },
  ...["RelativeTimeFormat", "Segmenter", "PluralRules", "ListFormat", "DisplayNames"].map(
    (property) => ({ object: "Intl", property }),
  ),
];

function restrictImports(files, ...patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig([
  globalIgnores(["**/.expo", "android", "dist", "ios"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "prefer-const": "error",
      "import/no-named-as-default-member": "off",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
    },
  },
  {
    files: ["{benchmarks,dev,functions,scripts,tests}/**"],
    languageOptions: { globals: globals.node },
  },
  restrictImports(UI_FILES, DEV_IMPORTS, SERVER_IMPORTS, FIREBASE_IMPORTS),
  restrictImports(["services/**"], DEV_IMPORTS, SERVER_IMPORTS),
  restrictImports(["{functions,scripts}/**"], DEV_IMPORTS),
  restrictImports(DOMAIN_FILES, NON_DOMAIN_IMPORTS),
  {
    files: [...UI_FILES, "services/**", ...DOMAIN_FILES],
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  {
    files: ["tests/**", "benchmarks/**"],
    extends: [jest.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": [
        "error",
        { assertFunctionNames: ["expect*", "assertFails", "assertSucceeds"] },
      ],
    },
  },
]);
