import { z } from "zod";
import {
  collections,
  getParticipationRef,
  readDocument,
  readDocuments,
  runTransaction,
  updateDocument,
} from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { MAX_CAPACITY } from "../domain/limits.js";
import { RESPECT_TAGS, validateRespects } from "../domain/respect.js";
import { writePlayerTotals } from "../players/playerTotals.js";
import { readGame } from "./gameDocuments.js";

const respectSchema = z.object({
  toUserId: idSchema,
  tag: z.enum(RESPECT_TAGS).nullable().default(null),
});

export const giveRespect = defineCallable(
  { input: { gameId: idSchema, respects: z.array(respectSchema).min(1).max(MAX_CAPACITY) } },
  ({ gameId, respects }, { callerId: fromUserId, currentTimeMs }) =>
    runTransaction(async (transaction) => {
      const game = await readGame(transaction, gameId);
      const participationRef = getParticipationRef(gameId, fromUserId);
      const respectedIds = (await readDocument(transaction, participationRef))?.respectedIds ?? [];
      const toUserIds = respects.map((respect) => respect.toUserId);
      validateRespects({ game, fromUserId, toUserIds, respectedIds, currentTimeMs });

      const newRespects = respects.filter((respect) => !respectedIds.includes(respect.toUserId));
      const recipients = await readDocuments(
        transaction,
        newRespects.map((respect) => collections.users.doc(respect.toUserId)),
      );
      newRespects.forEach((respect, index) => {
        writeRespect(
          transaction,
          { ...respect, gameId, fromUserId },
          recipients[index],
          currentTimeMs,
        );
      });
      updateDocument(transaction, participationRef, {
        respectedIds: [...respectedIds, ...recipients.map((recipient) => recipient.id)],
      });
    }),
);

function writeRespect(transaction, respect, recipient, currentTimeMs) {
  const { gameId, fromUserId, toUserId, tag } = respect;
  const respectRef = collections.respects.doc(`${gameId}_${fromUserId}_${toUserId}`);
  transaction.create(respectRef, { ...respect, createdAtMs: currentTimeMs });

  const respectCountByTag = { ...recipient.respectCountByTag };
  if (tag) respectCountByTag[tag] = (respectCountByTag[tag] ?? 0) + 1;
  const totals = { respectCount: recipient.respectCount + 1, respectCountByTag };
  writePlayerTotals(transaction, recipient, totals, currentTimeMs);
}
