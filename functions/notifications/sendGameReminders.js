import { onSchedule } from "firebase-functions/scheduler";
import { collections, readDocuments, runTransaction } from "../common/database.js";
import { processDocuments } from "../common/paging.js";
import { isGameActive } from "../domain/gameStatus.js";
import { readGame, writeGame } from "../games/gameDocuments.js";
import { getNotificationRef, notifyPlayers } from "./notifications.js";

export const sendGameReminders = onSchedule(
  { schedule: "every 1 minutes", timeoutSeconds: 300 },
  async () => {
    const query = collections.games
      .where("reminderDueAt", "<=", new Date())
      .orderBy("reminderDueAt");
    await processDocuments(query, ({ id }) => sendReminder(id, Date.now()));
  },
);

function sendReminder(gameId, currentTimeMs) {
  return runTransaction(async (transaction) => {
    const game = await readGame(transaction, gameId);
    if (game.reminderDueAtMs === null || game.reminderDueAtMs > currentTimeMs) return;
    if (isGameActive(game, currentTimeMs) && currentTimeMs < game.startAtMs) {
      await remindPlayers(transaction, game, currentTimeMs);
    }
    writeGame(transaction, game, { ...game, reminderDueAtMs: null }, currentTimeMs);
  });
}

/** Skips players reminded of this start time before the game moved away from it and back. */
async function remindPlayers(transaction, game, currentTimeMs) {
  const event = { type: "game_reminder", eventKey: `${game.id}_${game.startAtMs}` };
  const sentReminders = await readDocuments(
    transaction,
    game.playerIds.map((userId) => getNotificationRef({ ...event, userId })),
  );
  const userIds = game.playerIds.filter((_, index) => !sentReminders[index]);
  notifyPlayers(transaction, { ...event, game, userIds }, { callerId: null, currentTimeMs });
}
