import { FieldValue } from "firebase-admin/firestore";
import { DAILY_CREATION_LIMIT } from "../domain/limits.js";
import { RuleError } from "../domain/RuleError.js";
import { collections, readDocuments } from "./database.js";

/**
 * Counts one event against every limit, or throws when any is exhausted.
 * It writes, so it must follow the transaction's other reads.
 *
 * @param {{ key: string, windows: { maxCount: number, windowMs: number }[] }[]} limits
 */
export async function consumeRateLimits(transaction, limits, currentTimeMs) {
  const refs = limits.map(({ key }) => collections.rateLimits.doc(key));
  const usages = await readDocuments(transaction, refs);

  limits.forEach(({ windows }, index) => {
    const eventTimesMs = usages[index]?.eventTimesMs ?? [];
    windows.forEach((window) => assertBelowLimit(eventTimesMs, window, currentTimeMs));

    const retentionMs = Math.max(...windows.map(({ windowMs }) => windowMs));
    const retainedTimesMs = eventTimesMs.filter((timeMs) => timeMs > currentTimeMs - retentionMs);
    transaction.set(refs[index], {
      eventTimesMs: [...retainedTimesMs, currentTimeMs],
      expiresAtMs: currentTimeMs + retentionMs,
    });
  });
}

/** Removes the event that `consumeRateLimits` counted at `eventTimeMs`. */
export async function refundRateLimits(limits, eventTimeMs) {
  const refund = { eventTimesMs: FieldValue.arrayRemove(eventTimeMs) };
  await Promise.all(limits.map(({ key }) => collections.rateLimits.doc(key).update(refund)));
}

export function consumeDailyLimit(transaction, collectionName, { callerId, currentTimeMs }) {
  const limit = { key: `${collectionName}_${callerId}`, windows: DAILY_CREATION_LIMIT };
  return consumeRateLimits(transaction, [limit], currentTimeMs);
}

function assertBelowLimit(eventTimesMs, { maxCount, windowMs }, currentTimeMs) {
  const recentTimesMs = eventTimesMs.filter((timeMs) => timeMs > currentTimeMs - windowMs);
  if (recentTimesMs.length >= maxCount) {
    throw new RuleError("rate_limited", `the limit is ${maxCount} calls per ${windowMs} ms`, {
      retryAfterMs: Math.min(...recentTimesMs) + windowMs - currentTimeMs,
    });
  }
}
