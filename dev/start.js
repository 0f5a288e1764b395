import "./backend/environment.js";
import { mkdirSync, rmSync } from "node:fs";
import { parseArgs } from "node:util";
import { MINUTE_MS } from "../functions/domain/durations.js";
import { PREVIEW_URL, startExpo } from "./backend/expoServer.js";
import { configureLan } from "./backend/lan.js";
import { requireFreePorts } from "./backend/processes.js";
import { runScheduledFunction, startBackend } from "./backend/startBackend.js";
import { seedDemoCity } from "./demo/seedDemoCity.js";
import { getFunctionUrl, getOrigin } from "./localProject.js";

const DATA_DIRECTORY = "dev/.data";
const SCHEDULED_FUNCTIONS = ["sendGameReminders", "finishOverdueGames", "retryNotificationMail"];
const COMMON_CALLABLES = [
  "exchangeGoogleCode",
  "requestCode",
  "verifyCode",
  "saveProfile",
  "joinGame",
  "createGame",
  "leaveGame",
  "createCourt",
];

const { values: options } = parseArgs({
  options: { lan: { type: "boolean" }, reset: { type: "boolean" } },
});
const stopFunctions = [];
let isStopping = false;

async function stopServices() {
  if (isStopping) return;
  isStopping = true;
  console.log("\nSaving data and stopping…");
  await Promise.all(stopFunctions.map((stopService) => stopService()));
  process.exit(0);
}

function startScheduler() {
  const timer = setInterval(
    () => Promise.allSettled(SCHEDULED_FUNCTIONS.map(runScheduledFunction)),
    MINUTE_MS,
  );
  return () => clearInterval(timer);
}

/** An empty call is refused, but starts the function's process, which takes a few seconds. */
function warmCallable(functionName) {
  const headers = { "Content-Type": "application/json" };
  return fetch(getFunctionUrl(functionName), { method: "POST", headers, body: '{"data":{}}' });
}

await requireFreePorts();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopServices);
if (options.reset) rmSync(DATA_DIRECTORY, { recursive: true, force: true });
mkdirSync(DATA_DIRECTORY, { recursive: true });
const lan = options.lan ? configureLan() : null;

console.log("Starting the emulators and Expo…");
const startingServices = [
  startBackend({
    host: lan?.host,
    emulatorArguments: [
      "--import",
      DATA_DIRECTORY,
      "--export-on-exit",
      ...(lan?.emulatorArguments ?? []),
    ],
    onMail: ({ recipients, subject }) => console.log(`Mail to ${recipients}: ${subject}`),
  }),
  startExpo({ isLan: options.lan, stdout: "inherit" }),
];
stopFunctions.push(...(await Promise.all(startingServices)), startScheduler());
await seedDemoCity();
await Promise.allSettled(COMMON_CALLABLES.map(warmCallable));

console.log(`
Rimside is running at ${PREVIEW_URL}

  Demo player   Continue with Google or Apple, then choose Ana.
  New player    Continue with e-mail and any address. The code is printed here.
  Phone         ${lan ? `Open ${getOrigin("expo", lan.address)} in the development build.` : "Restart with: npm run dev -- --lan"}

Ctrl-C stops everything and keeps the data. For new demo data: npm run dev -- --reset
`);
