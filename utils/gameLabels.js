import { getGameStatus, isGameActive, isGameDayOpen } from "../functions/domain/gameStatus.js";
import { formatAvailability, getRosterCounts } from "../functions/domain/gameText.js";
import { formatDuration, formatTimeZoneLabel } from "../functions/domain/timeText.js";
import { formatSignedNumber, joinDetails } from "./labels.js";

const TAG_BY_STATUS = {
  open: { label: "Open", color: "success" },
  full: { label: "Full", color: "warning" },
  teams_set: { label: "Teams set", color: "accent" },
  finished: { label: "Finished", color: "secondary" },
  cancelled: { label: "Cancelled", color: "dangerText" },
};

export function getStatusTag(game, currentTimeMs) {
  return TAG_BY_STATUS[getGameStatus(game, currentTimeMs)];
}

/** Returns the tag for a player's position in a game, or null when they are not in it. */
export function getMembershipTag(game, userId) {
  if (game.playerIds.includes(userId)) return { label: "You're in", color: "success" };
  const waitlistIndex = game.waitlistIds.indexOf(userId);
  return waitlistIndex === -1
    ? null
    : { label: `Waitlist #${waitlistIndex + 1}`, color: "warning" };
}

/** Returns the tag for how an ended game went for a participant, such as "Won +8". */
export function getOutcomeTag(game, { state, team, ratingChange }) {
  const appendChange = (label) =>
    ratingChange ? `${label} ${formatSignedNumber(ratingChange)}` : label;
  if (game.status === "cancelled") return TAG_BY_STATUS.cancelled;
  if (state === "no_show") return { label: appendChange("No-show"), color: "dangerText" };
  if (!game.winner) return { label: "No result", color: "secondary" };
  if (!team) return { label: "Didn't play", color: "secondary" };
  if (team === "C") return { label: "Played", color: "link" };
  if (game.winner === "draw") return { label: appendChange("Draw"), color: "link" };
  return team === game.winner
    ? { label: appendChange("Won"), color: "success" }
    : { label: appendChange("Lost"), color: "dangerText" };
}

export function formatWinner(winner) {
  return winner === "draw" ? "Draw" : `Team ${winner} won`;
}

/** Returns "Starts in 48 min" or "Playing now" on game day, and null at other times. */
export function formatCountdown(game, currentTimeMs) {
  if (!isGameDayOpen(game, currentTimeMs)) return null;
  const remainingMs = game.startAtMs - currentTimeMs;
  return remainingMs > 0 ? `Starts in ${formatDuration(remainingMs)}` : "Playing now";
}

/** Returns whether a game is on, such as "Needs 2 more" or "Cancelled", and notes on its start. */
export function formatGameState(game, clock) {
  const state = isGameActive(game, clock.currentTimeMs)
    ? formatAvailability(getRosterCounts(game))
    : getStatusTag(game, clock.currentTimeMs).label;
  const startNotes = joinDetails(
    formatCountdown(game, clock.currentTimeMs),
    formatTimeZoneLabel(game, clock),
  );
  return startNotes ? `${state}\n${startNotes}` : state;
}
