import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/app.js";
import { fetchMatches } from "../support/documents.js";
import { createCourt, createFinishedGame, createFullGame, createGame } from "../support/games.js";
import {
  chooseTime,
  fillField,
  launchAtGame,
  openTab,
  pressControl,
  pressInOverlay,
  selectMenuItem,
} from "../support/interactions.js";
import { dropNextResponse, interceptNextCall } from "../support/network.js";
import { createPlayer, createPlayers } from "../support/players.js";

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

  test("asks before Back discards a typed note", async () => {
    await openNewGame();
    await fillField("Note (optional)", "North hoop");

    await pressControl("Back");
    await pressInOverlay("Keep editing");

    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("North hoop");
  });
});

describe("a player", () => {
  test("sees another player join live", async () => {
    const { game, gameId, players } = await createGame({ playerCount: 2 });
    const newcomer = await createPlayer();
    await launchAtGame(players[1], game);

    await newcomer.callFunction("joinGame", { gameId });

    expect(await screen.findByText(newcomer.displayName)).toBeOnTheScreen();
  });

  test("is offered the waitlist after losing the last spot", async () => {
    const { game, gameId } = await createGame({ playerCount: 7 });
    const [player, rival] = await createPlayers(2);
    await launchAtGame(player, game);
    interceptNextCall("joinGame", async (url, options) => {
      await rival.callFunction("joinGame", { gameId });
      return fetch(url, options);
    });

    await pressControl("Join");
    await pressInOverlay("Join waitlist");

    expect(await screen.findByText("Waitlist #1")).toBeOnTheScreen();
  });

  test("leaves after a confirmation", async () => {
    const { game, players } = await createGame({ playerCount: 2 });
    await launchAtGame(players[1], game);

    await pressControl("Leave");
    await pressInOverlay("Leave");

    expect(await screen.findByText("Players 1/8")).toBeOnTheScreen();
  });

  test("shares text with the format, court, local time, spots and link", async () => {
    const court = await createCourt({ name: "West 4th", timeZone: "America/New_York" });
    const { game, organiser } = await createGame({
      court,
      startAtMs: Date.parse("2038-01-13T00:30Z"),
    });
    const shareSheet = { shareText: jest.fn() };
    await launchAtGame(organiser, game, { adapters: { shareSheet } });

    await pressControl("Share link");

    expect(shareSheet.shareText.mock.lastCall[0].split("\n")).toEqual([
      "🏀 3v3 basketball at West 4th",
      "Tue 12 Jan, 19:30 New York time · 7 spots left",
      expect.stringMatching(new RegExp(`^Join on Rimside: http.*/g/${game.shareCode}$`)),
    ]);
  });

  test.each([
    ["Add to calendar", (game) => `/calendar/${game.shareCode}.ics`],
    ["Directions", (game) => `=${game.lat},${game.lng}`],
  ])("opens %s in another app", async (name, getExpectedText) => {
    const { game, organiser } = await createGame();
    const { adapters } = await launchAtGame(organiser, game);

    await pressControl(name);

    expect(adapters.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(getExpectedText(game)),
    );
  });
});

describe("the organiser", () => {
  test("changes the time", async () => {
    const { game, organiser } = await createGame();
    await launchAtGame(organiser, game);

    await pressControl("Edit");
    await chooseTime(21, 30);
    await pressControl("Save changes");

    expect(await screen.findByText("Tomorrow, 21:30")).toBeOnTheScreen();
  });

  test("cancels the game", async () => {
    const { game, organiser } = await createGame();
    await launchAtGame(organiser, game);

    await pressControl("Cancel");
    await pressInOverlay("Cancel game");

    expect(await screen.findByText("This game was cancelled.")).toBeOnTheScreen();
  });

  test("hands the game to a joined player", async () => {
    const { game, organiser, players } = await createGame({ playerCount: 2 });
    await launchAtGame(organiser, game);

    await selectMenuItem("Hand over to a player");
    await pressControl(`Choose ${players[1].displayName}`);
    await pressInOverlay("Hand over");

    expect(await screen.findByLabelText(`${players[1].displayName}, Organiser`)).toBeOnTheScreen();
  });

  test("repeats a finished game", async () => {
    const { game, organiser } = await createFinishedGame();
    await launchAtGame(organiser, game);

    await pressControl("Repeat next week");
    await pressInOverlay("Repeat");

    expect(await screen.findByText("Players 1/8")).toBeOnTheScreen();
  });
});

describe("the Games tab", () => {
  test("shows the waitlist position", async () => {
    const { waitlist } = await createFullGame({ waitlistCount: 2 });
    await launchApp({ player: waitlist[1] });

    await openTab("Games");

    expect(await screen.findByText("Waitlist #2")).toBeOnTheScreen();
  });

  test("shows a result with its rating change", async () => {
    const { players } = await createFinishedGame();
    await launchApp({ player: players[5] });

    await openTab("Games");

    expect(await screen.findByText("Lost −8")).toBeOnTheScreen();
  });

  test("opens respect that is still to give", async () => {
    const { players } = await createFinishedGame();
    await launchApp({ player: players[5] });
    await openTab("Games");

    await pressControl("Give respect");

    expect(await screen.findByText("Who earned it?")).toBeOnTheScreen();
  });
});
