import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useServices } from "../contexts/DependenciesContext.js";
import { useUserId } from "../stores/sessionStore.js";
import { ignoreError } from "../utils/promises.js";
import { useCachedMatches } from "./useLiveData.js";
import { usePagedList } from "./usePagedList.js";

export function useUnreadNotifications() {
  return useCachedMatches("unreadNotifications", () => true);
}

/**
 * Returns the paged list of notifications, and marks them read while the screen is focused.
 * `isNew(notification)` stays true until the next visit for those that were unread.
 */
export function useNotificationList() {
  const { notificationService } = useServices();
  const userId = useUserId();
  const unreadNotifications = useUnreadNotifications();
  const [focusedAtMs, setFocusedAtMs] = useState(Infinity);

  useFocusEffect(useCallback(() => setFocusedAtMs(Date.now()), []));
  useFocusEffect(
    useCallback(() => {
      notificationService.markAsRead(unreadNotifications.map(({ id }) => id)).catch(ignoreError);
    }, [notificationService, unreadNotifications]),
  );

  const pageSource = useMemo(
    () => notificationService.getNotificationPages(userId),
    [notificationService, userId],
  );
  return {
    list: usePagedList("notifications", pageSource),
    isNew: ({ readAtMs }) => readAtMs === null || readAtMs >= focusedAtMs,
  };
}

export function openNotification(navigation, { gameId, actorId }) {
  if (gameId) navigation.navigate("GameDetail", { gameId });
  else navigation.navigate("Player", { userId: actorId });
}
