import { getFunctionUrl, LOOPBACK_HOST, PORTS } from "../localProject.js";
import { startEmulators } from "./emulators.js";
import { startIdentityProvider } from "./identityProvider.js";
import { startMailServer } from "./mailServer.js";
import { isPortOpen } from "./processes.js";

/** Starts the emulators, the SMTP server and the identity provider. Returns a function that stops them. */
export async function startBackend({ host = LOOPBACK_HOST, emulatorArguments = [], onMail } = {}) {
  const stopFunctions = [
    await startEmulators(emulatorArguments),
    await startMailServer(onMail),
    await startIdentityProvider(host),
  ];
  return () => Promise.all(stopFunctions.map((stopServer) => stopServer()));
}

async function isBackendRunning() {
  return (await isPortOpen(PORTS.mailInbox)) && isPortOpen(PORTS.functions);
}

/** Like `startBackend`, but uses the backend of a running `npm run dev`, which holds the ports. */
export async function ensureBackend() {
  return (await isBackendRunning()) ? () => {} : startBackend();
}

/** The emulator never fires a schedule, but runs the function on this request. */
export function runScheduledFunction(functionName) {
  return fetch(getFunctionUrl(`${functionName}-0`), { method: "POST" });
}
