import { useServices } from "../contexts/DependenciesContext.js";
import { useCacheStore } from "../stores/cacheStore.js";
import { useUserId } from "../stores/sessionStore.js";
import { useCachedDocuments } from "./useCachedDocuments.js";
import { useLiveDocument } from "./useLiveData.js";

export function useOwnProfile() {
  const userId = useUserId();
  return useCacheStore((state) => state.users[userId]);
}

export function useLivePlayer(userId) {
  return useLiveDocument("users", useServices().playerService.subscribeToPlayer, userId);
}

export function useCachedPlayers(ids, { maxAgeMs } = {}) {
  const fetchDocument = useServices().playerService.fetchPlayer;
  return useCachedDocuments({ tableName: "users", fetchDocument, ids, maxAgeMs });
}

/** Returns a player's profile, or a placeholder without a rank until it is loaded. */
export function useCachedPlayer(userId) {
  const [player] = useCachedPlayers([userId]);
  return player ?? createPlaceholderPlayer(userId);
}

export function createPlaceholderPlayer(userId) {
  return { id: userId, displayName: "Player", isPlaceholder: true };
}
