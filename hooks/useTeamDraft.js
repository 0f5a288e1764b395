import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { balanceTeams, reshuffleTeams } from "../functions/domain/balancing.js";
import { MINUTE_MS } from "../functions/domain/durations.js";
import { TEAM_SIZE_BY_FORMAT } from "../functions/domain/gameSettings.js";
import { getGuestRatings } from "../functions/domain/outcomes.js";
import { BASE_RATING } from "../functions/domain/rating.js";
import {
  getEligibleIds,
  getTeamName,
  GUEST_ID_PREFIX,
  swapTeamMembers,
} from "../functions/domain/teams.js";
import { cacheDocument, useCacheStore } from "../stores/cacheStore.js";
import { useIsServerReachable } from "../stores/sessionStore.js";
import {
  createDraftFromGame,
  EMPTY_DRAFT,
  getDraftPresentIds,
  getDraftTeams,
} from "../utils/teamDraft.js";
import { useAction } from "./useAction.js";
import { useCachedPlayers } from "./usePlayers.js";

/** Holds attendance and teams on the device until they are locked, so poor signal loses nothing. */
export function useTeamDraft(game) {
  const { device, haptics } = useAdapters();
  const { gameService } = useServices();
  const storedDraft = useCacheStore((state) => state.teamDrafts[game.id]) ?? EMPTY_DRAFT;
  const draft = game.teams ? createDraftFromGame(game) : storedDraft;
  const { guests, attendanceById, shownKeys } = draft;
  const presentIds = getDraftPresentIds(draft, game);
  const teams = getDraftTeams(draft, game);
  const { ratingById, isLoadingRatings } = useRatings(getEligibleIds(game), guests);

  function updateDraft(changes) {
    cacheDocument("teamDrafts", game.id, { ...draft, ...changes });
  }

  const lockAction = useAction(async () => {
    await gameService.lockTeams(game.id, { teams, guests });
    haptics.playSuccess();
  });
  const unlockAction = useAction(async () => {
    updateDraft(createDraftFromGame(game));
    await gameService.unlockTeams(game.id);
  });

  return {
    guests,
    presentIds,
    teams,
    ratingById,
    isLoadingRatings,
    lateIds: teams ? presentIds.filter((id) => !getTeamName(teams, id)) : [],
    lockAction,
    unlockAction,

    setAttendance(userIds, isPresent) {
      const changes = Object.fromEntries(userIds.map((userId) => [userId, isPresent]));
      updateDraft({ attendanceById: { ...attendanceById, ...changes }, teams: null });
    },
    addGuest({ name, level }) {
      const guest = { id: GUEST_ID_PREFIX + device.createUuid(), name, level };
      updateDraft({ guests: [...guests, guest] });
    },
    removeGuest(guestId) {
      updateDraft({ guests: guests.filter((guest) => guest.id !== guestId) });
    },
    balanceTeams() {
      const teamSize = TEAM_SIZE_BY_FORMAT[game.format];
      updateDraft({
        teams: balanceTeams({ presentIds, ratingById, teamSize, getRandomNumber: Math.random }),
        shownKeys: [],
      });
    },
    reshuffleTeams() {
      updateDraft(reshuffleTeams({ teams, ratingById, shownKeys }));
    },
    swapMembers(firstId, secondId) {
      haptics.playSelection();
      updateDraft({ teams: swapTeamMembers(teams, firstId, secondId) });
    },
    clearTeams() {
      updateDraft({ teams: null });
    },
  };
}

/** With no connection, a player whose profile is not cached counts as average. */
function useRatings(userIds, guests) {
  const players = useCachedPlayers(userIds, { maxAgeMs: MINUTE_MS });
  const isServerReachable = useIsServerReachable();
  const entries = userIds.map((userId, index) => [userId, players[index]?.rating ?? BASE_RATING]);
  return {
    ratingById: { ...Object.fromEntries(entries), ...getGuestRatings(guests) },
    isLoadingRatings: isServerReachable && players.includes(undefined),
  };
}
