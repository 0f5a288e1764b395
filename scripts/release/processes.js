import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Returns a new directory that is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "rimside-"));
  process.once("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the program's standard output. Throws when it exits with an error. */
export function runProgram(programName, programArguments, workingDirectory) {
  return execFileSync(programName, programArguments, {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    maxBuffer: Infinity,
    stdio: "pipe",
  });
}
