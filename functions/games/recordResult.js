import { z } from "zod";
import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { assertGameActive } from "../domain/gameStatus.js";
import { WINNERS } from "../domain/rating.js";
import { assertOrganiser } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { finishGame } from "./finishGame.js";
import { readGame } from "./gameDocuments.js";

export const recordResult = defineCallable(
  { input: { gameId: idSchema, winner: z.enum(WINNERS) } },
  ({ gameId, winner }, context) =>
    runTransaction(async (transaction) => {
      const game = await readGame(transaction, gameId);
      assertOrganiser(game, context.callerId);
      if (game.winner === winner) return;

      assertGameActive(game, context.currentTimeMs);
      if (!game.teams) throw new RuleError("teams_not_locked", `game ${gameId} has no teams`);
      await finishGame(transaction, game, { winner, finishedAtMs: context.currentTimeMs }, context);
    }),
);
