import { useMemo } from "react";
import { useClock } from "../contexts/ClockContext.js";
import { useServices } from "../contexts/DependenciesContext.js";
import { ACTIVE_STATUSES, isGameActive } from "../functions/domain/gameStatus.js";
import { sortByNumber } from "../functions/domain/lists.js";
import { getMemberIds, isOwnActiveGame } from "../functions/domain/roster.js";
import { useUserId } from "../stores/sessionStore.js";
import { HISTORY_LIST_ID } from "../utils/pages.js";
import { isInRegion } from "../utils/regions.js";
import { useBlockedIds } from "./useBlocks.js";
import { useCachedDocuments } from "./useCachedDocuments.js";
import {
  useCachedMatches,
  useLiveDocument,
  useLiveQuery,
  useQueryListener,
} from "./useLiveData.js";
import { usePagedList } from "./usePagedList.js";

export function useLiveGame(gameId) {
  return useLiveDocument("games", useServices().gameService.subscribeToGame, gameId);
}

export function useCachedGames(ids) {
  const fetchDocument = useServices().gameService.fetchGame;
  return useCachedDocuments({ tableName: "games", fetchDocument, ids });
}

export function useOwnParticipation(gameId) {
  const { subscribeToParticipation } = useServices().gameService;
  return useLiveDocument("participations", subscribeToParticipation, `${gameId}_${useUserId()}`);
}

/** Returns the unfinished games that the player has joined or is waitlisted for. */
export function useOwnGames() {
  const userId = useUserId();
  return useListedGames(useCachedMatches("games", (game) => isOwnActiveGame(game, userId)));
}

export function useCourtGames(courtId) {
  const resource = useLiveQuery({
    tableName: "games",
    subscribe: useServices().gameService.subscribeToCourtGames,
    key: courtId,
    matchesKey: isActiveAtCourt,
  });
  return { ...resource, data: useListedGames(resource.data) };
}

/** Returns the cached games in `region`, while listening to those in `listenerRegion`. */
export function useRegionGames(region, listenerRegion) {
  const listener = useQueryListener({
    tableName: "games",
    subscribe: useServices().gameService.subscribeToRegionGames,
    key: listenerRegion,
    matchesKey: isActiveInRegion,
  });
  const games = useCachedMatches("games", (game) => region && isActiveInRegion(game, region));
  return { ...listener, data: useListedGames(games) };
}

/** Returns the paged list of the player's participations in ended games, newest first. */
export function useGameHistory() {
  const { gameService } = useServices();
  const userId = useUserId();
  const pageSource = useMemo(() => gameService.getHistoryPages(userId), [gameService, userId]);
  return usePagedList(HISTORY_LIST_ID, pageSource);
}

function isActiveAtCourt(game, courtId) {
  return ACTIVE_STATUSES.includes(game.status) && game.courtId === courtId;
}

function isActiveInRegion(game, region) {
  return ACTIVE_STATUSES.includes(game.status) && isInRegion(game, region);
}

/** Returns a predicate that rejects a blocked organiser's game, unless the player is in it. */
export function useGameVisibility() {
  const userId = useUserId();
  const blockedIds = useBlockedIds();
  return (game) => !blockedIds.includes(game.organiserId) || getMemberIds(game).includes(userId);
}

/** Returns the visible games that have not ended, in order of start time. */
function useListedGames(games) {
  const { currentTimeMs } = useClock();
  const isVisible = useGameVisibility();
  if (!games) return undefined;
  const listedGames = games.filter((game) => isGameActive(game, currentTimeMs) && isVisible(game));
  return sortByNumber(listedGames, (game) => game.startAtMs);
}
