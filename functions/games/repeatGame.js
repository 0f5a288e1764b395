import {
  collections,
  fetchDocuments,
  getBlockRef,
  readDocument,
  readDocuments,
  runTransaction,
} from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { deriveDocumentId } from "../common/hashes.js";
import { idSchema } from "../common/schemas.js";
import { getRepeatStartMs } from "../domain/gameSettings.js";
import { MAX_CAPACITY } from "../domain/limits.js";
import { getUniqueItems } from "../domain/lists.js";
import { isActivePlayer } from "../domain/profile.js";
import { assertOrganiser, getMemberIds } from "../domain/roster.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { insertGame } from "./createGame.js";
import { readGame, writeGame } from "./gameDocuments.js";

export const repeatGame = defineCallable(
  { input: { requestId: idSchema, gameId: idSchema } },
  async ({ requestId, gameId }, context) => {
    const { callerId, currentTimeMs } = context;
    const id = deriveDocumentId(callerId, requestId);
    const formerMemberIds = await fetchFormerMemberIds(gameId);

    const { shareCode } = await runTransaction(async (transaction) => {
      const existingGame = await readDocument(transaction, collections.games.doc(id));
      if (existingGame) return existingGame;
      const sourceGame = await readGame(transaction, gameId);
      assertOrganiser(sourceGame, callerId);
      const memberIds = getUniqueItems([...getMemberIds(sourceGame), ...formerMemberIds]);
      const userIds = await filterInvitableIds(transaction, memberIds, callerId);

      const { courtId, format, capacity, note, noteAuthorId = null } = sourceGame;
      const startAtMs = getRepeatStartMs(sourceGame, currentTimeMs);
      const settings = { id, courtId, startAtMs, format, capacity, note, noteAuthorId };
      const game = await insertGame(transaction, settings, context);
      writeGame(transaction, sourceGame, { ...sourceGame, nextGameId: id }, currentTimeMs);
      notifyPlayers(transaction, { type: "game_invitation", game, userIds }, context);
      return game;
    });
    return { gameId: id, shareCode };
  },
);

/** Returns the players who left the game, because they are invited to its repeat too. */
async function fetchFormerMemberIds(gameId) {
  const participations = await fetchDocuments(
    collections.participations
      .where("gameId", "==", gameId)
      .where("state", "==", "left")
      .limit(MAX_CAPACITY),
  );
  return participations.map((participation) => participation.userId);
}

async function filterInvitableIds(transaction, userIds, organiserId) {
  const isInvitableByIndex = await Promise.all(
    userIds.map(async (userId) => {
      const [player, ...blocks] = await readDocuments(transaction, [
        collections.users.doc(userId),
        getBlockRef(organiserId, userId),
        getBlockRef(userId, organiserId),
      ]);
      return isActivePlayer(player) && !blocks.some(Boolean);
    }),
  );
  return userIds.filter((_, index) => isInvitableByIndex[index]);
}
