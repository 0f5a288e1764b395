import { randomInt } from "node:crypto";
import { z } from "zod";
import { collections, readDocument, runTransaction } from "../common/database.js";
import { defineCallable } from "../common/defineCallable.js";
import { deriveDocumentId } from "../common/hashes.js";
import { assertInoffensiveText } from "../common/offensiveText.js";
import { consumeDailyLimit } from "../common/rateLimits.js";
import { formatSchema, idSchema, textSchema, timeSchema } from "../common/schemas.js";
import { readCourt } from "../courts/courtDocuments.js";
import {
  buildGame,
  getDefaultCapacity,
  parseNote,
  validateCapacity,
  validateStartTime,
} from "../domain/gameSettings.js";
import { createShareCode } from "../domain/shareCode.js";
import { writeActivity } from "../players/activities.js";
import { EMPTY_GAME, writeGame } from "./gameDocuments.js";
import { assertNoConflict, pruneSchedule, readSchedules } from "./schedules.js";

const RANDOM_RANGE = 2 ** 32;

export const createGame = defineCallable(
  {
    input: {
      requestId: idSchema,
      courtId: idSchema,
      startAt: timeSchema,
      format: formatSchema,
      capacity: z.int().nullish(),
      note: textSchema.nullish(),
    },
  },
  async ({ requestId, courtId, startAt, format, capacity, note }, context) => {
    const settings = {
      id: deriveDocumentId(context.callerId, requestId),
      courtId,
      startAtMs: startAt,
      format,
      capacity: capacity ?? getDefaultCapacity(format),
      note: parseNote(note),
    };
    validateCapacity({ ...settings, joinedCount: 1 });
    assertInoffensiveText({ note: settings.note });

    const game = await runTransaction(async (transaction) => {
      const existingGame = await readDocument(transaction, collections.games.doc(settings.id));
      return existingGame ?? insertGame(transaction, settings, context);
    });
    return { gameId: game.id, shareCode: game.shareCode };
  },
);

/** Creates a game that the caller organises. It must follow the transaction's other reads. */
export async function insertGame(transaction, { courtId, ...settings }, context) {
  const { callerId, currentTimeMs } = context;
  validateStartTime(settings.startAtMs, currentTimeMs);
  const [court, [schedule], shareCode] = await Promise.all([
    readCourt(transaction, courtId),
    readSchedules(transaction, [callerId]),
    findUnusedShareCode(transaction),
  ]);
  const game = buildGame({ ...settings, court, shareCode, organiserId: callerId }, currentTimeMs);
  assertNoConflict(schedule, game);
  await consumeDailyLimit(transaction, "games", context);

  transaction.create(collections.shareCodes.doc(shareCode), { gameId: game.id });
  writeGame(transaction, EMPTY_GAME, game, currentTimeMs);
  pruneSchedule(transaction, schedule, context);
  const activity = { userId: callerId, type: "game_created", refId: game.id };
  writeActivity(transaction, activity, currentTimeMs);
  return game;
}

async function findUnusedShareCode(transaction) {
  const shareCode = createShareCode(() => randomInt(RANDOM_RANGE) / RANDOM_RANGE);
  const reservation = await readDocument(transaction, collections.shareCodes.doc(shareCode));
  return reservation ? findUnusedShareCode(transaction) : shareCode;
}
