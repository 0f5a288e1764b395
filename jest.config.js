// These packages ship JSX or ES modules only, so Babel must transform them.
const SOURCE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "@?expo",
  "@?firebase/",
  "@shopify/flash-list",
  "react-error-boundary",
  "supercluster",
  "(geo)?kdbush",
  "jose",
  "uuid",
];

const sharedSettings = {
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES.join("|")})`],
};

function createPhoneProject(platform) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      "\\.m?[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
    },
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@testing-library/react-native/dont-cleanup-after-each.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/phoneSetup.js"],
    testMatch: ["<rootDir>/tests/{acceptance,adapters,screens}/*.test.js"],
  };
}

// Expo's own fetch needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

export default {
  globalSetup: "<rootDir>/tests/support/globalSetup.js",
  globalTeardown: "<rootDir>/tests/support/globalTeardown.js",
  // The emulators need the remaining cores.
  maxWorkers: "50%",
  // A worker that has run many screen tests holds over 1 GB, so Jest replaces it between files.
  workerIdleMemoryLimit: "300MB",
  testTimeout: 180_000,
  projects: [
    {
      ...sharedSettings,
      displayName: "node",
      testMatch: ["<rootDir>/tests/{app,browser,domain,functions,rules,scripts}/*.test.js"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
