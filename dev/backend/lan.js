import { rmSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import firebaseJson from "../../firebase.json" with { type: "json" };
import { getLocalConfiguration } from "../localProject.js";

// The Firebase CLI resolves paths from its config file, so this one must be in the root too.
const CONFIG_PATH = "firebase.lan.json";
const SETTINGS_OVERRIDE_PATH = "functions/.env.local";
const ANY_HOST = "0.0.0.0";

/** Writes the settings, removed on exit, with which a phone on the LAN reaches the backend. */
export function configureLan() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address");

  const config = structuredClone(firebaseJson);
  for (const name of ["auth", "firestore", "functions"]) config.emulators[name].host = ANY_HOST;
  writeTemporaryFile(CONFIG_PATH, JSON.stringify(config));
  writeTemporaryFile(
    SETTINGS_OVERRIDE_PATH,
    `WEB_ORIGIN=${getLocalConfiguration(lanInterface.address).webOrigin}\n`,
  );
  return {
    address: lanInterface.address,
    host: ANY_HOST,
    emulatorArguments: ["--config", CONFIG_PATH],
  };
}

function writeTemporaryFile(path, text) {
  writeFileSync(path, text, { flag: "wx" });
  process.once("exit", () => rmSync(path));
}
