import { getOutcome } from "../support/callables.js";
import { fetchMatches } from "../support/documents.js";
import { createFinishedGame, createFullGame } from "../support/games.js";
import { getIds } from "../support/players.js";

test("notifies the roster and the waitlist, but not the organiser", async () => {
  const { gameId, organiser, players, waitlist } = await createFullGame({ waitlistCount: 1 });

  await organiser.callFunction("cancelGame", { gameId });

  const notifiedIds = (await fetchMatches("notifications", "gameId", gameId)).map(
    ({ userId }) => userId,
  );
  expect(notifiedIds.sort()).toEqual(getIds([...players.slice(1), ...waitlist]).sort());
});

test("refuses a finished game", async () => {
  const { gameId, organiser } = await createFinishedGame();

  expect(await getOutcome(organiser.callFunction("cancelGame", { gameId }))).toBe("game_finished");
});
