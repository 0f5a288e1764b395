import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { useCacheStore } from "../stores/cacheStore.js";
import { useUserId } from "../stores/sessionStore.js";
import { NOTIFICATION_LIST_ID } from "../utils/pages.js";
import { ignoreError } from "../utils/promises.js";
import { useCachedMatches } from "./useLiveData.js";
import { updateListItems, usePagedList } from "./usePagedList.js";

/** Counts unread notifications, except those older than the newest read one. */
export function useUnreadCount() {
  const lastSeenMs = useCacheStore(
    (state) =>
      state.pagedLists[NOTIFICATION_LIST_ID]?.items.find((item) => item.readAtMs)?.createdAtMs ?? 0,
  );
  return useCachedMatches("unreadNotifications", (item) => item.createdAtMs > lastSeenMs).length;
}

/**
 * Returns the paged list of notifications, and marks the loaded ones read while the screen is
 * focused. `isNew(notification)` stays true until the next visit for those that were unread.
 */
export function useNotificationList() {
  const { notificationService } = useServices();
  const userId = useUserId();
  const pageSource = useMemo(
    () => notificationService.getNotificationPages(userId),
    [notificationService, userId],
  );
  const list = usePagedList(NOTIFICATION_LIST_ID, pageSource);
  const [focusedAtMs, setFocusedAtMs] = useState(Infinity);

  useFocusEffect(useCallback(() => setFocusedAtMs(Date.now()), []));
  useFocusEffect(
    useCallback(() => {
      const unreadIds = (list.data ?? []).filter((item) => !item.readAtMs).map((item) => item.id);
      if (unreadIds.length === 0) return;
      notificationService.markAsRead(unreadIds).catch(ignoreError);
      updateListItems(NOTIFICATION_LIST_ID, (item) =>
        unreadIds.includes(item.id) ? { ...item, readAtMs: Date.now() } : item,
      );
    }, [notificationService, list.data]),
  );

  return { list, isNew: ({ readAtMs }) => readAtMs === null || readAtMs >= focusedAtMs };
}
