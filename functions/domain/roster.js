import { ACTIVE_STATUSES } from "./gameStatus.js";
import { omitItems } from "./lists.js";
import { RuleError } from "./RuleError.js";
import { getTeamName } from "./teams.js";

/** Returns the joined players in join order, then the waitlist in order. */
export function getMemberIds(game) {
  return [...game.playerIds, ...game.waitlistIds];
}

export function countOpenSpots(game) {
  return Math.max(0, game.capacity - game.playerIds.length);
}

/** Returns the state that the game implies for a player, who is "left" when not in it. */
export function getParticipationState(game, userId) {
  if (getTeamName(game.teams, userId)) return "present";
  if (game.playerIds.includes(userId)) return "joined";
  if (game.waitlistIds.includes(userId)) return "waitlisted";
  return "left";
}

/** Returns the players on a locked team, without guests. */
export function getPresentIds(game) {
  return game.playerIds.filter((userId) => getTeamName(game.teams, userId));
}

/** Returns the game with `userIds` at the end of the roster and off the waitlist. */
export function addPlayers(game, userIds) {
  return {
    ...game,
    playerIds: [...game.playerIds, ...userIds],
    waitlistIds: omitItems(game.waitlistIds, userIds),
  };
}

export function removeMember(game, userId) {
  return {
    ...game,
    playerIds: omitItems(game.playerIds, [userId]),
    waitlistIds: omitItems(game.waitlistIds, [userId]),
    checkedInIds: omitItems(game.checkedInIds, [userId]),
  };
}

/** Returns the game without teams. Players locked in beyond capacity head the waitlist again. */
export function clearTeams(game) {
  return {
    ...game,
    teams: null,
    guests: [],
    teamsLockedAtMs: null,
    playerIds: game.playerIds.slice(0, game.capacity),
    waitlistIds: [...game.playerIds.slice(game.capacity), ...game.waitlistIds],
  };
}

export function assertOrganiser(game, userId) {
  if (game.organiserId !== userId) {
    throw new RuleError("not_organiser", `user ${userId} is not the organiser of game ${game.id}`);
  }
}

/** Returns who can become the organiser. Unlocking would waitlist a player beyond capacity. */
export function getTransferCandidateIds(game) {
  return omitItems(game.playerIds.slice(0, game.capacity), [game.organiserId]);
}

/** True when the player is joined or waitlisted and the stored status is unfinished. */
export function isOwnActiveGame(game, userId) {
  return ACTIVE_STATUSES.includes(game.status) && getMemberIds(game).includes(userId);
}
