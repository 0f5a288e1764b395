import "../backend/environment.js";
import { collections, fetchDocument, firestore } from "../../functions/common/database.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { omitItems } from "../../functions/domain/lists.js";
import { convertLocalFields, getLocalFields } from "../../functions/domain/localTime.js";
import { recalculateRank } from "../../functions/domain/ranks.js";
import { writeCancellation } from "../../functions/games/cancelGame.js";
import { notifyPlayers, writeNotification } from "../../functions/notifications/notifications.js";
import { writeActivity } from "../../functions/players/activities.js";
import { seedCourt, seedFollows, seedGame, seedPlayer, seedResult } from "../fixtures.js";
import { DEMO_COURTS } from "./demoCourts.js";
import { DEMO_GAMES } from "./demoGames.js";
import { DEMO_PLAYERS, getDemoEmail } from "./demoPlayers.js";

const FOLLOWEE_IDS = ["ana", "marco", "dee", "yuki", "bo", "lena"];
const SHARE_BY_TAG = { Teamwork: 0.43, Defense: 0.27, Scoring: 0.11, "Fair play": 0.17 };
const START_ROUNDING_MS = 15 * MINUTE_MS;

/** Fills an empty emulator with the demo city, timed relative to now. */
export async function seedDemoCity() {
  if (await fetchDocument(collections.courts.doc(DEMO_COURTS[0].id))) return;

  await Promise.all(DEMO_PLAYERS.map(seedDemoPlayer));
  const courts = await Promise.all(DEMO_COURTS.map(seedCourt));
  for (const { id } of DEMO_PLAYERS) await seedFollows(id, omitItems(FOLLOWEE_IDS, [id]));
  for (const [index, { courtId, ...game }] of DEMO_GAMES.entries()) {
    const ageMs = (index + 1) * 2 * HOUR_MS;
    await seedDemoGame({ ...game, court: courts.find((court) => court.id === courtId) }, ageMs);
  }

  const batch = firestore.batch();
  writeActivity(batch, { userId: "dee", type: "rank_up", refId: "Legend" }, Date.now() - HOUR_MS);
  const context = { callerId: "yuki", currentTimeMs: Date.now() - 5 * HOUR_MS };
  writeNotification(batch, { type: "new_follower", userId: "ana", eventKey: "yuki" }, context);
  await batch.commit();
}

async function seedDemoPlayer({ description, ...player }) {
  const { rank } = recalculateRank({ ...player, rank: "Rookie" }, Date.now());
  const tagCounts = Object.entries(SHARE_BY_TAG).map(([tag, share]) => [
    tag,
    Math.floor(share * player.respectCount),
  ]);
  await seedPlayer({
    ...player,
    rank,
    email: getDemoEmail(player.id),
    respectCountByTag: Object.fromEntries(tagCounts),
  });
  // Only the players whom a developer can sign in as get mail, which keeps the console readable.
  await collections.preferences
    .doc(player.id)
    .set({ celebratedRank: rank, isEmailEnabled: Boolean(description) });
}

async function seedDemoGame({ start, winner, isCancelled, ...fields }, ageMs) {
  const startAtMs = getStartTimeMs(start, fields.court.timeZone);
  const createdAtMs = startAtMs < Date.now() ? startAtMs - DAY_MS : Date.now() - ageMs;
  const game = await seedGame({ ...fields, startAtMs, createdAtMs });

  const batch = firestore.batch();
  game.playerIds.forEach((userId, index) => {
    const activity = { userId, type: index === 0 ? "game_created" : "game_joined", refId: game.id };
    writeActivity(batch, activity, createdAtMs + (ageMs * index) / game.capacity);
  });
  const currentTimeMs = createdAtMs + HOUR_MS;
  const lastJoin = { type: "player_joined", game, userIds: [game.organiserId] };
  notifyPlayers(batch, lastJoin, { callerId: game.playerIds.at(-1), currentTimeMs });
  if (isCancelled) writeCancellation(batch, game, { callerId: game.organiserId, currentTimeMs });
  await batch.commit();

  if (winner !== undefined) {
    await seedResult(game.id, { winner, finishedAtMs: startAtMs + HOUR_MS });
  }
}

function getStartTimeMs({ minuteOffset, dayOffset, hour }, timeZone) {
  if (minuteOffset) {
    return Math.ceil(Date.now() / START_ROUNDING_MS) * START_ROUNDING_MS + minuteOffset * MINUTE_MS;
  }
  const today = getLocalFields(Date.now(), timeZone);
  return convertLocalFields({ ...today, day: today.day + dayOffset, hour, minute: 0 }, timeZone);
}
