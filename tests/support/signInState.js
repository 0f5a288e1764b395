import { createHmac } from "node:crypto";
import { collections } from "../../functions/common/database.js";
import { MINUTE_MS } from "../../functions/domain/durations.js";

/** Returns the id under which the server, with the local signing key, stores an address's state. */
export function getAddressKey(kind, address) {
  return createHmac("sha256", "demo-signing-key")
    .update(JSON.stringify([kind, address]))
    .digest("hex");
}

export function seedEarlierRequests(key, requestCount) {
  return collections.rateLimits
    .doc(key)
    .set({ eventTimesMs: Array(requestCount).fill(Date.now() - MINUTE_MS) });
}
