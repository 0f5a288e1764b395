import { collections, runTransaction } from "../../functions/common/database.js";
import { processDocuments } from "../../functions/common/paging.js";
import { getActiveGamesQuery } from "../../functions/courts/courtDocuments.js";
import { parseCourtName } from "../../functions/domain/court.js";
import { isGameActive } from "../../functions/domain/gameStatus.js";
import { writeCancellation } from "../../functions/games/cancelGame.js";
import { readGame, writeGame } from "../../functions/games/gameDocuments.js";
import { fetchTarget, resolveReports } from "./reports.js";

/** Removes the game's free text, and cancels it if it is unfinished. */
export async function removeGame(gameId) {
  await fetchTarget("game", gameId);
  await runTransaction(async (transaction) => {
    const currentTimeMs = Date.now();
    const storedGame = await readGame(transaction, gameId);
    const guests = storedGame.guests.map((guest) => ({ ...guest, name: "Guest" }));
    const game = { ...storedGame, note: null, guests };
    if (isGameActive(game, currentTimeMs)) {
      writeCancellation(transaction, game, { callerId: null, currentTimeMs });
    } else {
      writeGame(transaction, storedGame, game, currentTimeMs);
    }
  });
  await resolveReports(gameId);
  return `Removed game ${gameId}`;
}

/** The document stays, without a position, for past games and so that no import adds it again. */
export async function removeCourt(courtId) {
  await fetchTarget("court", courtId);
  await collections.courts
    .doc(courtId)
    .update({ name: "Removed court", address: null, lat: null, lng: null, removedAt: new Date() });
  await processDocuments(getActiveGamesQuery(courtId, Date.now()), ({ id }) => removeGame(id));
  await resolveReports(courtId);
  return `Removed court ${courtId} and cancelled its games`;
}

export async function renameCourt(courtId, name) {
  await fetchTarget("court", courtId);
  await collections.courts.doc(courtId).update({ name: parseCourtName(name) });
  await resolveReports(courtId);
  return `Renamed court ${courtId}`;
}
