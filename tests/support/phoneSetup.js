import { configure } from "@testing-library/react-native";
import { abortOpenRequests, LoopbackXMLHttpRequest } from "./loopbackRequests.js";
import "./nativeModules.js";
import { unmountScreens } from "./unmountScreens.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup mocks an export that the package lacks, so only its layout is mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock("expo-crypto", () => {
  const { createHash, getRandomValues, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    digestStringAsync: async (algorithm, text, options) =>
      createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? "hex"),
    getRandomValues,
    randomUUID: () => randomUUID(),
  };
});

globalThis.XMLHttpRequest = LoopbackXMLHttpRequest;

const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => {
  timers.push(startTimer(...parameters));
  return timers.at(-1);
};

configure({ asyncUtilTimeout: 45_000 });

// Updates come from a real server at any moment, so they cannot be wrapped in act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

let consoleSpies;

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
});

afterEach(async () => {
  await unmountScreens();
  const calls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  jest.clearAllMocks();
  if (calls.length > 0) throw new Error(`the test logged an error or a warning: ${calls[0]}`);
});

// Firestore's channels keep their requests and timers after its client is deleted.
afterAll(() => {
  abortOpenRequests();
  timers.forEach((timer) => clearTimeout(timer));
});
