import { MINUTE_MS } from "../../functions/domain/durations.js";
import { getOutcome } from "../support/callables.js";
import { fetchParticipation } from "../support/documents.js";
import { createGame, createGameDayGame } from "../support/games.js";

test("sets checkedInAt and leaves the player joined", async () => {
  const { gameId, organiser } = await createGameDayGame();

  await organiser.callFunction("checkInPlayer", { gameId });

  expect(await fetchParticipation(gameId, organiser)).toMatchObject({
    state: "joined",
    checkedInAtMs: expect.any(Number),
  });
});

test("refuses more than 60 minutes before the start", async () => {
  const { gameId, organiser } = await createGame({ startOffsetMs: 65 * MINUTE_MS });

  expect(await getOutcome(organiser.callFunction("checkInPlayer", { gameId }))).toBe(
    "game_day_not_open",
  );
});
