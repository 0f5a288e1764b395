import { readFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { OFFLINE_COPY_KEY } from "../../stores/offlineCopyFormat.js";
import { launchApp, waitForOfflineCopy } from "../support/app.js";
import { createFinishedGame, createGame } from "../support/games.js";
import { launchAtGame, openTab, pressControl } from "../support/interactions.js";
import { createPlayer } from "../support/players.js";

async function restartOffline() {
  const { game, court, players } = await createGame({ playerCount: 5 });
  await launchApp({ player: players[0], position: court });
  const savedCopy = await waitForOfflineCopy(
    court.name,
    ...players.map((player) => player.displayName),
  );
  const app = await launchApp({ position: court, isOnline: false });
  return { ...app, game, court, players, savedCopy };
}

test("shows the saved pins on a cold start", async () => {
  const { court } = await restartOffline();

  expect(await screen.findByLabelText(`Pin: ${court.name}, 1 game coming up`)).toBeOnTheScreen();
});

test("keeps the saved documents when it writes the copy again", async () => {
  const { savedCopy, court } = await restartOffline();

  await launchApp({ position: { ...court, lat: -61.5 }, isOnline: false });

  const { courts, games, users } = JSON.parse(savedCopy).tables;
  expect(JSON.parse(await waitForOfflineCopy("-61.5")).tables).toMatchObject({
    courts,
    games,
    users,
  });
});

test("opens the roster of the player's game, though it was never opened online", async () => {
  const { court, players } = await restartOffline();
  await openTab("Games");

  await pressControl(court.name);

  expect(await screen.findByText(players[4].displayName)).toBeOnTheScreen();
});

test("disables creating a game and says why", async () => {
  await restartOffline();

  expect(await screen.findByRole("button", { name: "Reconnect to create" })).toBeDisabled();
});

test("disables respect and says why", async () => {
  const { game, organiser } = await createFinishedGame();
  const { setOnline } = await launchAtGame(organiser, game);
  await screen.findByText("Won +8");

  setOnline(false);

  expect(screen.getByRole("button", { name: "Give respect" })).toBeDisabled();
  expect(screen.getByText("Reconnect to give respect.")).toBeOnTheScreen();
});

test("refreshes the map on reconnection", async () => {
  const { game, players, setOnline } = await restartOffline();
  await screen.findByText("1 game ahead");
  await players[0].callFunction("cancelGame", { gameId: game.id });

  setOnline(true);

  expect(await screen.findByText("No games yet")).toBeOnTheScreen();
});

test("replaces a corrupt copy", async () => {
  const player = await createPlayer();
  await AsyncStorage.setItem(OFFLINE_COPY_KEY, '{"version":1,"tab');

  await launchApp({ player });

  expect(JSON.parse(await waitForOfflineCopy(player.displayName)).ownerId).toBe(player.id);
});

test("opens a game from a copy in format version 1", async () => {
  const player = await createPlayer();
  const copy = readFileSync("tests/support/offlineCopyVersion1.json", "utf8");
  await AsyncStorage.setItem(OFFLINE_COPY_KEY, copy.replaceAll("OWNER_ID", player.id));
  await launchApp({ player, isOnline: false });
  await openTab("Games");

  await pressControl("Mill Street");

  expect(await screen.findByText("Note from Alex")).toBeOnTheScreen();
});
