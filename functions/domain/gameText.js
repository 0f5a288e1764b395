import { getMinCapacity } from "./gameSettings.js";
import { formatCount } from "./textFormat.js";
import { formatStartDateTime } from "./timeText.js";

/** Returns the figures that describe a roster without identifying a player. */
export function getRosterCounts(game) {
  return {
    format: game.format,
    capacity: game.capacity,
    joinedCount: game.playerIds.length,
    waitlistCount: game.waitlistIds.length,
  };
}

/** Returns "3 spots left", "Full" or "Full · 2 waiting". */
export function formatSpots({ capacity, joinedCount, waitlistCount }) {
  if (joinedCount < capacity) return `${formatCount(capacity - joinedCount, "spot")} left`;
  return waitlistCount > 0 ? `Full · ${waitlistCount} waiting` : "Full";
}

/** Returns "Needs 2 more" until two teams have joined, and then the spots. */
export function formatAvailability(rosterCounts) {
  const missingCount = getMinCapacity(rosterCounts.format) - rosterCounts.joinedCount;
  return missingCount > 0 ? `Needs ${missingCount} more` : formatSpots(rosterCounts);
}

export function formatGameTitle(format, courtName) {
  return `${format} basketball at ${courtName}`;
}

export function formatShareMessage({ game, courtName, gameUrl, clock }) {
  return [
    `🏀 ${formatGameTitle(game.format, courtName)}`,
    `${formatStartDateTime(game, clock)} · ${formatSpots(getRosterCounts(game))}`,
    `Join on Rimside: ${gameUrl}`,
  ].join("\n");
}

/** Returns why nobody can join a game with `status`, or null while they can. */
export function getEndedMessage(status) {
  if (status === "cancelled") return "This game was cancelled.";
  return status === "finished" ? "This game has finished." : null;
}
