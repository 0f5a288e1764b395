import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { onAuthStateChanged, signInWithCustomToken } from "firebase/auth";
import { AppState } from "react-native";
import App from "../../App.js";
import { waitUntil } from "../../dev/backend/waitUntil.js";
import { createEmulatorClient } from "../../dev/emulatorClient.js";
import { createFakePush } from "../../dev/fakePush.js";
import { getLocalConfiguration } from "../../dev/localProject.js";
import { createStandIns } from "../../dev/standIns/createStandIns.js";
import { createFakeLocation } from "../../dev/standIns/fakeLocation.js";
import { createServices } from "../../services/createServices.js";
import { createPhonePersistence } from "../../services/sessionPersistence.js";
import { resetCache } from "../../stores/cacheStore.js";
import { OFFLINE_COPY_KEY } from "../../stores/offlineCopyFormat.js";
import { hideOverlay } from "../../stores/overlayStore.js";
import { useSessionStore } from "../../stores/sessionStore.js";
import { createUniquePosition } from "./games.js";
import { waitForResponses } from "./loopbackRequests.js";
import { createCustomToken, releaseListeners } from "./players.js";
import { unmountScreens } from "./unmountScreens.js";

let client = null;
const signedInUserIds = [];

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
  await releaseListeners(signedInUserIds.splice(0));
});

/**
 * Starts the real app against the emulators, signed in as `player` if given. A second launch in
 * one test is a restart: only AsyncStorage carries over.
 *
 * @param {object} [options]
 * @param {{ lat: number, lng: number }} [options.position] The device's position.
 * @param {string} [options.initialUrl] The link that launches the app.
 * @param {object} [options.adapters] Replacements for the default stand-ins.
 */
export async function launchApp({
  player,
  position = createUniquePosition(),
  isOnline = true,
  initialUrl,
  ...options
} = {}) {
  await closeApp();
  client = createEmulatorClient({ persistence: createPhonePersistence() });
  onAuthStateChanged(client.auth, (user) => user && signedInUserIds.push(user.uid));
  if (player) await signInWithCustomToken(client.auth, createCustomToken(player.id));

  const adapters = {
    ...createStandIns(),
    device: createFakeDevice(),
    links: {
      openUrl: jest.fn(async () => {}),
      subscribeToUrls: jest.fn((onUrl) => void (initialUrl && onUrl(initialUrl))),
    },
    location: createFakeLocation({
      access: "granted",
      position: { lat: position.lat, lng: position.lng },
    }),
    ...options.adapters,
  };
  adapters.network.setOnline(isOnline);
  const services = createServices(client, adapters.device);
  services.pushService = createFakePush(services.pushService);
  render(<App dependencies={{ services, adapters, configuration: getLocalConfiguration() }} />);

  return {
    adapters,
    services,
    setOnline: (value) => act(() => adapters.network.setOnline(value)),
    openLink: (url) => act(() => adapters.links.subscribeToUrls.mock.lastCall[0](url)),
  };
}

/** Tells the app, through React Native's mock of AppState, that it is back from the background. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener("active")));
}

async function closeApp() {
  if (!client) return;
  await unmountScreens();
  await deleteApp(client.app);
  await waitForResponses();
  client = null;
  resetCache();
  hideOverlay();
  useSessionStore.setState(useSessionStore.getInitialState());
}

function createFakeDevice() {
  return {
    platform: process.env.EXPO_OS,
    appVersion: "1.0.0",
    createUuid: () => randomUUID(),
    getLocale: () => ({ timeZone: "UTC", uses24HourClock: true, usesMiles: false }),
    getInstallationId: async () => "installation",
    interceptBackButton: jest.fn(() => () => {}),
  };
}

/** Waits until the stored offline copy contains every one of `texts`, and returns it. */
export function waitForOfflineCopy(...texts) {
  return waitUntil(async () => {
    const copy = await AsyncStorage.getItem(OFFLINE_COPY_KEY);
    return texts.every((text) => copy?.includes(text)) && copy;
  }, `an offline copy with ${texts}`);
}
