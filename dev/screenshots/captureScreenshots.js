// Captures every screen and state into screenshots/, on a backend of its own with new demo data.
import "../backend/environment.js";
import { rmSync } from "node:fs";
import { startExpo } from "../backend/expoServer.js";
import { requireFreePorts } from "../backend/processes.js";
import { startBackend } from "../backend/startBackend.js";
import { launchChromium } from "../chromium.js";
import { seedDemoCity } from "../demo/seedDemoCity.js";
import { captureAccountScreens, captureSignInScreens } from "./accountScenes.js";
import { captureConnectionStates, captureMissingDocuments } from "./failureScenes.js";
import { captureGameDayScreens, captureGameScreens } from "./gameScenes.js";
import { captureMapScreens } from "./mapScenes.js";
import { OUTPUT_DIRECTORY } from "./scene.js";
import { captureWebPages } from "./webScenes.js";

// In this order, because the later ones change the demo data.
const SCENES = [
  captureWebPages,
  captureSignInScreens,
  captureMapScreens,
  captureGameScreens,
  captureConnectionStates,
  captureGameDayScreens,
  captureAccountScreens,
  captureMissingDocuments,
];

await requireFreePorts();
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const browser = await launchChromium();
const [stopBackend, stopExpo] = await Promise.all([startBackend(), startExpo()]);
try {
  await seedDemoCity();
  for (const captureScene of SCENES) await captureScene(browser);
} finally {
  await Promise.all([browser.close(), stopBackend(), stopExpo()]);
}
