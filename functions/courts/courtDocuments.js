import { collections, readDocument } from "../common/database.js";
import { ACTIVE_STATUSES, GAME_DURATION_MS } from "../domain/gameStatus.js";
import { RuleError } from "../domain/RuleError.js";

export async function readCourt(transaction, courtId) {
  const court = await readDocument(transaction, collections.courts.doc(courtId));
  if (!court || court.removedAtMs) {
    throw new RuleError("court_not_found", `court ${courtId} does not exist`);
  }
  return court;
}

export function getActiveGamesQuery(courtId, currentTimeMs) {
  return collections.games
    .where("courtId", "==", courtId)
    .where("status", "in", ACTIVE_STATUSES)
    .where("startAt", ">", new Date(currentTimeMs - GAME_DURATION_MS));
}
