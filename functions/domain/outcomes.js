import { HOUR_MS } from "./durations.js";
import { getInitialRating, getRatingChanges, NO_SHOW_PENALTY } from "./rating.js";
import { getTeamName, isGuestId } from "./teams.js";

const MIN_NOTICE_MS = 2 * HOUR_MS;

/** False when A or B has only guests, so that nobody gains rating from invented opponents. */
export function isGameCounted({ teams }) {
  return teams !== null && !teams.A.every(isGuestId) && !teams.B.every(isGuestId);
}

/** True when a result recorded now makes the participant a no-show. */
export function isNoShow(game, participation, currentTimeMs) {
  const isShortNotice = (timeMs) => timeMs !== null && game.startAtMs - timeMs < MIN_NOTICE_MS;
  return (
    participation.state === "joined" &&
    currentTimeMs >= game.startAtMs &&
    participation.joinedAtMs <= game.teamsLockedAtMs &&
    !isShortNotice(participation.promotedAtMs) &&
    !isShortNotice(game.movedAtMs)
  );
}

/**
 * Returns what a finished game changes for each participation, in the same order.
 *
 * @param {object} parameters
 * @param {object} parameters.game With `finishedAtMs`, and `winner` unless no result was recorded.
 * @param {object[]} parameters.participations Those of `game.playerIds`.
 * @param {Record<string, number>} parameters.ratingById The ratings of `game.playerIds`.
 */
export function getOutcomes({ game, participations, ratingById }) {
  const isCounted = isGameCounted(game);
  const changeByTeam = isCounted && game.winner ? getChangeByTeam(game, ratingById) : {};

  return participations.map((participation) => {
    const teamName = getTeamName(game.teams, participation.userId);
    if (teamName) {
      return { state: "present", ratingChange: changeByTeam[teamName] ?? 0, hasPlayed: isCounted };
    }
    if (game.winner && isNoShow(game, participation, game.finishedAtMs)) {
      return { state: "no_show", ratingChange: isCounted ? -NO_SHOW_PENALTY : 0, hasPlayed: false };
    }
    return { state: "joined", ratingChange: 0, hasPlayed: false };
  });
}

export function getGuestRatings(guests) {
  return Object.fromEntries(guests.map((guest) => [guest.id, getInitialRating(guest.level)]));
}

function getChangeByTeam({ teams, guests, winner }, playerRatingById) {
  const ratingById = { ...playerRatingById, ...getGuestRatings(guests) };
  const getRatings = (ids) => ids.map((id) => ratingById[id]);
  return getRatingChanges({ ratingsA: getRatings(teams.A), ratingsB: getRatings(teams.B), winner });
}
