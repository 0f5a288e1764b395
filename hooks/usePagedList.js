import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { cacheDocument, getCachedDocument, useCacheStore } from "../stores/cacheStore.js";
import { useIsOnline } from "../stores/sessionStore.js";
import { appendPage, replaceFirstPage } from "../utils/pages.js";
import { useAction } from "./useAction.js";
import { useSubscription } from "./useSubscription.js";

/**
 * Returns the resource of a list whose first page is live, with `loadNextPage` for later pages.
 *
 * @param {string} listId The list's key in the cache.
 * @param {object | null} pageSource From `createPageSource`. It must keep its identity.
 */
export function usePagedList(listId, pageSource) {
  const isOnline = useIsOnline();
  const list = useCacheStore((state) => state.pagedLists[listId]);
  const loadedSourceRef = useRef(null);
  const onData = useCallback(
    (page, source) => {
      // Later pages from another source, such as the feed before a block, no longer apply.
      const isSameSource = source === loadedSourceRef.current;
      loadedSourceRef.current = source;
      updateList(listId, (cachedList) => replaceFirstPage(isSameSource ? cachedList : null, page));
    },
    [listId],
  );
  const { hasLoaded, error, retry } = useSubscription({
    subscribe: subscribeToFirstPage,
    key: pageSource,
    onData,
    isEnabled: useIsFocused(),
  });

  const nextPageAction = useAction(async () => {
    const lastItem = list.items.at(-1);
    const page = await pageSource.fetchPageAfter(lastItem);
    updateList(listId, (cachedList) => cachedList && appendPage(cachedList, lastItem, page));
  });

  function loadNextPage() {
    if (isOnline && hasLoaded && list?.hasMore) nextPageAction.run();
  }

  return {
    data: list?.items,
    error,
    retry,
    loadNextPage,
    isLoadingNextPage: nextPageAction.isPending,
  };
}

/** Applies the player's own change to a list. Only its first page has a listener to do that. */
export function updateListItems(listId, getNextItem) {
  updateList(listId, (list) => ({ ...list, items: list.items.map(getNextItem) }));
}

function subscribeToFirstPage(pageSource, observer) {
  return pageSource.subscribeToFirstPage(observer);
}

function updateList(listId, getNextList) {
  cacheDocument("pagedLists", listId, getNextList(getCachedDocument("pagedLists", listId)));
}
