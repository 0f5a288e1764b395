import { seedCourt, seedGame, seedResult } from "../../dev/fixtures.js";
import { collections } from "../../functions/common/database.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { createPlayers, createUniqueId, getIds } from "./players.js";

/** Returns a random position, from an area so large that no two tests share a map view. */
export function createUniquePosition() {
  return { lat: -54 + 108 * Math.random(), lng: -175 + 350 * Math.random() };
}

export function createCourt(fields) {
  return seedCourt({
    name: `Court ${createUniqueId()}`,
    hoops: 2,
    timeZone: "UTC",
    ...createUniquePosition(),
    ...fields,
  });
}

export function getIsoTime(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Seeds a 3v3 game of capacity 8 that starts in `startOffsetMs`. The first player organises it. */
export async function createGame({
  playerCount = 1,
  waitlistCount = 0,
  startOffsetMs = DAY_MS,
  hasReminder = false,
  ...options
} = {}) {
  const {
    players = await createPlayers(playerCount),
    waitlist = await createPlayers(waitlistCount),
    court = await createCourt(),
    ...fields
  } = options;
  const game = await seedGame({
    court,
    startAtMs: Date.now() + startOffsetMs,
    playerIds: getIds(players),
    waitlistIds: getIds(waitlist),
    ...fields,
  });
  // Another test file may run the reminder function at any moment.
  if (!hasReminder) await collections.games.doc(game.id).update({ reminderDueAt: null });
  return { game, gameId: game.id, court, organiser: players[0], players, waitlist };
}

export function createFullGame(options) {
  return createGame({ playerCount: 6, capacity: 6, ...options });
}

export function createGameDayGame(options) {
  return createGame({ startOffsetMs: 30 * MINUTE_MS, ...options });
}

/** Seeds a running game. Its players fill teams of `teamSizes` in order, and the rest are absent. */
export async function createLockedGame({
  teamSizes = [1, 1, 0],
  absentCount = 0,
  ...options
} = {}) {
  const [sizeA, sizeB, sizeC] = teamSizes;
  const players = options.players ?? (await createPlayers(sizeA + sizeB + sizeC + absentCount));
  const ids = getIds(players);
  const teams = { A: ids.splice(0, sizeA), B: ids.splice(0, sizeB), C: ids.splice(0, sizeC) };
  return createGame({ startOffsetMs: -HOUR_MS, teams, ...options, players });
}

/** Seeds a game that team A won `endOffsetMs` from now. */
export async function createFinishedGame({ endOffsetMs = 0, ...options } = {}) {
  const fixture = await createLockedGame({
    teamSizes: [3, 3, 0],
    startOffsetMs: endOffsetMs - HOUR_MS,
    ...options,
  });
  await seedResult(fixture.gameId, { winner: "A", finishedAtMs: Date.now() + endOffsetMs });
  return fixture;
}
