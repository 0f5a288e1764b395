import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, description, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
}
