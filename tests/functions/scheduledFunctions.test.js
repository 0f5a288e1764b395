import { runScheduledFunction } from "../../dev/backend/startBackend.js";
import { collections } from "../../functions/common/database.js";
import { deleteDocuments } from "../../functions/common/paging.js";
import { HOUR_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import {
  fetchGame,
  fetchMatches,
  fetchNotifications,
  fetchProfile,
  fetchRatings,
} from "../support/documents.js";
import {
  createFullGame,
  createGame,
  createGameDayGame,
  createLockedGame,
  getIsoTime,
} from "../support/games.js";

const BACKLOG_SIZE = 105;

/** Seeds more games than one page holds, behind a game that no handler can process. */
async function createBacklog(options) {
  const {
    court,
    players,
    gameId: corruptGameId,
  } = await createGame({ ...options, startOffsetMs: options.startOffsetMs - MINUTE_MS });
  await collections.games.doc(corruptGameId).update({ playerIds: null, courtId: "corrupt" });
  for (let index = 0; index < BACKLOG_SIZE; index += 1) {
    await createGame({ ...options, court, players });
  }
  return { court, organiser: players[0] };
}

afterEach(() => deleteDocuments(collections.games.where("courtId", "==", "corrupt")));

describe("finishOverdueGames", () => {
  test("finishes a game at its start plus 3 hours", async () => {
    const { game, gameId } = await createGame({ startOffsetMs: -4 * HOUR_MS });

    await runScheduledFunction("finishOverdueGames");

    expect(await fetchGame(gameId)).toMatchObject({
      status: "finished",
      winner: null,
      finishedAtMs: game.startAtMs + 3 * HOUR_MS,
    });
  });

  test("leaves a running game unfinished", async () => {
    const { gameId } = await createGame({ startOffsetMs: -2.9 * HOUR_MS });

    await runScheduledFunction("finishOverdueGames");

    expect((await fetchGame(gameId)).status).toBe("open");
  });

  test("counts the game only for present players", async () => {
    const { players } = await createLockedGame({ absentCount: 1, startOffsetMs: -4 * HOUR_MS });

    await runScheduledFunction("finishOverdueGames");

    const profiles = await Promise.all(players.map(fetchProfile));
    expect(profiles.map((profile) => profile.gamesPlayed)).toEqual([1, 1, 0]);
  });

  test("changes no rating", async () => {
    const { players } = await createLockedGame({ absentCount: 1, startOffsetMs: -4 * HOUR_MS });

    await runScheduledFunction("finishOverdueGames");

    expect(await fetchRatings(players)).toEqual([1000, 1000, 1000]);
  });

  test("counts nothing when teams were never locked", async () => {
    const { organiser } = await createGame({ startOffsetMs: -4 * HOUR_MS });

    await runScheduledFunction("finishOverdueGames");

    expect((await fetchProfile(organiser)).gamesPlayed).toBe(0);
  });

  test("pages through a backlog past a corrupt game", async () => {
    const { court } = await createBacklog({ startOffsetMs: -4 * HOUR_MS });

    await runScheduledFunction("finishOverdueGames");

    const games = await fetchMatches("games", "courtId", court.id);
    expect(games.map((game) => game.status)).toEqual(Array(BACKLOG_SIZE).fill("finished"));
  });
});

describe("sendGameReminders", () => {
  async function countReminders(player) {
    await runScheduledFunction("sendGameReminders");
    return (await fetchNotifications(player, "game_reminder")).length;
  }

  test.each([
    [65, 0],
    [59, 1],
    [5, 1],
    [-5, 0],
  ])("%i minutes before the start sends %i", async (minuteCount, expectedCount) => {
    const { organiser } = await createGame({
      hasReminder: true,
      startOffsetMs: minuteCount * MINUTE_MS,
    });

    expect(await countReminders(organiser)).toBe(expectedCount);
  });

  test("leaves the reminder unchanged when it runs again", async () => {
    const { organiser } = await createGameDayGame({ hasReminder: true });
    await runScheduledFunction("sendGameReminders");
    const [{ id, createdAtMs }] = await fetchNotifications(organiser, "game_reminder");

    await runScheduledFunction("sendGameReminders");

    expect(await fetchNotifications(organiser, "game_reminder")).toMatchObject([
      { id, createdAtMs },
    ]);
  });

  test("sends another after a time change", async () => {
    const { gameId, organiser } = await createGameDayGame({ hasReminder: true });
    await runScheduledFunction("sendGameReminders");

    await organiser.callFunction("updateGame", { gameId, startAt: getIsoTime(50 * MINUTE_MS) });

    expect(await countReminders(organiser)).toBe(2);
  });

  test("sends none for a cancelled game", async () => {
    const { organiser } = await createGameDayGame({ hasReminder: true, status: "cancelled" });

    expect(await countReminders(organiser)).toBe(0);
  });

  test("sends none to the waitlist", async () => {
    const { waitlist } = await createFullGame({
      hasReminder: true,
      waitlistCount: 1,
      startOffsetMs: 30 * MINUTE_MS,
    });

    expect(await countReminders(waitlist[0])).toBe(0);
  });

  test("pages through a backlog past a corrupt game", async () => {
    const { organiser } = await createBacklog({ hasReminder: true, startOffsetMs: 30 * MINUTE_MS });

    expect(await countReminders(organiser)).toBe(BACKLOG_SIZE);
  });
});
