import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { assertGameActive } from "../domain/gameStatus.js";
import { clearTeams, getParticipationState, removeMember } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { readGame, writeGame } from "./gameDocuments.js";
import { promoteWaitlist } from "./promotion.js";

export const leaveGame = defineCallable({ input: { gameId: idSchema } }, ({ gameId }, context) =>
  runTransaction(async (transaction) => {
    const { callerId, currentTimeMs } = context;
    const game = await readGame(transaction, gameId);
    const state = getParticipationState(game, callerId);
    if (state === "left") return;

    assertGameActive(game, currentTimeMs);
    if (game.organiserId === callerId) {
      throw new RuleError("organiser_cannot_leave", `user ${callerId} organises game ${gameId}`);
    }
    if (state === "present") {
      throw new RuleError("teams_locked", `user ${callerId} is on a locked team of game ${gameId}`);
    }
    await removeCaller(transaction, game, context);
  }),
);

/** Removes the caller from `game`, unlocks the teams if they are on one, and fills the spot. */
export async function removeCaller(transaction, game, context) {
  const state = getParticipationState(game, context.callerId);
  const reducedGame = removeMember(game, context.callerId);
  const unlockedGame = state === "present" ? clearTeams(reducedGame) : reducedGame;
  const nextGame = await promoteWaitlist(transaction, unlockedGame, context);
  writeGame(transaction, game, nextGame, context.currentTimeMs);
  if (state !== "waitlisted") {
    notifyPlayers(transaction, { type: "player_left", game, userIds: [game.organiserId] }, context);
  }
}
