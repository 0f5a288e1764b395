import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";
import {
  cacheDocument,
  cacheQueryResults,
  retainDocument,
  useCacheStore,
} from "../stores/cacheStore.js";
import { useSubscription } from "./useSubscription.js";

/** Returns the cached documents of a table that `predicate` accepts. */
export function useCachedMatches(tableName, predicate) {
  return useCacheStore(
    useShallow((state) =>
      Object.values(state[tableName]).filter((document) => document && predicate(document)),
    ),
  );
}

/** Returns the resource of a cached document, kept current while the screen is focused. */
export function useLiveDocument(tableName, subscribe, id) {
  useFocusEffect(useCallback(() => retainDocument(tableName, id), [tableName, id]));
  const onData = useCallback((document) => cacheDocument(tableName, id, document), [tableName, id]);
  const { error, retry } = useSubscription({
    subscribe,
    key: id,
    onData,
    isEnabled: useIsFocused(),
  });
  return { data: useCacheStore((state) => state[tableName][id]), error, retry };
}

/**
 * Keeps a query's results in the cache while the screen is focused.
 * `matchesKey(document, key)` is the query's filter, which selects its results from the cache.
 */
export function useQueryListener({ tableName, subscribe, key, matchesKey }) {
  const onData = useCallback(
    (documents) => cacheQueryResults(tableName, documents, (document) => matchesKey(document, key)),
    [tableName, key, matchesKey],
  );
  return useSubscription({ subscribe, key, onData, isEnabled: useIsFocused() });
}

/** Like `useQueryListener`, and returns the resource of the query's results. */
export function useLiveQuery(query) {
  const { tableName, key, matchesKey } = query;
  const listener = useQueryListener(query);
  const documents = useCachedMatches(tableName, (document) => matchesKey(document, key));
  return { ...listener, data: listener.hasLoaded || documents.length > 0 ? documents : undefined };
}
