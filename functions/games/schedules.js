import { FieldValue } from "firebase-admin/firestore";
import { collections, readDocuments } from "../common/database.js";
import { DAY_MS } from "../domain/durations.js";
import { RuleError } from "../domain/RuleError.js";
import { hasScheduleConflict } from "../domain/schedule.js";

// Longer than a game's duration plus the conflict interval, so a removed entry blocks nothing.
const ENTRY_RETENTION_MS = DAY_MS;

/** Converts a schedule document, which may not exist, to `{ gameId, startAtMs }` entries. */
export function decodeSchedule(scheduleDocument) {
  return Object.entries(scheduleDocument?.startTimes ?? {}).map(([gameId, startAt]) => ({
    gameId,
    startAtMs: startAt.toMillis(),
  }));
}

export async function readSchedules(transaction, userIds) {
  const refs = userIds.map((userId) => collections.schedules.doc(userId));
  return (await readDocuments(transaction, refs)).map(decodeSchedule);
}

export function assertNoConflict(schedule, game) {
  if (hasScheduleConflict(schedule, game)) {
    throw new RuleError(
      "schedule_conflict",
      `the caller has another game within 120 minutes of ${new Date(game.startAtMs).toISOString()}`,
      { fieldName: "startAt" },
    );
  }
}

/** Sets the game's entry in a player's schedule, or removes it when `startAtMs` is null. */
export function writeScheduleEntry(transaction, { userId, gameId, startAtMs }) {
  const startAt = startAtMs === null ? FieldValue.delete() : new Date(startAtMs);
  const fields = { startTimes: { [gameId]: startAt } };
  transaction.set(collections.schedules.doc(userId), fields, { merge: true });
}

export function pruneSchedule(transaction, schedule, { callerId, currentTimeMs }) {
  for (const { gameId, startAtMs } of schedule) {
    if (startAtMs < currentTimeMs - ENTRY_RETENTION_MS) {
      writeScheduleEntry(transaction, { userId: callerId, gameId, startAtMs: null });
    }
  }
}
