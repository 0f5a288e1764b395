import { spawn } from "node:child_process";
import { once } from "node:events";
import { getOrigin, PORTS } from "../localProject.js";
import { isPortOpen, waitUntilReady } from "./processes.js";

export const PREVIEW_URL = getOrigin("expo");

/** Starts Expo for the dev entry, and returns a function that stops it. */
export async function startExpo({ isLan = false, stdout = "ignore" } = {}) {
  const expoArguments = [
    "start",
    "dev",
    "--port",
    String(PORTS.expo),
    isLan ? "--lan" : "--localhost",
  ];
  const subprocess = spawn(process.execPath, ["node_modules/expo/bin/cli", ...expoArguments], {
    env: {
      ...process.env,
      NODE_ENV: "development",
      // Expo listens on "localhost", which must resolve to the address that the emulators use.
      NODE_OPTIONS: "--dns-result-order=ipv4first",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Without a phone, Expo need not download the native debugger.
      ...(!isLan && { EXPO_UNSTABLE_HEADLESS: "1" }),
    },
    stdio: ["ignore", stdout, "inherit"],
  });
  const exit = once(subprocess, "exit");
  process.once("exit", () => subprocess.kill());
  await waitUntilReady(subprocess, () => isPortOpen(PORTS.expo), "Expo did not start.");
  await buildPreviewBundle();

  return async function stopExpo() {
    subprocess.kill();
    await exit;
  };
}

/** Like `startExpo`, but uses the server of a running `npm run dev`. */
export async function ensureExpo() {
  return (await isPortOpen(PORTS.expo)) ? () => {} : startExpo();
}

async function buildPreviewBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, scriptPath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(scriptPath, PREVIEW_URL))).arrayBuffer();
}
