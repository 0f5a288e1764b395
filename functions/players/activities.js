import { collections } from "../common/database.js";

/** `refId` is a game id, or the new rank for the type "rank_up". */
export function getActivityRef({ userId, type, refId }) {
  return collections.activities.doc(`${type}_${userId}_${refId}`);
}

export function writeActivity(transaction, activity, currentTimeMs) {
  transaction.set(getActivityRef(activity), { ...activity, createdAtMs: currentTimeMs });
}
