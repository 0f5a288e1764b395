import { execa } from "execa";
import { getOrigin, PORTS } from "../localProject.js";
import { isPortOpen, waitUntilReady } from "./processes.js";

export const PREVIEW_URL = getOrigin("expo");

/** Starts Expo for the dev entry, and returns a function that stops it. */
export async function startExpo({ isLan = false, stdout = "ignore" } = {}) {
  const subprocess = execa(
    "expo",
    ["start", "dev", "--port", String(PORTS.expo), isLan ? "--lan" : "--localhost"],
    {
      // Expo listens on "localhost", which must resolve to the address that the emulators use.
      env: {
        NODE_OPTIONS: "--dns-result-order=ipv4first",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      preferLocal: true,
      reject: false,
      stdin: "ignore",
      stdout,
      stderr: "inherit",
    },
  );
  await waitUntilReady(subprocess, () => isPortOpen(PORTS.expo), "Expo did not start.");
  await buildPreviewBundle();

  return async function stopExpo() {
    subprocess.kill();
    await subprocess;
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
