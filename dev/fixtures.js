// Writes documents straight to the emulator, in states that the callables reach only over time.
import "./backend/environment.js";
import lookUpTimeZone from "@photostructure/tz-lookup";
import { auth, collections, firestore, runTransaction } from "../functions/common/database.js";
import { buildCourt } from "../functions/domain/court.js";
import { buildGame, getDefaultCapacity } from "../functions/domain/gameSettings.js";
import { buildProfile, DEFAULT_LEVEL } from "../functions/domain/profile.js";
import { createShareCode } from "../functions/domain/shareCode.js";
import { finishGame } from "../functions/games/finishGame.js";
import { EMPTY_GAME, readGame, writeGame } from "../functions/games/gameDocuments.js";
import { getNameReservationRef } from "../functions/players/displayNames.js";
import { writeFollow } from "../functions/players/follows.js";

export async function seedPlayer({ id, email, displayName, ...fields }) {
  const profile = {
    ...buildProfile({
      userId: id,
      displayName,
      selfLevel: DEFAULT_LEVEL,
      currentTimeMs: Date.now(),
    }),
    ...fields,
  };
  await auth.createUser({ uid: id, email, emailVerified: true });
  await firestore
    .batch()
    .set(collections.users.doc(id), profile)
    .set(getNameReservationRef(displayName), { userId: id })
    .commit();
  return { ...profile, email };
}

export async function seedCourt(fields) {
  const id = fields.id ?? collections.courts.doc().id;
  const court = buildCourt(
    { id, timeZone: lookUpTimeZone(fields.lat, fields.lng), ...fields },
    Date.now(),
  );
  await collections.courts.doc(id).set(court);
  return court;
}

/** The first of `playerIds` is the organiser. */
export async function seedGame({ format = "3v3", ...fields }) {
  const defaults = {
    id: collections.games.doc().id,
    organiserId: fields.playerIds[0],
    capacity: getDefaultCapacity(format),
    shareCode: createShareCode(Math.random),
    teamsLockedAtMs: fields.teams ? Date.now() : null,
  };
  const game = buildGame(
    { ...defaults, format, ...fields },
    defaults.teamsLockedAtMs ?? Date.now(),
  );
  const batch = firestore.batch();
  writeGame(batch, EMPTY_GAME, game, game.createdAtMs);
  await batch.commit();
  return game;
}

/** @param {{ winner: string | null, finishedAtMs: number }} result */
export function seedResult(gameId, result) {
  return runTransaction(async (transaction) => {
    const game = await readGame(transaction, gameId);
    await finishGame(transaction, game, result, {
      callerId: game.organiserId,
      currentTimeMs: result.finishedAtMs,
    });
  });
}

export function seedFollows(followerId, followeeIds) {
  const batch = firestore.batch();
  for (const followeeId of followeeIds) {
    writeFollow(batch, { followerId, followeeId, createdAtMs: Date.now() });
  }
  return batch.commit();
}
