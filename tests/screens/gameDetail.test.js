import { screen } from "@testing-library/react-native";
import { createCourt, createFinishedGame, createGame } from "../support/games.js";
import {
  launchAtGame,
  pressControl,
  pressInOverlay,
  selectMenuItem,
} from "../support/interactions.js";
import { interceptNextCall } from "../support/network.js";
import { createPlayer, createPlayers } from "../support/players.js";

describe("a player", () => {
  test("sees another player join live", async () => {
    const { game, gameId, players } = await createGame({ playerCount: 2 });
    const otherPlayer = await createPlayer();
    await launchAtGame(players[1], game);

    await otherPlayer.callFunction("joinGame", { gameId });

    expect(await screen.findByText(otherPlayer.displayName)).toBeOnTheScreen();
  });

  test("is offered the waitlist after losing the last spot", async () => {
    const { game, gameId } = await createGame({ playerCount: 7 });
    const [player, otherPlayer] = await createPlayers(2);
    await launchAtGame(player, game);
    interceptNextCall("joinGame", async (url, options) => {
      await otherPlayer.callFunction("joinGame", { gameId });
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
  test("cancels the game", async () => {
    const { game, organiser } = await createGame();
    await launchAtGame(organiser, game);

    await pressControl("Cancel");
    await pressInOverlay("Cancel game");

    expect(await screen.findByText("This game was cancelled.")).toBeOnTheScreen();
  });

  test("transfers the game to a joined player", async () => {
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
