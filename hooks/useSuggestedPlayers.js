import { getUniqueItems, omitItems } from "../functions/domain/lists.js";
import { isActivePlayer } from "../functions/domain/profile.js";
import { getPresentIds } from "../functions/domain/roster.js";
import { useUserId } from "../stores/sessionStore.js";
import { useBlockedIds } from "./useBlocks.js";
import { useCachedGames, useGameHistory, useOwnGames } from "./useGames.js";
import { useCachedPlayers } from "./usePlayers.js";

const SUGGESTION_GAME_COUNT = 3;
const MAX_SUGGESTION_COUNT = 8;

/** Returns players from the player's recent and upcoming games. */
export function useSuggestedPlayers() {
  const recentHistory = useGameHistory().data?.slice(0, SUGGESTION_GAME_COUNT) ?? [];
  const playedGames = useCachedGames(recentHistory.map((participation) => participation.gameId));
  const userIds = getUniqueItems([
    ...playedGames.filter(Boolean).flatMap(getPresentIds),
    ...useOwnGames().flatMap((game) => game.playerIds),
  ]);
  const suggestedIds = omitItems(userIds, [useUserId(), ...useBlockedIds()]);
  return useCachedPlayers(suggestedIds.slice(0, MAX_SUGGESTION_COUNT)).filter(isActivePlayer);
}
