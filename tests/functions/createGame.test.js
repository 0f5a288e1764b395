import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { getOutcome } from "../support/callables.js";
import { fetchActivityTypes, fetchGame } from "../support/documents.js";
import { createCourt, createGame, getIsoTime } from "../support/games.js";
import { createPlayer, createUniqueId } from "../support/players.js";

async function callCreateGame(player, fields) {
  const court = await createCourt();
  return player.callFunction("createGame", {
    requestId: createUniqueId(),
    courtId: court.id,
    startAt: getIsoTime(DAY_MS),
    format: "4v4",
    ...fields,
  });
}

test("creates an open game with the default capacity that its organiser has joined", async () => {
  const organiser = await createPlayer();

  const { gameId, shareCode } = await callCreateGame(organiser);

  expect(await fetchGame(gameId)).toMatchObject({
    status: "open",
    capacity: 10,
    shareCode,
    organiserId: organiser.id,
    playerIds: [organiser.id],
  });
});

test("writes only the game_created activity", async () => {
  const organiser = await createPlayer();

  await callCreateGame(organiser);

  expect(await fetchActivityTypes(organiser)).toEqual(["game_created"]);
});

test("refuses a start that conflicts with the organiser's other game", async () => {
  const { organiser } = await createGame({ startOffsetMs: DAY_MS + HOUR_MS });

  expect(await getOutcome(callCreateGame(organiser))).toBe("schedule_conflict");
});

test.each([
  ["a start in 5 minutes", { startAt: getIsoTime(5 * MINUTE_MS) }, "start_too_soon"],
  ["a start in 31 days", { startAt: getIsoTime(31 * DAY_MS) }, "start_too_late"],
  ["a start without a time zone", { startAt: "2027-01-12T19:00:00" }, "invalid_argument"],
  ["a capacity below two teams", { capacity: 7 }, "capacity_out_of_range"],
  ["a note of 201 characters", { note: "n".repeat(201) }, "note_too_long"],
  ["an offensive note", { note: "no assholes" }, "offensive_text"],
  ["an unknown court", { courtId: "missing" }, "court_not_found"],
])("refuses %s", async (_, fields, expectedReason) => {
  expect(await getOutcome(callCreateGame(await createPlayer(), fields))).toBe(expectedReason);
});
