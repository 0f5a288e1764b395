import {
  collections,
  getBlockRef,
  getFollowRef,
  readDocuments,
  runTransaction,
} from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { assertOtherPlayer } from "../domain/profile.js";
import { RuleError } from "../domain/RuleError.js";
import { removeFollows } from "./follows.js";

export const blockPlayer = defineCallable(
  { input: { userId: idSchema } },
  ({ userId }, { callerId, currentTimeMs }) =>
    runTransaction(async (transaction) => {
      assertOtherPlayer(callerId, userId);
      const blockRef = getBlockRef(callerId, userId);
      const [player, block] = await readDocuments(transaction, [
        collections.users.doc(userId),
        blockRef,
      ]);
      if (block) return;
      if (!player) throw new RuleError("player_not_found", `user ${userId} has no profile`);

      await removeFollows(transaction, [
        getFollowRef(callerId, userId),
        getFollowRef(userId, callerId),
      ]);
      transaction.create(blockRef, {
        blockerId: callerId,
        blockedId: userId,
        createdAtMs: currentTimeMs,
      });
    }),
);

export const unblockPlayer = defineCallable(
  { input: { userId: idSchema } },
  async ({ userId }, { callerId }) => {
    await getBlockRef(callerId, userId).delete();
  },
);
