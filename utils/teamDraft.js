import { TEAM_SIZE_BY_FORMAT } from "../functions/domain/gameSettings.js";
import { omitItems } from "../functions/domain/lists.js";
import { getPresentIds } from "../functions/domain/roster.js";
import { getEligibleIds, getTeamMemberIds } from "../functions/domain/teams.js";

/** `attendanceById` holds only the organiser's overrides. Other players default to their check-in. */
export const EMPTY_DRAFT = { attendanceById: {}, guests: [], teams: null, shownKeys: [] };

/** Returns the ids of the present players in join order, then the guests. */
export function getDraftPresentIds(draft, game) {
  const isPresent = (userId) => draft.attendanceById[userId] ?? game.checkedInIds.includes(userId);
  return [...getEligibleIds(game).filter(isPresent), ...draft.guests.map((guest) => guest.id)];
}

/** Returns the draft's teams, or null when a departure or a new format has invalidated them. */
export function getDraftTeams(draft, game) {
  if (!draft.teams || draft.teams.A.length > TEAM_SIZE_BY_FORMAT[game.format]) return null;
  const absentIds = omitItems(getTeamMemberIds(draft.teams), getDraftPresentIds(draft, game));
  return absentIds.length === 0 ? draft.teams : null;
}

/** Returns a draft that continues from the game's locked teams. */
export function createDraftFromGame(game) {
  const attendanceById = Object.fromEntries(getPresentIds(game).map((userId) => [userId, true]));
  return { ...EMPTY_DRAFT, attendanceById, guests: game.guests, teams: game.teams };
}
