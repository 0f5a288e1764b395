import { HOUR_MS } from "./durations.js";

const MIN_START_INTERVAL_MS = 2 * HOUR_MS;

/**
 * True when another game of the player starts less than 120 minutes from `game`.
 *
 * @param {{ gameId: string, startAtMs: number }[]} schedule
 */
export function hasScheduleConflict(schedule, game) {
  return schedule.some(
    ({ gameId, startAtMs }) =>
      gameId !== game.id && Math.abs(startAtMs - game.startAtMs) < MIN_START_INTERVAL_MS,
  );
}

/** Returns the start time that `game` occupies in the player's schedule, or null for none. */
export function getScheduledStartMs(game, userId) {
  return game.status !== "cancelled" && game.playerIds.includes(userId) ? game.startAtMs : null;
}
