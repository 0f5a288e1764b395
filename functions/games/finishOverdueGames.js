import { onSchedule } from "firebase-functions/scheduler";
import { collections, runTransaction } from "../common/database.js";
import { processDocuments } from "../common/paging.js";
import {
  ACTIVE_STATUSES,
  GAME_DURATION_MS,
  getEndTimeMs,
  isGameOverdue,
} from "../domain/gameStatus.js";
import { finishGame } from "./finishGame.js";
import { readGame } from "./gameDocuments.js";

export const finishOverdueGames = onSchedule(
  { schedule: "every 5 minutes", timeoutSeconds: 300 },
  async () => {
    const query = collections.games
      .where("status", "in", ACTIVE_STATUSES)
      .where("startAt", "<=", new Date(Date.now() - GAME_DURATION_MS))
      .orderBy("startAt");
    await processDocuments(query, ({ id }) => finishWithoutResult(id, Date.now()));
  },
);

function finishWithoutResult(gameId, currentTimeMs) {
  return runTransaction(async (transaction) => {
    const game = await readGame(transaction, gameId);
    if (!isGameOverdue(game, currentTimeMs)) return;
    const result = { winner: null, finishedAtMs: getEndTimeMs(game) };
    await finishGame(transaction, game, result, { callerId: null, currentTimeMs });
  });
}
