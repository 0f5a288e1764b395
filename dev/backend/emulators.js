import { spawn } from "node:child_process";
import { once } from "node:events";
import { openSync, readFileSync } from "node:fs";
import { PROJECT_ID } from "../localProject.js";
import { requireCommand, waitUntilReady } from "./processes.js";

const LOG_PATH = "emulators.log";

/** Starts the Auth, Firestore and Functions emulators, and returns a function that stops them. */
export async function startEmulators(extraArguments) {
  requireCommand("firebase", "Install the Firebase CLI: npm install --global firebase-tools@14");
  requireCommand("java", "Install Java 17 or later, which runs the Firestore emulator.");

  const logFile = openSync(LOG_PATH, "w");
  const subprocess = spawn(
    "firebase",
    ["emulators:start", "--project", PROJECT_ID, ...extraArguments],
    {
      // Without this limit, each simultaneous request starts a process of its own.
      env: {
        ...process.env,
        FUNCTIONS_EMULATOR_PARALLEL: "4",
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
        NO_UPDATE_NOTIFIER: "1",
      },
      // Ctrl-C must reach the CLI once, from here: a second SIGINT makes it skip the data export.
      detached: true,
      stdio: ["ignore", logFile, logFile],
    },
  );
  const exit = once(subprocess, "exit");
  const interruptEmulators = () => subprocess.kill("SIGINT");
  process.once("exit", interruptEmulators);

  const isReady = () => readFileSync(LOG_PATH, "utf8").includes("All emulators ready");
  await waitUntilReady(subprocess, isReady, `The emulators did not start; see ${LOG_PATH}.`);

  return async function stopEmulators() {
    process.off("exit", interruptEmulators);
    interruptEmulators();
    await exit;
  };
}
