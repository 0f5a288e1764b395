import { addPlayers, countOpenSpots } from "../domain/roster.js";
import { hasScheduleConflict } from "../domain/schedule.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { readCandidate, writeJoinActivity } from "./candidates.js";

/**
 * Returns `game` with each open spot given to the first eligible waitlisted player, and writes
 * those players' activities and notifications. It must follow the transaction's other reads.
 */
export async function promoteWaitlist(transaction, game, context) {
  const candidates = [];
  for (const userId of game.waitlistIds) {
    if (candidates.length === countOpenSpots(game)) break;
    const candidate = await readCandidate(transaction, game, userId);
    if (!candidate.isBlocked && !hasScheduleConflict(candidate.schedule, game)) {
      candidates.push(candidate);
    }
  }

  const userIds = candidates.map((candidate) => candidate.userId);
  for (const candidate of candidates) {
    writeJoinActivity(transaction, candidate, context.currentTimeMs);
  }
  notifyPlayers(transaction, { type: "waitlist_promoted", game, userIds }, context);
  return addPlayers(game, userIds);
}
