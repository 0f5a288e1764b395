import { collections, runTransaction } from "../common/database.js";
import { processDocuments } from "../common/paging.js";
import { ACTIVE_STATUSES, isGameActive } from "../domain/gameStatus.js";
import { writeCancellation } from "./cancelGame.js";
import { readGame } from "./gameDocuments.js";
import { removeCaller } from "./leaveGame.js";

/** Cancels the unfinished games that a player organises, and removes them from the others. */
export async function withdrawPlayer(userId, currentTimeMs) {
  const context = { callerId: userId, currentTimeMs };
  // Waitlists come first, so that no promotion puts the player on a roster already processed.
  for (const fieldName of ["waitlistIds", "playerIds"]) {
    const query = collections.games
      .where(fieldName, "array-contains", userId)
      .where("status", "in", ACTIVE_STATUSES);
    await processDocuments(query, ({ id }) => withdrawFromGame(id, context));
  }
}

function withdrawFromGame(gameId, context) {
  return runTransaction(async (transaction) => {
    const game = await readGame(transaction, gameId);
    if (!isGameActive(game, context.currentTimeMs)) return;
    if (game.organiserId === context.callerId) {
      writeCancellation(transaction, game, context);
    } else {
      await removeCaller(transaction, game, context);
    }
  });
}
