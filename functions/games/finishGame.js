import {
  collections,
  getParticipationRef,
  readDocuments,
  updateDocument,
} from "../common/database.js";
import { getOutcomes } from "../domain/outcomes.js";
import { isActivePlayer } from "../domain/profile.js";
import { getRespectRecipientIds, isRespectWindowOpen } from "../domain/respect.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { writePlayerTotals } from "../players/playerTotals.js";
import { writeGame } from "./gameDocuments.js";

/**
 * Finishes a game and applies its ratings, no-shows, game counts and ranks.
 *
 * @param {{ winner: string | null, finishedAtMs: number }} result
 */
export async function finishGame(transaction, previousGame, result, context) {
  const { currentTimeMs } = context;
  const game = { ...previousGame, ...result, status: "finished" };
  const [players, participations] = await Promise.all([
    readDocuments(
      transaction,
      game.playerIds.map((userId) => collections.users.doc(userId)),
    ),
    readDocuments(
      transaction,
      game.playerIds.map((userId) => getParticipationRef(game.id, userId)),
    ),
  ]);
  const ratingById = Object.fromEntries(players.map((player) => [player.id, player.rating]));
  const outcomes = getOutcomes({ game, participations, ratingById });

  writeGame(transaction, previousGame, game, currentTimeMs);
  players.forEach((player, index) => {
    writeOutcome(transaction, { game, player, ...outcomes[index] }, currentTimeMs);
  });

  if (isRespectWindowOpen(game, currentTimeMs)) {
    const userIds = players
      .filter(
        (player) => isActivePlayer(player) && getRespectRecipientIds(game, player.id).length > 0,
      )
      .map((player) => player.id);
    notifyPlayers(transaction, { type: "respect_opened", game, userIds }, context);
  }
}

function writeOutcome(
  transaction,
  { game, player, state, ratingChange, hasPlayed },
  currentTimeMs,
) {
  updateDocument(transaction, getParticipationRef(game.id, player.id), {
    state,
    ratingChange,
    endedAtMs: game.finishedAtMs,
  });
  if (!hasPlayed && ratingChange === 0) return;

  const totals = {
    rating: player.rating + ratingChange,
    gamesPlayed: player.gamesPlayed + (hasPlayed ? 1 : 0),
    noShowCount: player.noShowCount + (state === "no_show" ? 1 : 0),
  };
  writePlayerTotals(transaction, player, totals, currentTimeMs);
}
