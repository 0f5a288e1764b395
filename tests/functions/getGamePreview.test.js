import { callFunction } from "../support/callables.js";
import { createGame } from "../support/games.js";

test("describes a game to a signed-out caller, whatever the code's case", async () => {
  const { game, court } = await createGame({ playerCount: 3, note: "North hoop" });

  const preview = await callFunction("getGamePreview", {
    shareCode: game.shareCode.toLowerCase(),
  });

  expect(preview).toMatchObject({
    status: "open",
    format: "3v3",
    joinedCount: 3,
    capacity: 8,
    note: "North hoop",
    court: { name: court.name },
  });
});

test("identifies no player", async () => {
  const { game, organiser } = await createGame();

  const preview = await callFunction("getGamePreview", { shareCode: game.shareCode });

  expect(JSON.stringify(preview)).not.toMatch(
    new RegExp(`${organiser.id}|${organiser.displayName}`),
  );
});
