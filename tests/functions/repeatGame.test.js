import { DAY_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { fetchGame, fetchMatches, fetchNotifications } from "../support/documents.js";
import { createFinishedGame, createFullGame, createGame } from "../support/games.js";
import { createUniqueId, getIds } from "../support/players.js";

function repeatGame({ organiser, gameId }) {
  return organiser.callFunction("repeatGame", { gameId, requestId: createUniqueId() });
}

test("creates the same game a week later with only the organiser joined", async () => {
  const source = await createFinishedGame({ format: "5v5", capacity: 14, note: "Bring a ball" });

  const { gameId } = await repeatGame(source);

  expect(await fetchGame(gameId)).toMatchObject({
    courtId: source.court.id,
    startAtMs: Math.floor(source.game.startAtMs / MINUTE_MS) * MINUTE_MS + 7 * DAY_MS,
    format: "5v5",
    capacity: 14,
    note: "Bring a ball",
    playerIds: [source.organiser.id],
  });
});

test("invites the roster, the waitlist and a player who dropped out", async () => {
  const source = await createFullGame({ waitlistCount: 2 });
  await source.players[1].callFunction("leaveGame", { gameId: source.gameId });

  const { gameId } = await repeatGame(source);

  const invitedIds = (await fetchMatches("notifications", "gameId", gameId)).map(
    ({ userId }) => userId,
  );
  expect(invitedIds.sort()).toEqual(
    getIds([...source.players.slice(1), ...source.waitlist]).sort(),
  );
});

test("does not invite a player whom the organiser blocked", async () => {
  const source = await createGame({ playerCount: 2 });
  await source.organiser.callFunction("blockPlayer", { userId: source.players[1].id });

  await repeatGame(source);

  expect(await fetchNotifications(source.players[1], "game_invitation")).toEqual([]);
});
