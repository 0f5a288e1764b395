import { collection, doc, query, where } from "firebase/firestore";
import { splitIntoChunks } from "../functions/domain/lists.js";
import { createPageSource, subscribeToDocument, subscribeToQuery } from "./firestoreReads.js";

// Firestore's limit on the values of one `in` filter.
const MAX_IN_VALUES = 30;

export function createFollowService({ firestore, callFunction }) {
  const follows = collection(firestore, "follows");
  const activities = collection(firestore, "activities");
  const getFollowingQuery = (userId) => query(follows, where("followerId", "==", userId));

  return {
    subscribeToFollow: (followId, observer) =>
      subscribeToDocument(doc(follows, followId), observer),

    subscribeToFollowing: (userId, observer) =>
      subscribeToQuery(getFollowingQuery(userId), observer),

    getFollowingPages: (userId) => createPageSource([getFollowingQuery(userId)], "createdAt"),

    getFollowerPages: (userId) =>
      createPageSource([query(follows, where("followeeId", "==", userId))], "createdAt"),

    getActivityPages(userIds) {
      const queries = splitIntoChunks(userIds, MAX_IN_VALUES).map((chunk) =>
        query(activities, where("userId", "in", chunk)),
      );
      return createPageSource(queries, "createdAt");
    },

    followPlayer: (userId) => callFunction("followPlayer", { userId }),

    unfollowPlayer: (userId) => callFunction("unfollowPlayer", { userId }),
  };
}
