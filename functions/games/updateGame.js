import { z } from "zod";
import { runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { assertInoffensiveText } from "../common/offensiveText.js";
import { formatSchema, idSchema, textSchema, timeSchema } from "../common/schemas.js";
import { readCourt } from "../courts/courtDocuments.js";
import { applyGameEdit, getChangedFields } from "../domain/gameEdits.js";
import { getCourtFields, parseNote } from "../domain/gameSettings.js";
import { assertGameActive } from "../domain/gameStatus.js";
import { assertOrganiser, getMemberIds } from "../domain/roster.js";
import { hasScheduleConflict } from "../domain/schedule.js";
import { notifyPlayers } from "../notifications/notifications.js";
import { readGame, writeGame } from "./gameDocuments.js";
import { promoteWaitlist } from "./promotion.js";
import { assertNoConflict, readSchedules } from "./schedules.js";

export const updateGame = defineCallable(
  {
    input: {
      gameId: idSchema,
      courtId: idSchema.optional(),
      startAt: timeSchema.optional(),
      format: formatSchema.optional(),
      capacity: z.int().optional(),
      note: textSchema.nullish(),
    },
  },
  (input, context) =>
    runTransaction(async (transaction) => {
      const previousGame = await readGame(transaction, input.gameId);
      assertOrganiser(previousGame, context.callerId);
      assertGameActive(previousGame, context.currentTimeMs);

      const settings = await resolveSettings(transaction, previousGame, input);
      const changedFields = getChangedFields(previousGame, settings);
      if (changedFields.length === 0) return;
      const editedGame = applyGameEdit(previousGame, settings, context.currentTimeMs);
      const conflictingIds = changedFields.includes("startAtMs")
        ? await findConflictingIds(transaction, editedGame)
        : [];

      const game = await promoteWaitlist(transaction, editedGame, context);
      writeGame(transaction, previousGame, game, context.currentTimeMs);
      for (const userId of getMemberIds(game)) {
        const details = {
          changedFields,
          capacity: game.capacity,
          previousStartAtMs: previousGame.startAtMs,
          hasConflict: conflictingIds.includes(userId),
        };
        notifyPlayers(
          transaction,
          { type: "game_changed", game, userIds: [userId], details },
          context,
        );
      }
    }),
);

/** Returns the game's settings with those in `input` replaced. */
async function resolveSettings(transaction, game, input) {
  const note = input.note === undefined ? game.note : parseNote(input.note);
  assertInoffensiveText({ note });
  const court = await readCourt(transaction, input.courtId ?? game.courtId);
  return {
    ...getCourtFields(court),
    startAtMs: input.startAt ?? game.startAtMs,
    format: input.format ?? game.format,
    capacity: input.capacity ?? game.capacity,
    note,
  };
}

/** Returns the players who have a conflict at the new start. Throws if the organiser has one. */
async function findConflictingIds(transaction, game) {
  const schedules = await readSchedules(transaction, game.playerIds);
  assertNoConflict(schedules[game.playerIds.indexOf(game.organiserId)], game);
  return game.playerIds.filter((_, index) => hasScheduleConflict(schedules[index], game));
}
