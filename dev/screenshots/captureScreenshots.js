// Captures every screen and state into screenshots/, on a backend of its own with new demo data.
import "../backend/environment.js";
import { rmSync } from "node:fs";
import { startExpo } from "../backend/expoServer.js";
import { requireFreePorts } from "../backend/processes.js";
import { startBackend } from "../backend/startBackend.js";
import { launchChromium } from "../chromium.js";
import { seedDemoCity } from "../demo/seedDemoCity.js";
import { captureAccountScreens, captureSignInScreens } from "./accountScenarios.js";
import { OUTPUT_DIRECTORY } from "./captureSession.js";
import {
  captureCachedScreens,
  captureDetailStates,
  captureSignInStates,
  captureTabStates,
} from "./connectionScenarios.js";
import { captureMissingDocuments, captureStartupFailures } from "./failureScenarios.js";
import { captureGameDayScreens, captureGameScreens } from "./gameScenarios.js";
import { captureDenseMap, captureMapScreens } from "./mapScenarios.js";
import { captureWebPages } from "./webScenarios.js";

// In this order, because the later ones change the demo data.
const SCENARIOS = [
  captureWebPages,
  captureSignInScreens,
  captureMapScreens,
  captureDenseMap,
  captureGameScreens,
  captureSignInStates,
  captureTabStates,
  captureDetailStates,
  captureCachedScreens,
  captureStartupFailures,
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
  for (const runScenario of SCENARIOS) await runScenario(browser);
} finally {
  await Promise.all([browser.close(), stopBackend(), stopExpo()]);
}
