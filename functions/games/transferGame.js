import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { getNoteAuthorId } from "../domain/gameSettings.js";
import { assertGameActive } from "../domain/gameStatus.js";
import { assertOrganiser, getTransferCandidateIds } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { readGame, writeGame } from "./gameDocuments.js";

export const transferGame = defineCallable(
  { input: { gameId: idSchema, userId: idSchema } },
  ({ gameId, userId }, context) =>
    runTransaction(async (transaction) => {
      const { callerId, currentTimeMs } = context;
      const game = await readGame(transaction, gameId);
      if (game.organiserId === userId && game.previousOrganiserId === callerId) return;

      assertOrganiser(game, callerId);
      assertGameActive(game, currentTimeMs);
      if (!getTransferCandidateIds(game).includes(userId)) {
        throw new RuleError(
          "player_not_joined",
          `userId must be another joined player of game ${gameId}, got ${userId}`,
        );
      }
      const nextGame = {
        ...game,
        organiserId: userId,
        previousOrganiserId: callerId,
        noteAuthorId: getNoteAuthorId(game),
      };
      writeGame(transaction, game, nextGame, currentTimeMs);
      notifyPlayers(transaction, { type: "organiser_assigned", game, userIds: [userId] }, context);
    }),
);
