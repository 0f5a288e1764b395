import { useEffect } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { cacheDocument } from "../stores/cacheStore.js";
import {
  discardOfflineCopy,
  restoreOfflineCopy,
  startSavingOfflineCopy,
} from "../stores/offlineCopy.js";
import { setServerReachable, useSessionStore, useUserId } from "../stores/sessionStore.js";
import { useOwnProfile } from "./usePlayers.js";
import { useSubscription } from "./useSubscription.js";

/**
 * Follows who is signed in and their profile. `status` is "starting", "signedOut",
 * "loadingProfile", "needsProfile", "suspended", "deleted" or "ready".
 */
export function useSession() {
  const { authService, connectionService, playerService } = useServices();
  const userId = useUserId();
  const profile = useOwnProfile();

  useEffect(() => {
    // The copy comes first, because Auth can spend a minute on a weak network before it reports.
    const subscription = restoreOfflineCopy().then(() =>
      authService.subscribeToUserId(confirmUser),
    );
    return () => {
      subscription.then((unsubscribe) => unsubscribe());
    };
  }, [authService]);

  useEffect(() => (userId ? startSavingOfflineCopy(userId) : undefined), [userId]);

  useSubscription({
    subscribe: connectionService.subscribeToReachability,
    key: userId,
    onData: setServerReachable,
  });
  const { error, retry } = useSubscription({
    subscribe: playerService.subscribeToPlayer,
    key: userId,
    onData: cacheProfile,
  });

  return { status: getSessionStatus({ userId, profile, error }), error, retry };
}

function confirmUser(userId) {
  if (userId !== useSessionStore.getState().userId) {
    discardOfflineCopy();
    useSessionStore.setState({ userId, isServerReachable: null, syncedAtMs: null });
  }
  useSessionStore.setState({ isConfirmed: true });
}

function cacheProfile(profile, userId) {
  cacheDocument("users", userId, profile);
}

function getSessionStatus({ userId, profile, error }) {
  if (userId === undefined) return "starting";
  if (userId === null) return "signedOut";
  // The rules deny a player their own profile only after its deletion has begun.
  if (profile?.deletedAtMs || error?.code === "permission-denied") return "deleted";
  if (profile === undefined) return "loadingProfile";
  if (profile === null) return "needsProfile";
  return profile.suspendedAtMs ? "suspended" : "ready";
}
