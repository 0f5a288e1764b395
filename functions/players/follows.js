import { FieldValue } from "firebase-admin/firestore";
import {
  collections,
  getBlockRef,
  getFollowRef,
  readDocuments,
  runTransaction,
  updateDocument,
} from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { MAX_FOLLOWING_COUNT } from "../domain/limits.js";
import { assertOtherPlayer, isActivePlayer } from "../domain/profile.js";
import { RuleError } from "../domain/RuleError.js";
import { getNotificationRef, writeNotification } from "../notifications/notifications.js";

export const followPlayer = defineCallable({ input: { userId: idSchema } }, ({ userId }, context) =>
  runTransaction(async (transaction) => {
    const { callerId, currentTimeMs } = context;
    assertOtherPlayer(callerId, userId);
    const notification = { type: "new_follower", userId, eventKey: callerId };
    const [follower, followee, storedFollow, storedNotification, ...blocks] = await readDocuments(
      transaction,
      [
        collections.users.doc(callerId),
        collections.users.doc(userId),
        getFollowRef(callerId, userId),
        getNotificationRef(notification),
        getBlockRef(userId, callerId),
        getBlockRef(callerId, userId),
      ],
    );
    if (storedFollow) return;
    if (!isActivePlayer(followee)) {
      throw new RuleError("player_not_found", `user ${userId} has no active profile`);
    }
    if (blocks.some(Boolean)) {
      throw new RuleError("blocked", `user ${callerId} may not follow user ${userId}`);
    }
    if (follower.followingCount >= MAX_FOLLOWING_COUNT) {
      throw new RuleError(
        "following_limit",
        `followingCount is at its limit of ${MAX_FOLLOWING_COUNT}`,
      );
    }

    writeFollow(transaction, {
      followerId: callerId,
      followeeId: userId,
      createdAtMs: currentTimeMs,
    });
    if (!storedNotification) writeNotification(transaction, notification, context);
  }),
);

export const unfollowPlayer = defineCallable(
  { input: { userId: idSchema } },
  ({ userId }, { callerId }) =>
    runTransaction((transaction) => removeFollows(transaction, [getFollowRef(callerId, userId)])),
);

export function writeFollow(transaction, follow) {
  transaction.create(getFollowRef(follow.followerId, follow.followeeId), follow);
  incrementFollowCounts(transaction, follow, 1);
}

/** Removes those of `followRefs` that exist. It must follow the transaction's other reads. */
export async function removeFollows(transaction, followRefs) {
  const follows = await readDocuments(transaction, followRefs);
  for (const follow of follows.filter(Boolean)) {
    transaction.delete(collections.follows.doc(follow.id));
    incrementFollowCounts(transaction, follow, -1);
  }
}

function incrementFollowCounts(transaction, { followerId, followeeId }, delta) {
  const increment = FieldValue.increment(delta);
  updateDocument(transaction, collections.users.doc(followerId), { followingCount: increment });
  updateDocument(transaction, collections.users.doc(followeeId), { followerCount: increment });
}
