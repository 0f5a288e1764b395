import { HOUR_MS } from "../../functions/domain/durations.js";
import { getOutcome, getSortedOutcomes } from "../support/callables.js";
import {
  fetchMatches,
  fetchParticipation,
  fetchProfile,
  fetchRatings,
} from "../support/documents.js";
import { createGameDayGame, createLockedGame } from "../support/games.js";
import { createPlayer, createPlayers } from "../support/players.js";

test("changes the ratings of equal teams by 8", async () => {
  const { gameId, organiser, players } = await createLockedGame({ teamSizes: [2, 2, 0] });

  await organiser.callFunction("recordResult", { gameId, winner: "A" });

  expect(await fetchRatings(players)).toEqual([1008, 1008, 992, 992]);
});

test("leaves the rating of a player on team C unchanged", async () => {
  const { gameId, organiser, players } = await createLockedGame({ teamSizes: [1, 1, 1] });

  await organiser.callFunction("recordResult", { gameId, winner: "A" });

  expect(await fetchRatings([players[2]])).toEqual([1000]);
});

test("counts the game for a player on team C", async () => {
  const { gameId, organiser, players } = await createLockedGame({ teamSizes: [1, 1, 1] });

  await organiser.callFunction("recordResult", { gameId, winner: "draw" });

  expect((await fetchProfile(players[2])).gamesPlayed).toBe(1);
});

describe("a joined player on no team", () => {
  async function recordResultWithAbsence() {
    const { gameId, organiser, players } = await createLockedGame({ absentCount: 1 });
    await organiser.callFunction("recordResult", { gameId, winner: "A" });
    return { gameId, absentPlayer: players[2] };
  }

  test("becomes a no-show", async () => {
    const { gameId, absentPlayer } = await recordResultWithAbsence();

    expect((await fetchParticipation(gameId, absentPlayer)).state).toBe("no_show");
  });

  test("loses 10 rating", async () => {
    const { absentPlayer } = await recordResultWithAbsence();

    expect((await fetchProfile(absentPlayer)).rating).toBe(990);
  });

  test("keeps their game count", async () => {
    const { absentPlayer } = await recordResultWithAbsence();

    expect((await fetchProfile(absentPlayer)).gamesPlayed).toBe(0);
  });
});

test("applies no penalty to a player who joined after the lock", async () => {
  const { gameId, organiser } = await createLockedGame();
  const latePlayer = await createPlayer();
  await latePlayer.callFunction("joinGame", { gameId });

  await organiser.callFunction("recordResult", { gameId, winner: "A" });

  expect(await fetchRatings([latePlayer])).toEqual([1000]);
});

test("counts a guest in the team's average", async () => {
  const players = await createPlayers(3);
  const teams = { A: [players[0].id, "guest-1"], B: [players[1].id, players[2].id], C: [] };
  const { gameId } = await createLockedGame({
    players,
    teams,
    guests: [{ id: "guest-1", name: "Luis", level: 5 }],
  });

  await players[0].callFunction("recordResult", { gameId, winner: "A" });

  // A averages 1050 against 1000, so its expected score is 0.57146.
  expect((await fetchProfile(players[0])).rating).toBeCloseTo(1006.857, 3);
});

test("changes nothing for a win over guests only", async () => {
  const players = await createPlayers(2);
  const teams = { A: [players[0].id], B: ["guest-1"], C: [] };
  const { gameId } = await createLockedGame({
    players,
    teams,
    guests: [{ id: "guest-1", name: "Luis", level: 5 }],
  });

  await players[0].callFunction("recordResult", { gameId, winner: "A" });

  expect(await Promise.all(players.map(fetchProfile))).toMatchObject([
    { rating: 1000, gamesPlayed: 0 },
    { rating: 1000, gamesPlayed: 0 },
  ]);
});

test("writes a rank-up activity when the result crosses a threshold", async () => {
  const players = [await createPlayer({ rating: 1095 }), await createPlayer()];
  const { gameId, organiser } = await createLockedGame({ players });

  await organiser.callFunction("recordResult", { gameId, winner: "A" });

  expect(await fetchMatches("activities", "userId", organiser.id)).toMatchObject([
    { type: "rank_up", refId: "Starter" },
  ]);
});

test("applies simultaneous identical results once", async () => {
  const { gameId, organiser, players } = await createLockedGame();

  await Promise.all(
    [1, 2, 3].map(() => organiser.callFunction("recordResult", { gameId, winner: "A" })),
  );

  expect(await fetchRatings(players)).toEqual([1008, 992]);
});

test("accepts one of two simultaneous different results", async () => {
  const { gameId, organiser } = await createLockedGame();

  const outcomes = await getSortedOutcomes(
    ["A", "B"].map((winner) => organiser.callFunction("recordResult", { gameId, winner })),
  );

  expect(outcomes).toEqual(["accepted", "game_finished"]);
});

test("refuses a game without locked teams", async () => {
  const { gameId, organiser } = await createGameDayGame();

  expect(await getOutcome(organiser.callFunction("recordResult", { gameId, winner: "A" }))).toBe(
    "teams_not_locked",
  );
});

test("refuses a game that started 3 hours ago", async () => {
  const { gameId, organiser } = await createLockedGame({ startOffsetMs: -3 * HOUR_MS });

  expect(await getOutcome(organiser.callFunction("recordResult", { gameId, winner: "A" }))).toBe(
    "game_finished",
  );
});

test("tells only the other present players that respect has opened", async () => {
  const { gameId, organiser, players } = await createLockedGame({ absentCount: 1 });

  await organiser.callFunction("recordResult", { gameId, winner: "A" });

  expect(await fetchMatches("notifications", "gameId", gameId)).toMatchObject([
    { type: "respect_opened", userId: players[1].id },
  ]);
});
