import { isGameToday } from "../functions/domain/gameStatus.js";
import { getDayOffset, getLocalDate } from "../functions/domain/localTime.js";
import { countOpenSpots } from "../functions/domain/roster.js";

export const NO_FILTERS = { day: null, format: null, hasOpenSpots: false };

const SATURDAY = 6;
const SUNDAY = 0;

const PREDICATE_BY_DAY = {
  Today: isGameToday,
  Tomorrow: ({ startAtMs, timeZone }, currentTimeMs) =>
    getDayOffset(startAtMs, currentTimeMs, timeZone) === 1,
  Weekend: ({ startAtMs, timeZone }) =>
    [SATURDAY, SUNDAY].includes(getLocalDate(startAtMs, timeZone).getUTCDay()),
};

export const DAY_FILTERS = Object.keys(PREDICATE_BY_DAY);

export function filterGames(games, { day, format, hasOpenSpots }, currentTimeMs) {
  return games.filter(
    (game) =>
      (!day || PREDICATE_BY_DAY[day](game, currentTimeMs)) &&
      (!format || game.format === format) &&
      (!hasOpenSpots || countOpenSpots(game) > 0),
  );
}
