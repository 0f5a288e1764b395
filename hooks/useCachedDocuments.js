import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { MINUTE_MS } from "../functions/domain/durations.js";
import {
  cacheDocument,
  getCachedAtMs,
  getCachedDocument,
  useCacheStore,
} from "../stores/cacheStore.js";
import { useIsServerReachable, useSessionStore } from "../stores/sessionStore.js";

const DEFAULT_MAX_AGE_MS = 30 * MINUTE_MS;
const pendingPaths = new Set();

/**
 * Returns documents that a screen only mentions, such as the names in a roster. Each is read
 * once per `maxAgeMs` and has no listener. One that is not loaded yet is undefined.
 */
export function useCachedDocuments({
  tableName,
  fetchDocument,
  ids,
  maxAgeMs = DEFAULT_MAX_AGE_MS,
}) {
  const isServerReachable = useIsServerReachable();
  const documents = useCacheStore(useShallow((state) => ids.map((id) => state[tableName][id])));
  // Both are primitives, so that a new array with the same ids does not rerun the effect.
  const joinedIds = ids.filter(Boolean).join();
  const missingCount = documents.filter((document) => document === undefined).length;

  useEffect(() => {
    if (!isServerReachable || !joinedIds) return;
    for (const id of joinedIds.split(",")) {
      const isMissing = getCachedDocument(tableName, id) === undefined;
      if (isMissing || Date.now() - getCachedAtMs(tableName, id) > maxAgeMs) {
        refreshDocument(tableName, id, fetchDocument);
      }
    }
  }, [tableName, fetchDocument, joinedIds, missingCount, maxAgeMs, isServerReachable]);

  return documents;
}

async function refreshDocument(tableName, id, fetchDocument) {
  const { userId } = useSessionStore.getState();
  const path = `${userId}/${tableName}/${id}`;
  if (pendingPaths.has(path)) return;
  pendingPaths.add(path);
  try {
    const document = await fetchDocument(id);
    if (useSessionStore.getState().userId === userId) cacheDocument(tableName, id, document);
  } catch {
    // The placeholder stays, and the read is repeated when the server is reachable again.
  } finally {
    pendingPaths.delete(path);
  }
}
