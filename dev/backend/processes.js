import { once } from "node:events";
import { connect } from "node:net";
import which from "which";
import { LOOPBACK_HOST, PORTS } from "../localProject.js";
import { waitUntil } from "./waitUntil.js";

const START_TIMEOUT_MS = 10 * 60_000;

/** Exits with a one-line message when `commandName` is not on the PATH. */
export function requireCommand(commandName, installInstructions) {
  if (which.sync(commandName, { nothrow: true })) return;
  console.error(`${commandName} is not on the PATH. ${installInstructions}`);
  process.exit(1);
}

export async function isPortOpen(port) {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Exits with a one-line message when a port of the local project is in use. */
export async function requireFreePorts() {
  for (const [serviceName, port] of Object.entries(PORTS)) {
    if (await isPortOpen(port)) {
      console.error(
        `Port ${port} (${serviceName}) is in use. Stop the program that listens on it.`,
      );
      process.exit(1);
    }
  }
}

/** Waits until `isReady()`. Throws `failureMessage` if `subprocess` exits first. */
export function waitUntilReady(subprocess, isReady, failureMessage) {
  function checkSubprocess() {
    if (subprocess.exitCode !== null || subprocess.signalCode !== null) {
      throw new Error(failureMessage);
    }
    return isReady();
  }
  return waitUntil(checkSubprocess, `${subprocess.spawnfile} to start`, START_TIMEOUT_MS);
}

/** Serves an Express app and returns a function that stops it. */
export async function startHttpServer(app, port, host) {
  const server = app.listen(port, host);
  await once(server, "listening");
  return () => server.close();
}
