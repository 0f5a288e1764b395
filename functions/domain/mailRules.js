import { isMove } from "./gameEdits.js";
import { getEndTimeMs, isGameActive } from "./gameStatus.js";
import { getMemberIds } from "./roster.js";

const MAILED_TYPES = ["game_cancelled", "waitlist_promoted", "game_reminder", "game_invitation"];

/** True for a notification that a player needs even with the app closed. */
export function isMailed({ type, changedFields }) {
  return type === "game_changed" ? isMove(changedFields) : MAILED_TYPES.includes(type);
}

/** True while a mailed notification is still accurate and early enough to act on. */
export function isMailUseful({ type, userId, startAtMs, courtId }, game, currentTimeMs) {
  if (type === "game_cancelled") return currentTimeMs < getEndTimeMs(game);

  // A move sends its own mail, which supersedes those that name the old time or court.
  const isSuperseded = game.startAtMs !== startAtMs || game.courtId !== courtId;
  if (isSuperseded || !isGameActive(game, currentTimeMs)) return false;

  const isMember = getMemberIds(game).includes(userId);
  if (type === "game_invitation") return currentTimeMs < startAtMs;
  if (type === "game_reminder") return isMember && currentTimeMs < startAtMs;
  return isMember;
}
