import { HOUR_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { getOutcome, getSortedOutcomes } from "../support/callables.js";
import {
  fetchActivityTypes,
  fetchGame,
  fetchMatches,
  fetchNotifications,
} from "../support/documents.js";
import {
  createFinishedGame,
  createFullGame,
  createGame,
  createLockedGame,
} from "../support/games.js";
import { createPlayer, createPlayers, createUniqueId, getIds } from "../support/players.js";

test("makes the game full when a player takes the last spot", async () => {
  const { gameId } = await createGame({ playerCount: 5, capacity: 6 });
  const player = await createPlayer();

  await player.callFunction("joinGame", { gameId });

  expect((await fetchGame(gameId)).status).toBe("full");
});

test("notifies the organiser", async () => {
  const { gameId, organiser } = await createGame();
  const player = await createPlayer();

  await player.callFunction("joinGame", { gameId });

  expect(await fetchNotifications(organiser, "player_joined")).toMatchObject([
    { gameId, actorId: player.id },
  ]);
});

test("refuses a full game as resource-exhausted without allowWaitlist", async () => {
  const { gameId } = await createFullGame();
  const player = await createPlayer();

  await expect(player.callFunction("joinGame", { gameId })).rejects.toMatchObject({
    status: "RESOURCE_EXHAUSTED",
    reason: "game_full",
  });
});

test("writes no activity for waitlisting", async () => {
  const { gameId } = await createFullGame();
  const player = await createPlayer();

  await player.callFunction("joinGame", { gameId, allowWaitlist: true });

  expect(await fetchActivityTypes(player)).toEqual([]);
});

test("leaves the activity unchanged when a player rejoins", async () => {
  const { gameId } = await createGame();
  const player = await createPlayer();
  await player.callFunction("joinGame", { gameId });
  const [firstActivity] = await fetchMatches("activities", "userId", player.id);
  await player.callFunction("leaveGame", { gameId });

  await player.callFunction("joinGame", { gameId });

  expect(await fetchMatches("activities", "userId", player.id)).toEqual([firstActivity]);
});

test("puts a rejoining player at the end of the waitlist", async () => {
  const { gameId, waitlist } = await createFullGame({ waitlistCount: 2 });
  await waitlist[0].callFunction("leaveGame", { gameId });

  await waitlist[0].callFunction("joinGame", { gameId, allowWaitlist: true });

  expect((await fetchGame(gameId)).waitlistIds).toEqual([waitlist[1].id, waitlist[0].id]);
});

test.each([
  [49, "accepted"],
  [50, "waitlist_full"],
])("with %i players waiting gives %s", async (waitingCount, expectedOutcome) => {
  const { gameId } = await createFullGame({
    waitlistIds: Array.from({ length: waitingCount }, () => createUniqueId()),
  });
  const player = await createPlayer();

  expect(await getOutcome(player.callFunction("joinGame", { gameId, allowWaitlist: true }))).toBe(
    expectedOutcome,
  );
});

test.each([
  ["a cancelled game", { status: "cancelled" }, "game_cancelled"],
  ["a game that started 3 hours ago", { startOffsetMs: -3 * HOUR_MS }, "game_finished"],
])("refuses %s", async (_, options, expectedReason) => {
  const { gameId } = await createGame(options);
  const player = await createPlayer();

  expect(await getOutcome(player.callFunction("joinGame", { gameId }))).toBe(expectedReason);
});

test("keeps the status teams_set when a player joins after the lock", async () => {
  const { gameId } = await createLockedGame();
  const player = await createPlayer();

  await player.callFunction("joinGame", { gameId });

  expect((await fetchGame(gameId)).status).toBe("teams_set");
});

describe("the conflict check", () => {
  async function joinGameAt(player, startAtMs) {
    const { gameId } = await createGame({ startAtMs });
    return getOutcome(player.callFunction("joinGame", { gameId }));
  }

  test.each([
    [119, "schedule_conflict"],
    [120, "accepted"],
  ])("for starts %i minutes apart gives %s", async (minuteCount, expectedOutcome) => {
    const { game, organiser } = await createGame();

    expect(await joinGameAt(organiser, game.startAtMs + minuteCount * MINUTE_MS)).toBe(
      expectedOutcome,
    );
  });

  test("counts a finished game", async () => {
    const { game, organiser } = await createFinishedGame();

    expect(await joinGameAt(organiser, game.startAtMs + 90 * MINUTE_MS)).toBe("schedule_conflict");
  });

  test("ignores a waitlisted game", async () => {
    const { game, waitlist } = await createFullGame({ waitlistCount: 1 });

    expect(await joinGameAt(waitlist[0], game.startAtMs)).toBe("accepted");
  });

  test("ignores a game that the player left", async () => {
    const { game, gameId, players } = await createGame({ playerCount: 2 });
    await players[1].callFunction("leaveGame", { gameId });

    expect(await joinGameAt(players[1], game.startAtMs)).toBe("accepted");
  });

  test("ignores a cancelled game", async () => {
    const { game, gameId, organiser } = await createGame();
    await organiser.callFunction("cancelGame", { gameId });

    expect(await joinGameAt(organiser, game.startAtMs)).toBe("accepted");
  });
});

describe("simultaneous joins", () => {
  test("by 50 players give an exact roster and waitlist", async () => {
    const { gameId, organiser } = await createGame({ capacity: 10 });
    const players = await createPlayers(50);

    const results = await Promise.all(
      players.map((player) => player.callFunction("joinGame", { gameId, allowWaitlist: true })),
    );

    const getIdsWithState = (state) =>
      getIds(players.filter((_, index) => results[index].state === state));
    const { playerIds, waitlistIds } = await fetchGame(gameId);
    expect([playerIds.length, waitlistIds.length]).toEqual([10, 41]);
    expect(playerIds.sort()).toEqual([organiser.id, ...getIdsWithState("joined")].sort());
    expect(waitlistIds.sort()).toEqual(getIdsWithState("waitlisted").sort());
  });

  test("for the last spot admit exactly one player", async () => {
    const { gameId } = await createGame({ playerCount: 5, capacity: 6 });
    const players = await createPlayers(2);

    const outcomes = await getSortedOutcomes(
      players.map((player) => player.callFunction("joinGame", { gameId })),
    );

    expect(outcomes).toEqual(["accepted", "game_full"]);
  });

  test("of two conflicting games admit the player to exactly one", async () => {
    const games = await Promise.all([createGame(), createGame()]);
    const player = await createPlayer();

    const outcomes = await getSortedOutcomes(
      games.map(({ gameId }) => player.callFunction("joinGame", { gameId })),
    );

    expect(outcomes).toEqual(["accepted", "schedule_conflict"]);
  });
});
