import { create } from "zustand";

export const useSessionStore = create(() => ({
  /** Undefined until known, and null when signed out. */
  userId: undefined,
  /** False while `userId` comes from the offline copy and Firebase Auth has not confirmed it. */
  isConfirmed: false,
  /** Whether the device has a network. */
  isOnline: true,
  /** Whether Firestore is connected to its server. Null until known. */
  isServerReachable: null,
  /** The last time at which the cache is known to have matched the server. */
  syncedAtMs: null,
  /** The code of a game link that is waiting for sign-in, profile setup or navigation. */
  pendingShareCode: null,
  /** The device's `{ lat, lng }`, or null without a location. */
  userPosition: null,
}));

export function useUserId() {
  return useSessionStore((state) => state.userId);
}

export function useIsOnline() {
  return useSessionStore((state) => state.isOnline);
}

export function useIsServerReachable() {
  return useSessionStore((state) => state.isServerReachable === true);
}

export function useUserPosition() {
  return useSessionStore((state) => state.userPosition);
}

export function setServerReachable(isServerReachable) {
  useSessionStore.setState((state) => ({
    isServerReachable,
    syncedAtMs: isServerReachable || state.isServerReachable ? Date.now() : state.syncedAtMs,
  }));
}
