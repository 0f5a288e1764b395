import { useCallback } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { useCacheStore } from "../stores/cacheStore.js";
import { useUserId } from "../stores/sessionStore.js";
import { showError } from "../utils/flashMessages.js";

/** Returns `[preferences, savePreferences]`. Firestore shows a change before the server confirms it. */
export function usePreferences() {
  const { playerService } = useServices();
  const userId = useUserId();
  const savePreferences = useCallback(
    (changes) => playerService.savePreferences(userId, changes).catch(showError),
    [playerService, userId],
  );
  return [useCacheStore((state) => state.preferences[userId]), savePreferences];
}
