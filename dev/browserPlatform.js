import { browserLocalPersistence } from "firebase/auth";
import { device } from "../adapters/device.js";
import { links } from "../adapters/links.js";
import { photoPicker } from "../adapters/photoPicker.js";
import { DEMO_CENTER } from "./demo/demoCourts.js";
import { createStandIns } from "./standIns/createStandIns.js";
import { createFakeLocation } from "./standIns/fakeLocation.js";
import "./preview.css";

export const host = window.location.hostname;
export const persistence = browserLocalPersistence;

export function createAdapters() {
  const standIns = createStandIns();
  const updateNetwork = () => standIns.network.setOnline(navigator.onLine);
  window.addEventListener("online", updateNetwork);
  window.addEventListener("offline", updateNetwork);

  const access = new URLSearchParams(window.location.search).get("location") ?? "granted";
  return {
    ...standIns,
    device: { ...device, platform: "ios", getLocale, interceptBackButton: () => () => {} },
    links,
    location: createFakeLocation({ access, position: DEMO_CENTER }),
    photoPicker,
  };
}

/** In a browser, expo-localization does not report the 12 or 24 hour setting. */
function getLocale() {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  return { ...device.getLocale(), uses24HourClock: !hour12 };
}
