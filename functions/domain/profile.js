import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from "./limits.js";
import { getInitialRating } from "./rating.js";
import { RuleError } from "./RuleError.js";
import {
  cleanLine,
  countCodePoints,
  getSearchKey,
  getUniquenessKey,
  hasVisibleCharacters,
} from "./text.js";

export const SELF_LEVELS = [1, 2, 3, 4, 5];
export const DEFAULT_LEVEL = 3;
export const DELETED_PLAYER_NAME = "Former player";

export function parseDisplayName(input) {
  const displayName = cleanLine(input);
  const length = hasVisibleCharacters(displayName) ? countCodePoints(displayName) : 0;
  if (length < MIN_DISPLAY_NAME_LENGTH || length > MAX_DISPLAY_NAME_LENGTH) {
    throw new RuleError(
      "display_name_invalid",
      `displayName must have ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} visible code points, got ${length}`,
      { fieldName: "displayName" },
    );
  }
  return displayName;
}

export function isReservedName(displayName) {
  return getUniquenessKey(displayName) === getUniquenessKey(DELETED_PLAYER_NAME);
}

export function getNameFields(displayName) {
  return { displayName, searchName: getSearchKey(displayName) };
}

export function buildProfile({ userId, displayName, selfLevel, currentTimeMs }) {
  return {
    id: userId,
    authId: userId,
    ...getNameFields(displayName),
    photoId: null,
    photoUrl: null,
    selfLevel,
    rating: getInitialRating(selfLevel),
    rank: "Rookie",
    gamesPlayed: 0,
    noShowCount: 0,
    respectCount: 0,
    respectCountByTag: {},
    followerCount: 0,
    followingCount: 0,
    createdAtMs: currentTimeMs,
    demotedAtMs: null,
    suspendedAtMs: null,
    deletedAtMs: null,
  };
}

/** `selfLevel` sets the rating only while this is false. */
export function isRatingEstablished(player) {
  return player.gamesPlayed > 0 || player.noShowCount > 0;
}

/** True for a profile that exists and is neither deleted nor suspended. */
export function isActivePlayer(player) {
  return Boolean(player) && !player.deletedAtMs && !player.suspendedAtMs;
}

export function assertOtherPlayer(callerId, userId) {
  if (callerId === userId) {
    throw new RuleError("self_target", `the target must not be the caller, got ${userId}`);
  }
}
