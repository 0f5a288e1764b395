import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { assertInoffensiveText } from "../common/offensiveText.js";
import { idSchema, levelSchema, textSchema } from "../common/schemas.js";
import { assertGameActive, assertGameDayOpen } from "../domain/gameStatus.js";
import { parseDisplayName } from "../domain/profile.js";
import { addPlayers, assertOrganiser, clearTeams } from "../domain/roster.js";
import { RuleError } from "../domain/RuleError.js";
import { hasScheduleConflict } from "../domain/schedule.js";
import { getTeamName, GUEST_ID_PREFIX, validateTeams } from "../domain/teams.js";
import { readCandidate, writeJoinActivity } from "./candidates.js";
import { readGame, writeGame } from "./gameDocuments.js";

// Bounds the work of validation. validateTeams enforces the actual limits.
const MAX_LIST_LENGTH = 100;

const teamSchema = z.array(idSchema).max(MAX_LIST_LENGTH);
const guestSchema = z.object({
  id: idSchema.startsWith(GUEST_ID_PREFIX),
  name: textSchema,
  level: levelSchema,
});

export const lockTeams = defineCallable(
  {
    input: {
      gameId: idSchema,
      teams: z.object({ A: teamSchema, B: teamSchema, C: teamSchema.default([]) }),
      guests: z.array(guestSchema).max(MAX_LIST_LENGTH).nullish(),
    },
  },
  async ({ gameId, teams, ...input }, { callerId, currentTimeMs }) => {
    const guests = (input.guests ?? []).map(parseGuest);
    await runTransaction(async (transaction) => {
      const game = await readGame(transaction, gameId);
      assertOrganiser(game, callerId);
      assertGameDayOpen(game, currentTimeMs);
      if (isDeepStrictEqual(game.teams, teams)) return;
      if (game.teams) throw new RuleError("teams_locked", `game ${gameId} has other locked teams`);
      validateTeams({ game, teams, guests });

      const admittedIds = game.waitlistIds.filter((userId) => getTeamName(teams, userId));
      const candidates = await Promise.all(
        admittedIds.map((userId) => readCandidate(transaction, game, userId)),
      );
      for (const candidate of candidates) {
        assertAdmissible(candidate, game);
        writeJoinActivity(transaction, candidate, currentTimeMs);
      }
      const lockedFields = { teams, guests, teamsLockedAtMs: currentTimeMs };
      writeGame(
        transaction,
        game,
        { ...addPlayers(game, admittedIds), ...lockedFields },
        currentTimeMs,
      );
    });
  },
);

export const unlockTeams = defineCallable(
  { input: { gameId: idSchema } },
  ({ gameId }, { callerId, currentTimeMs }) =>
    runTransaction(async (transaction) => {
      const game = await readGame(transaction, gameId);
      assertOrganiser(game, callerId);
      assertGameActive(game, currentTimeMs);
      if (game.teams) writeGame(transaction, game, clearTeams(game), currentTimeMs);
    }),
);

function parseGuest(guest) {
  const name = parseDisplayName(guest.name);
  assertInoffensiveText({ guests: name });
  return { ...guest, name };
}

function assertAdmissible({ userId, schedule }, game) {
  if (hasScheduleConflict(schedule, game)) {
    throw new RuleError(
      "schedule_conflict",
      `teams contains waitlisted user ${userId}, who has another game within 120 minutes`,
      { userId },
    );
  }
}
