import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { assertGameActive } from "../domain/gameStatus.js";
import { assertOrganiser, clearTeams, getMemberIds } from "../domain/roster.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { readGame, writeGame } from "./gameDocuments.js";

export const cancelGame = defineCallable({ input: { gameId: idSchema } }, ({ gameId }, context) =>
  runTransaction(async (transaction) => {
    const game = await readGame(transaction, gameId);
    assertOrganiser(game, context.callerId);
    if (game.status === "cancelled") return;
    assertGameActive(game, context.currentTimeMs);
    writeCancellation(transaction, game, context);
  }),
);

export function writeCancellation(transaction, game, context) {
  writeGame(transaction, game, { ...clearTeams(game), status: "cancelled" }, context.currentTimeMs);
  notifyPlayers(
    transaction,
    { type: "game_cancelled", game, userIds: getMemberIds(game) },
    context,
  );
}
