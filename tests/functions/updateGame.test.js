import { DAY_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { getOutcome } from "../support/callables.js";
import { fetchGame, fetchNotifications, fetchParticipation } from "../support/documents.js";
import {
  createCourt,
  createFullGame,
  createGame,
  createLockedGame,
  getIsoTime,
} from "../support/games.js";

test("promotes in order when the capacity rises", async () => {
  const { gameId, organiser, waitlist } = await createFullGame({ waitlistCount: 3 });

  await organiser.callFunction("updateGame", { gameId, capacity: 8 });

  expect((await fetchGame(gameId)).playerIds.slice(6)).toEqual([waitlist[0].id, waitlist[1].id]);
});

test.each([
  ["a capacity below the joined count", { capacity: 6 }, "capacity_below_roster"],
  ["a format that exceeds the capacity", { format: "5v5" }, "capacity_out_of_range"],
  ["a start in 5 minutes", { startAt: getIsoTime(5 * MINUTE_MS) }, "start_too_soon"],
])("refuses %s", async (_, changes, expectedReason) => {
  const { gameId, organiser } = await createGame({ playerCount: 7 });

  expect(await getOutcome(organiser.callFunction("updateGame", { gameId, ...changes }))).toBe(
    expectedReason,
  );
});

test("accepts an unchanged start that is 5 minutes away", async () => {
  const { game, gameId, organiser } = await createGame({ startOffsetMs: 5 * MINUTE_MS });

  await organiser.callFunction("updateGame", {
    gameId,
    startAt: new Date(game.startAtMs).toISOString(),
    note: "North hoop",
  });

  expect((await fetchGame(gameId)).note).toBe("North hoop");
});

test("refuses a move that conflicts for the organiser", async () => {
  const { gameId, organiser } = await createGame();
  await createGame({ players: [organiser], startOffsetMs: 2 * DAY_MS });

  expect(
    await getOutcome(
      organiser.callFunction("updateGame", { gameId, startAt: getIsoTime(2 * DAY_MS) }),
    ),
  ).toBe("schedule_conflict");
});

test("tells a player that a move conflicts with their other game", async () => {
  const { gameId, organiser, players } = await createGame({ playerCount: 2 });
  await createGame({ players: [players[1]], startOffsetMs: 2 * DAY_MS });

  await organiser.callFunction("updateGame", { gameId, startAt: getIsoTime(2 * DAY_MS) });

  expect(await fetchNotifications(players[1], "game_changed")).toMatchObject([
    { changedFields: ["startAtMs"], hasConflict: true },
  ]);
});

test("does not notify the organiser", async () => {
  const { gameId, organiser } = await createGame();

  await organiser.callFunction("updateGame", { gameId, note: "North hoop" });

  expect(await fetchNotifications(organiser, "game_changed")).toEqual([]);
});

test("copies the position of a new court", async () => {
  const { gameId, organiser } = await createGame();
  const court = await createCourt({ lat: 40.42, lng: -3.7, timeZone: "Europe/Madrid" });

  await organiser.callFunction("updateGame", { gameId, courtId: court.id });

  expect(await fetchGame(gameId)).toMatchObject({
    lat: 40.42,
    lng: -3.7,
    timeZone: "Europe/Madrid",
  });
});

test.each([
  ["time", { startAt: getIsoTime(DAY_MS) }, { state: "joined", checkedInAtMs: null }],
  ["format", { format: "4v4" }, { state: "joined", checkedInAtMs: expect.any(Number) }],
  ["note", { note: "North hoop" }, { state: "present", checkedInAtMs: expect.any(Number) }],
])(
  "resets locked teams and check-ins as far as a new %s requires",
  async (_, changes, expectedParticipation) => {
    const { gameId, organiser } = await createLockedGame();
    await organiser.callFunction("checkInPlayer", { gameId });

    await organiser.callFunction("updateGame", { gameId, ...changes });

    expect(await fetchParticipation(gameId, organiser)).toMatchObject(expectedParticipation);
  },
);
