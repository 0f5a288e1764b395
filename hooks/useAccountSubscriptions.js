import { useServices } from "../contexts/DependenciesContext.js";
import { isOwnActiveGame } from "../functions/domain/roster.js";
import { cacheDocument, cacheQueryResults } from "../stores/cacheStore.js";
import { useUserId } from "../stores/sessionStore.js";
import { useCachedCourts } from "./useCourts.js";
import { useOwnGames } from "./useGames.js";
import { useCachedPlayers } from "./usePlayers.js";
import { useSubscription } from "./useSubscription.js";

/** Keeps the signed-in player's own data in the cache, whichever screen is open. */
export function useAccountSubscriptions() {
  const { gameService, notificationService, playerService, safetyService } = useServices();
  const key = useUserId();
  useSubscription({ subscribe: gameService.subscribeToPlayerGames, key, onData: cacheOwnGames });
  useSubscription({
    subscribe: notificationService.subscribeToUnread,
    key,
    onData: cacheUnreadNotifications,
  });
  useSubscription({
    subscribe: playerService.subscribeToPreferences,
    key,
    onData: cachePreferences,
  });
  useSubscription({ subscribe: safetyService.subscribeToBlocks, key, onData: cacheBlocks });

  // The player's games must open at a court with no signal, even if never opened before.
  const games = useOwnGames();
  useCachedCourts(
    games.map((game) => game.courtId),
    { maxAgeMs: Infinity },
  );
  useCachedPlayers(
    games.flatMap((game) => game.playerIds),
    { maxAgeMs: Infinity },
  );
}

function cacheOwnGames(games, userId) {
  cacheQueryResults("games", games, (game) => isOwnActiveGame(game, userId));
}

function cacheUnreadNotifications(notifications) {
  cacheQueryResults("unreadNotifications", notifications, () => true);
}

function cachePreferences(preferences, userId) {
  cacheDocument("preferences", userId, {
    isEmailEnabled: true,
    celebratedRank: "Rookie",
    ...preferences,
  });
}

function cacheBlocks(blocks) {
  cacheQueryResults("blocks", blocks, () => true);
}
