import { screen } from "@testing-library/react-native";
import { DAY_MS } from "../../functions/domain/durations.js";
import { launchApp } from "../support/app.js";
import { fetchMatches } from "../support/documents.js";
import { createGame } from "../support/games.js";
import {
  fillField,
  getGameLink,
  launchAtGame,
  openTab,
  pressControl,
  pressInOverlay,
  selectMenuItem,
} from "../support/interactions.js";
import { createPlayer, createPlayers } from "../support/players.js";

test("sends a report about a game", async () => {
  const { game, gameId } = await createGame();
  await launchAtGame(await createPlayer(), game);

  await selectMenuItem("Report game");
  await pressControl("Spam or fake", "radio");
  await fillField("Details (optional)", "Sells shoes");
  await pressControl("Send report");

  await screen.findByText("Players 1/8");
  expect(await fetchMatches("reports", "targetId", gameId)).toMatchObject([
    { reason: "spam", comment: "Sells shoes" },
  ]);
});

test("hides a blocked organiser's games, except one that the player has joined", async () => {
  const { game, court, organiser, players } = await createGame({ playerCount: 2 });
  await createGame({ court, players: [organiser], startOffsetMs: 2 * DAY_MS });
  const { openLink } = await launchApp({ player: players[1], position: court });
  await screen.findByText("2 games ahead");
  openLink(getGameLink(game));
  await pressControl(`${organiser.displayName}, Organiser`);

  await selectMenuItem("Block player");
  await pressInOverlay("Block");
  await screen.findByText("Unblock");
  await pressControl("Back");
  await pressControl("Back");

  expect(await screen.findByText("1 game ahead")).toBeOnTheScreen();
});

test("unblocks a player from the settings", async () => {
  const [player, otherPlayer] = await createPlayers(2);
  await player.callFunction("blockPlayer", { userId: otherPlayer.id });
  await launchApp({ player });
  await openTab("Profile");
  await pressControl("Blocked players");

  await pressControl(`Unblock ${otherPlayer.displayName}`);

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});
