import { execFile } from "node:child_process";

/** Runs a Node script and resolves to its `{ exitCode, stdout, stderr }`. */
export function runScript(scriptPath, ...scriptArguments) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [scriptPath, ...scriptArguments],
      { maxBuffer: Infinity },
      (error, stdout, stderr) => {
        resolve({ exitCode: error?.code ?? 0, stdout, stderr });
      },
    );
  });
}
