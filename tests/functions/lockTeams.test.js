import { MINUTE_MS } from "../../functions/domain/durations.js";
import { getOutcome } from "../support/callables.js";
import { fetchGame, fetchParticipation } from "../support/documents.js";
import { createFullGame, createGame, createGameDayGame } from "../support/games.js";
import { getIds } from "../support/players.js";

function createGuests(guestCount) {
  return Array.from({ length: guestCount }, (_, index) => ({
    id: `guest-${index}`,
    name: `Guest ${index}`,
    level: 3,
  }));
}

describe("lockTeams", () => {
  test("makes only the members of a team present", async () => {
    const { gameId, organiser, players } = await createGameDayGame({ playerCount: 4 });
    const [first, second, third] = getIds(players);

    await organiser.callFunction("lockTeams", {
      gameId,
      teams: { A: [first], B: [second], C: [third] },
    });

    expect(
      await Promise.all(players.map((player) => fetchParticipation(gameId, player))),
    ).toMatchObject([
      { state: "present", team: "A" },
      { state: "present", team: "B" },
      { state: "present", team: "C" },
      { state: "joined", team: null },
    ]);
  });

  test("refuses more than 60 minutes before the start", async () => {
    const { gameId, organiser, players } = await createGame({
      playerCount: 2,
      startOffsetMs: 65 * MINUTE_MS,
    });
    const teams = { A: [players[0].id], B: [players[1].id] };

    expect(await getOutcome(organiser.callFunction("lockTeams", { gameId, teams }))).toBe(
      "game_day_not_open",
    );
  });

  test.each([
    ["team_member_unknown", (ids) => ({ teams: { A: [ids[0]], B: ["unknownUser"] } })],
    ["team_member_duplicate", (ids) => ({ teams: { A: [ids[0]], B: [ids[1]], C: [ids[0]] } })],
    ["teams_unequal", (ids) => ({ teams: { A: ids.slice(0, 2), B: [ids[2]] } })],
    ["team_size_invalid", (ids) => ({ teams: { A: ids.slice(0, 4), B: ids.slice(4) } })],
    [
      "guest_limit",
      (ids) => ({
        teams: { A: [ids[0]], B: [ids[1]], C: getIds(createGuests(11)) },
        guests: createGuests(11),
      }),
    ],
  ])("refuses with %s and changes nothing", async (expectedReason, getInput) => {
    const { gameId, organiser, players } = await createGameDayGame({ playerCount: 8 });
    const storedGame = await fetchGame(gameId);

    const outcome = await getOutcome(
      organiser.callFunction("lockTeams", { gameId, ...getInput(getIds(players)) }),
    );

    expect(outcome).toBe(expectedReason);
    expect(await fetchGame(gameId)).toEqual(storedGame);
  });

  test("accepts ten guests", async () => {
    const { gameId, organiser } = await createGameDayGame();
    const guests = createGuests(10);
    const [firstGuestId, ...otherGuestIds] = getIds(guests);

    await organiser.callFunction("lockTeams", {
      gameId,
      guests,
      teams: { A: [organiser.id], B: [firstGuestId], C: otherGuestIds },
    });

    expect(await fetchGame(gameId)).toMatchObject({ status: "teams_set", guests });
  });
});

describe("a waitlisted player", () => {
  async function createWaitlistScenario() {
    const { gameId, organiser, waitlist } = await createFullGame({
      waitlistCount: 1,
      startOffsetMs: 30 * MINUTE_MS,
    });
    const [player] = waitlist;
    const lockInPlayer = () =>
      organiser.callFunction("lockTeams", { gameId, teams: { A: [organiser.id], B: [player.id] } });
    return { gameId, organiser, player, lockInPlayer };
  }

  test("can be locked in after checking in", async () => {
    const { gameId, player, lockInPlayer } = await createWaitlistScenario();
    await player.callFunction("checkInPlayer", { gameId });

    await lockInPlayer();

    expect((await fetchParticipation(gameId, player)).state).toBe("present");
  });

  test("cannot be locked in without checking in", async () => {
    const { lockInPlayer } = await createWaitlistScenario();

    expect(await getOutcome(lockInPlayer())).toBe("team_member_unknown");
  });

  test("cannot be locked in with a conflict", async () => {
    const { gameId, player, lockInPlayer } = await createWaitlistScenario();
    await player.callFunction("checkInPlayer", { gameId });
    await createGameDayGame({ players: [player] });

    expect(await getOutcome(lockInPlayer())).toBe("schedule_conflict");
  });

  test("returns to the waitlist of a full game when the teams are unlocked", async () => {
    const { gameId, organiser, player, lockInPlayer } = await createWaitlistScenario();
    await player.callFunction("checkInPlayer", { gameId });
    await lockInPlayer();

    await organiser.callFunction("unlockTeams", { gameId });

    expect(await fetchGame(gameId)).toMatchObject({
      status: "full",
      teams: null,
      waitlistIds: [player.id],
    });
  });
});
