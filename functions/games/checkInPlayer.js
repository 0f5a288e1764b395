import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { assertGameDayOpen } from "../domain/gameStatus.js";
import { getMemberIds } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { readGame, writeGame } from "./gameDocuments.js";

export const checkInPlayer = defineCallable(
  { input: { gameId: idSchema } },
  ({ gameId }, { callerId, currentTimeMs }) =>
    runTransaction(async (transaction) => {
      const game = await readGame(transaction, gameId);
      if (!getMemberIds(game).includes(callerId)) {
        throw new RuleError("not_participant", `user ${callerId} is not in game ${gameId}`);
      }
      assertGameDayOpen(game, currentTimeMs);
      if (game.checkedInIds.includes(callerId)) return;
      const checkedInIds = [...game.checkedInIds, callerId];
      writeGame(transaction, game, { ...game, checkedInIds }, currentTimeMs);
    }),
);
