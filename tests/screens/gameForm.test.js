import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/app.js";
import { fetchMatches } from "../support/documents.js";
import { createCourt, createGame } from "../support/games.js";
import {
  chooseTime,
  fillField,
  launchAtGame,
  pressControl,
  pressInOverlay,
} from "../support/interactions.js";
import { dropNextResponse } from "../support/network.js";
import { createPlayer } from "../support/players.js";

describe("New game", () => {
  async function openNewGame() {
    const court = await createCourt();
    await createCourt({ lat: court.lat + 0.01, lng: court.lng });
    await launchApp({ player: await createPlayer(), position: court });
    await screen.findByText("No games yet");
    await pressControl("New game");
    return court;
  }

  test("creates a game at the nearest court with the preselected values", async () => {
    const court = await openNewGame();

    await pressControl("Create game");

    await screen.findByText("Players 1/8");
    expect(screen.getByText(court.name)).toBeOnTheScreen();
  });

  test("creates one game with the typed note when retried after a lost response", async () => {
    const court = await openNewGame();
    await fillField("Note (optional)", "North hoop");
    dropNextResponse("createGame");
    await pressControl("Create game");

    await pressControl("Retry");

    await screen.findByText("Players 1/8");
    expect(await fetchMatches("games", "courtId", court.id)).toMatchObject([
      { note: "North hoop" },
    ]);
  });

  test("keeps a typed note while a new court is added and loaded", async () => {
    await openNewGame();
    await fillField("Note (optional)", "North hoop");

    await pressControl(/Change$/);
    await pressControl("Add court");
    await pressControl("Pin the centre");
    await fillField("Name", "Mill Street");
    await pressControl("Save court");

    expect(await screen.findByLabelText("Note (optional)")).toHaveDisplayValue("North hoop");
  });

  test("asks before Back discards a typed note", async () => {
    await openNewGame();
    await fillField("Note (optional)", "North hoop");

    await pressControl("Back");
    await pressInOverlay("Keep editing");

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("North hoop");
  });
});

describe("Edit game", () => {
  test.each([
    ["follows the format from its default", 8, "10 players"],
    ["stays at a custom value", 16, "16 players"],
    ["rises to the format's minimum", 7, "8 players"],
  ])("on a change from 3v3 to 4v4 the capacity %s", async (_, capacity, expectedText) => {
    const { game, organiser } = await createGame({ capacity });
    await launchAtGame(organiser, game);
    await pressControl("Edit");

    await pressControl("4v4", "radio");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("changes the time", async () => {
    const { game, organiser } = await createGame();
    await launchAtGame(organiser, game);

    await pressControl("Edit");
    await chooseTime(21, 30);
    await pressControl("Save changes");

    expect(await screen.findByText("Tomorrow, 21:30")).toBeOnTheScreen();
  });
});
