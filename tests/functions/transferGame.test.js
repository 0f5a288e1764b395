import { getOutcome } from "../support/callables.js";
import { fetchNotifications } from "../support/documents.js";
import { createFullGame, createGame } from "../support/games.js";

test("notifies the new organiser", async () => {
  const { gameId, organiser, players } = await createGame({ playerCount: 2 });

  await organiser.callFunction("transferGame", { gameId, userId: players[1].id });

  expect(await fetchNotifications(players[1], "organiser_assigned")).toHaveLength(1);
});

test("refuses a waitlisted player", async () => {
  const { gameId, organiser, waitlist } = await createFullGame({ waitlistCount: 1 });

  expect(
    await getOutcome(organiser.callFunction("transferGame", { gameId, userId: waitlist[0].id })),
  ).toBe("player_not_joined");
});
