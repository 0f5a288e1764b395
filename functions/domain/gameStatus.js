import { HOUR_MS } from "./durations.js";
import { getDayOffset } from "./localTime.js";
import { RuleError } from "./RuleError.js";

export const ACTIVE_STATUSES = ["open", "full", "teams_set"];
export const GAME_DURATION_MS = 3 * HOUR_MS;

/** Check-in, team forming and the reminder all begin this long before the start. */
export const GAME_DAY_LEAD_MS = HOUR_MS;

/** Returns when the game finished, or when it will finish if no result is recorded. */
export function getEndTimeMs(game) {
  return game.finishedAtMs ?? game.startAtMs + GAME_DURATION_MS;
}

/** True when the game has ended but the scheduled function has not stored that yet. */
export function isGameOverdue(game, currentTimeMs) {
  return ACTIVE_STATUSES.includes(game.status) && currentTimeMs >= getEndTimeMs(game);
}

export function getGameStatus(game, currentTimeMs) {
  return isGameOverdue(game, currentTimeMs) ? "finished" : game.status;
}

/** Returns the status to store for the game's roster and teams. */
export function deriveStoredStatus(game) {
  if (!ACTIVE_STATUSES.includes(game.status)) return game.status;
  if (game.teams) return "teams_set";
  return game.playerIds.length >= game.capacity ? "full" : "open";
}

export function isGameActive(game, currentTimeMs) {
  return ACTIVE_STATUSES.includes(getGameStatus(game, currentTimeMs));
}

export function isGameDayOpen(game, currentTimeMs) {
  return isGameActive(game, currentTimeMs) && currentTimeMs >= game.startAtMs - GAME_DAY_LEAD_MS;
}

export function assertGameActive(game, currentTimeMs) {
  const status = getGameStatus(game, currentTimeMs);
  if (status === "cancelled") throw new RuleError("game_cancelled", `game ${game.id} is cancelled`);
  if (status === "finished") throw new RuleError("game_finished", `game ${game.id} is finished`);
}

export function assertGameDayOpen(game, currentTimeMs) {
  assertGameActive(game, currentTimeMs);
  if (!isGameDayOpen(game, currentTimeMs)) {
    throw new RuleError("game_day_not_open", `game ${game.id} starts in more than 60 minutes`);
  }
}

export function isGameToday(game, currentTimeMs) {
  // A game that began before midnight and is still running counts as today's.
  return getDayOffset(game.startAtMs, currentTimeMs, game.timeZone) <= 0;
}
