import { HOUR_MS } from "./durations.js";
import { getEndTimeMs, getGameStatus } from "./gameStatus.js";
import { MAX_RESPECTS_PER_GAME } from "./limits.js";
import { getUniqueItems, omitItems } from "./lists.js";
import { getPresentIds } from "./roster.js";
import { RuleError } from "./RuleError.js";

export const RESPECT_TAGS = ["Teamwork", "Defense", "Scoring", "Fair play"];
export const RESPECT_WINDOW_MS = 48 * HOUR_MS;

export function getRespectDeadlineMs(game) {
  return getEndTimeMs(game) + RESPECT_WINDOW_MS;
}

export function isRespectWindowOpen(game, currentTimeMs) {
  return (
    getGameStatus(game, currentTimeMs) === "finished" && currentTimeMs <= getRespectDeadlineMs(game)
  );
}

/** Returns the other present players, or nobody when `userId` was not present. */
export function getRespectRecipientIds(game, userId) {
  const presentIds = getPresentIds(game);
  return presentIds.includes(userId) ? omitItems(presentIds, [userId]) : [];
}

/** Returns how many more respects the participant can give now. */
export function countRemainingRespects(game, participation, currentTimeMs) {
  if (!isRespectWindowOpen(game, currentTimeMs)) return 0;
  const recipientCount = getRespectRecipientIds(game, participation.userId).length;
  return Math.min(MAX_RESPECTS_PER_GAME, recipientCount) - participation.respectedIds.length;
}

/**
 * @param {object} parameters
 * @param {string[]} parameters.toUserIds The recipients in this submission.
 * @param {string[]} parameters.respectedIds The recipients in earlier submissions for the game.
 */
export function validateRespects({ game, fromUserId, toUserIds, respectedIds, currentTimeMs }) {
  if (!getPresentIds(game).includes(fromUserId)) {
    throw new RuleError("not_present", `user ${fromUserId} was not present in game ${game.id}`);
  }
  if (getGameStatus(game, currentTimeMs) !== "finished") {
    throw new RuleError("respect_window_not_open", `game ${game.id} is not finished`);
  }
  if (!isRespectWindowOpen(game, currentTimeMs)) {
    throw new RuleError("respect_window_closed", `game ${game.id} ended more than 48 hours ago`);
  }
  const invalidIds = omitItems(toUserIds, getRespectRecipientIds(game, fromUserId));
  if (invalidIds.length > 0 || getUniqueItems(toUserIds).length < toUserIds.length) {
    throw new RuleError(
      "respect_recipient_invalid",
      `respects must name distinct present players other than the caller, got ${toUserIds.join(", ")}`,
    );
  }
  const totalCount = getUniqueItems([...respectedIds, ...toUserIds]).length;
  if (totalCount > MAX_RESPECTS_PER_GAME) {
    throw new RuleError(
      "respect_limit",
      `respects must total at most ${MAX_RESPECTS_PER_GAME} per game, got ${totalCount}`,
    );
  }
}
