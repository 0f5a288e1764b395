import { z } from "zod";
import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { idSchema } from "../common/schemas.js";
import { assertGameActive } from "../domain/gameStatus.js";
import { MAX_WAITLIST_LENGTH } from "../domain/limits.js";
import { addPlayers, countOpenSpots } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { readCandidate, writeJoinActivity } from "./candidates.js";
import { readGame, writeGame } from "./gameDocuments.js";
import { assertNoConflict, pruneSchedule } from "./schedules.js";

export const joinGame = defineCallable(
  { input: { gameId: idSchema, allowWaitlist: z.boolean().nullish() } },
  ({ gameId, allowWaitlist }, context) =>
    runTransaction(async (transaction) => {
      const { callerId, currentTimeMs } = context;
      const game = await readGame(transaction, gameId);
      assertGameActive(game, currentTimeMs);
      const isFull = countOpenSpots(game) === 0;
      if (game.playerIds.includes(callerId)) return { state: "joined" };
      if (game.waitlistIds.includes(callerId) && isFull) return { state: "waitlisted" };

      const candidate = await readCandidate(transaction, game, callerId);
      if (candidate.isBlocked) {
        throw new RuleError("blocked", `user ${callerId} may not join game ${gameId}`);
      }
      assertNoConflict(candidate.schedule, game);

      if (!isFull) {
        addToRoster(transaction, game, candidate, context);
        return { state: "joined" };
      }
      if (!allowWaitlist) {
        throw new RuleError("game_full", `game ${gameId} is at its capacity of ${game.capacity}`);
      }
      addToWaitlist(transaction, game, context);
      return { state: "waitlisted" };
    }),
);

function addToRoster(transaction, game, candidate, context) {
  writeGame(transaction, game, addPlayers(game, [candidate.userId]), context.currentTimeMs);
  pruneSchedule(transaction, candidate.schedule, context);
  writeJoinActivity(transaction, candidate, context.currentTimeMs);
  notifyPlayers(transaction, { type: "player_joined", game, userIds: [game.organiserId] }, context);
}

function addToWaitlist(transaction, game, { callerId, currentTimeMs }) {
  if (game.waitlistIds.length >= MAX_WAITLIST_LENGTH) {
    throw new RuleError(
      "waitlist_full",
      `the waitlist of game ${game.id} is at its limit of ${MAX_WAITLIST_LENGTH}`,
    );
  }
  const waitlistIds = [...game.waitlistIds, callerId];
  writeGame(transaction, game, { ...game, waitlistIds }, currentTimeMs);
}
