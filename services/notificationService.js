import { collection, doc, limit, orderBy, query, where, writeBatch } from "firebase/firestore";
import { createPageSource, subscribeToQuery } from "./firestoreReads.js";

// Enough for a badge that reads "9+".
const MAX_UNREAD_COUNT = 10;

export function createNotificationService({ firestore }) {
  const notifications = collection(firestore, "notifications");
  const getOwnQuery = (userId) => query(notifications, where("userId", "==", userId));

  return {
    /** Emits the newest unread notifications, newest first. */
    subscribeToUnread: (userId, observer) =>
      subscribeToQuery(
        query(
          getOwnQuery(userId),
          where("readAt", "==", null),
          orderBy("createdAt", "desc"),
          limit(MAX_UNREAD_COUNT),
        ),
        observer,
      ),

    getNotificationPages: (userId) => createPageSource([getOwnQuery(userId)], "createdAt"),

    markAsRead(notificationIds) {
      const batch = writeBatch(firestore);
      notificationIds.forEach((id) => batch.update(doc(notifications, id), { readAt: new Date() }));
      return batch.commit();
    },
  };
}
