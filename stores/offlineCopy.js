import AsyncStorage from "@react-native-async-storage/async-storage";
import { ignoreError } from "../utils/promises.js";
import { getCachedAtMs, resetCache, useCacheStore } from "./cacheStore.js";
import { OFFLINE_COPY_KEY, parseOfflineCopy, serializeOfflineCopy } from "./offlineCopyFormat.js";
import { useSessionStore } from "./sessionStore.js";

// One screen's load changes the cache many times; this makes them one write.
const SAVE_DELAY_MS = 500;

/** Fills the cache from storage and presumes that its owner is still signed in. */
export async function restoreOfflineCopy() {
  try {
    const text = await AsyncStorage.getItem(OFFLINE_COPY_KEY);
    if (text === null) return;
    const { ownerId, savedAtMs, tables } = parseOfflineCopy(text);
    resetCache(tables);
    useSessionStore.setState({ userId: ownerId, syncedAtMs: savedAtMs });
  } catch {
    await discardOfflineCopy();
  }
}

export async function discardOfflineCopy() {
  resetCache();
  await AsyncStorage.removeItem(OFFLINE_COPY_KEY);
}

/** Saves the cache after each change, until the returned function is called. */
export function startSavingOfflineCopy(ownerId) {
  let timer = null;

  function saveCopy() {
    timer = null;
    const { userId, isServerReachable, syncedAtMs } = useSessionStore.getState();
    if (userId !== ownerId || syncedAtMs === null) return;
    const savedAtMs = isServerReachable ? Date.now() : syncedAtMs;
    const tables = useCacheStore.getState();
    const text = serializeOfflineCopy({ ownerId, savedAtMs, tables, getCachedAtMs });
    AsyncStorage.setItem(OFFLINE_COPY_KEY, text).catch(ignoreError);
  }

  const unsubscribe = useCacheStore.subscribe(() => {
    timer ??= setTimeout(saveCopy, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
