import { chromium } from "playwright-core";
import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Launches the machine's Chromium, which can reach only this machine. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("chromium is not on the PATH. Install it, or set CHROMIUM_PATH.");
  }
  return chromium.launch({
    executablePath,
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
  });
}
