import { collections, getParticipationRef, readDocument } from "../common/database.js";
import { deriveStoredStatus, GAME_DAY_LEAD_MS } from "../domain/gameStatus.js";
import { getUniqueItems } from "../domain/lists.js";
import { getMemberIds, getParticipationState } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { getScheduledStartMs } from "../domain/schedule.js";
import { getTeamName } from "../domain/teams.js";
import { writeScheduleEntry } from "./schedules.js";

/** The `previousGame` of a game that is being created. */
export const EMPTY_GAME = { playerIds: [], waitlistIds: [], checkedInIds: [], teams: null };

export async function readGame(transaction, gameId) {
  const game = await readDocument(transaction, collections.games.doc(gameId));
  if (!game) throw new RuleError("game_not_found", `game ${gameId} does not exist`);
  return game;
}

/**
 * Writes `game`, and the participations and schedule entries that differ from `previousGame`.
 * Every change to a game goes through here, which keeps the three collections in agreement.
 */
export function writeGame(transaction, previousGame, game, currentTimeMs) {
  const hasNewStart = game.startAtMs !== previousGame.startAtMs;
  transaction.set(collections.games.doc(game.id), {
    ...game,
    status: deriveStoredStatus(game),
    reminderDueAtMs: hasNewStart ? game.startAtMs - GAME_DAY_LEAD_MS : game.reminderDueAtMs,
    revision: game.revision + 1,
    updatedAtMs: currentTimeMs,
  });

  for (const userId of getUniqueItems([...getMemberIds(previousGame), ...getMemberIds(game)])) {
    const changes = getParticipationChanges({ previousGame, game, userId, currentTimeMs });
    if (Object.keys(changes).length > 0) {
      transaction.set(getParticipationRef(game.id, userId), changes, { merge: true });
    }
    const startAtMs = getScheduledStartMs(game, userId);
    if (startAtMs !== getScheduledStartMs(previousGame, userId)) {
      writeScheduleEntry(transaction, { userId, gameId: game.id, startAtMs });
    }
  }
}

function getParticipationChanges({ previousGame, game, userId, currentTimeMs }) {
  const previousState = getParticipationState(previousGame, userId);
  const state = getParticipationState(game, userId);
  const isCheckedIn = game.checkedInIds.includes(userId);

  const changes = previousState === "left" ? buildParticipation(game, userId, currentTimeMs) : {};
  if (state !== previousState) {
    changes.state = state;
    changes.team = getTeamName(game.teams, userId);
  }
  if (previousState === "waitlisted" && game.playerIds.includes(userId)) {
    changes.promotedAtMs = currentTimeMs;
  }
  if (isCheckedIn !== previousGame.checkedInIds.includes(userId)) {
    changes.checkedInAtMs = isCheckedIn ? currentTimeMs : null;
  }
  const isCancellation = game.status === "cancelled" && previousGame.status !== "cancelled";
  if (isCancellation && game.playerIds.includes(userId)) {
    changes.endedAtMs = currentTimeMs;
  }
  return changes;
}

function buildParticipation(game, userId, currentTimeMs) {
  return {
    gameId: game.id,
    userId,
    ratingChange: null,
    respectedIds: [],
    joinedAtMs: currentTimeMs,
    promotedAtMs: null,
    checkedInAtMs: null,
    endedAtMs: null,
  };
}
