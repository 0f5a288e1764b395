import { collections, getBlockRef, readDocuments } from "../common/database.js";
import { getActivityRef, writeActivity } from "../players/activities.js";
import { decodeSchedule } from "./schedules.js";

/**
 * Reads what decides whether a player can enter a game's roster. The reads are by id, because a
 * query would lock an index range and make unrelated joins contend.
 */
export async function readCandidate(transaction, game, userId) {
  const joinActivity = { userId, type: "game_joined", refId: game.id };
  const [scheduleDocument, block, storedActivity] = await readDocuments(transaction, [
    collections.schedules.doc(userId),
    getBlockRef(game.organiserId, userId),
    getActivityRef(joinActivity),
  ]);
  return {
    userId,
    schedule: decodeSchedule(scheduleDocument),
    isBlocked: Boolean(block),
    pendingActivity: storedActivity ? null : joinActivity,
  };
}

/** Writes the candidate's join activity, unless an earlier join of the game did. */
export function writeJoinActivity(transaction, { pendingActivity }, currentTimeMs) {
  if (pendingActivity) writeActivity(transaction, pendingActivity, currentTimeMs);
}
