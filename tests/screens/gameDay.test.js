import { screen, within } from "@testing-library/react-native";
import { View } from "react-native";
import { MINUTE_MS } from "../../functions/domain/durations.js";
import { waitForOfflineCopy } from "../support/app.js";
import { fetchGame } from "../support/documents.js";
import { createGame, createGameDayGame, createLockedGame } from "../support/games.js";
import { fillField, launchAtGame, performGesture, pressControl } from "../support/interactions.js";
import { createPlayer, getIds } from "../support/players.js";

/** Opens Form teams with everyone checked in. Four ratings deal A as the first and the last. */
async function openFormTeams() {
  const players = await Promise.all(
    [1030, 1020, 1010, 1000].map((rating) => createPlayer({ rating })),
  );
  const fixture = await createGameDayGame({ players, checkedInIds: getIds(players) });
  const app = await launchAtGame(fixture.organiser, fixture.game);
  await pressControl("Form teams");
  return { ...fixture, ...app };
}

function findInTeam(teamName, player) {
  return within(screen.getByLabelText(`Team ${teamName}`)).findByText(player.displayName);
}

test("checks a player in", async () => {
  const { game, players } = await createGameDayGame({ playerCount: 2 });
  await launchAtGame(players[1], game);

  await pressControl("I'm here");

  expect(await screen.findByLabelText(`${players[1].displayName}, Rookie, here`)).toBeOnTheScreen();
});

test("disables Form teams until 60 minutes before the start", async () => {
  const { game, organiser } = await createGame({ startOffsetMs: 70 * MINUTE_MS });

  await launchAtGame(organiser, game);

  expect(screen.getByRole("button", { name: "Form teams" })).toBeDisabled();
});

test("swaps two tapped players", async () => {
  const { players } = await openFormTeams();
  await pressControl("Balance");

  await pressControl(players[0].displayName);
  await pressControl(players[1].displayName);

  expect(await findInTeam("B", players[0])).toBeOnTheScreen();
});

test("swaps a player who is dragged onto another", async () => {
  const { players } = await openFormTeams();
  await pressControl("Balance");
  const leftByTestId = { [`slot-${players[0].id}`]: 0, [`slot-${players[1].id}`]: 200 };
  View.prototype.measureInWindow.mockImplementation(function measureSlot(onMeasure) {
    onMeasure(leftByTestId[this.props.testID] ?? 1000, 0, 150, 50);
  });

  performGesture(`drag-${players[0].id}`, [
    { translationX: 0, translationY: 0 },
    { translationX: 190, translationY: 10 },
  ]);

  expect(await findInTeam("B", players[0])).toBeOnTheScreen();
});

test("reshuffles to the next fairest split", async () => {
  await openFormTeams();
  await pressControl("Balance");

  await pressControl("Reshuffle");

  // 2040 against 2020.
  expect(screen.getByText("Teams are 1.0% apart")).toBeOnTheScreen();
});

test("locks in a guest in place of an unticked player", async () => {
  const { gameId, players } = await openFormTeams();
  await pressControl(players[3].displayName, "checkbox");
  await pressControl("Add a guest");
  await fillField("Guest's name", "Luis");
  await pressControl("1", "radio");
  await pressControl("Add guest");

  await pressControl("Balance");
  await pressControl("Lock teams");

  await screen.findByText("Teams locked");
  const { teams, guests } = await fetchGame(gameId);
  expect(guests).toMatchObject([{ name: "Luis", level: 1 }]);
  expect([...teams.A, ...teams.B].sort()).toEqual(
    getIds([...players.slice(0, 3), ...guests]).sort(),
  );
});

test("keeps the draft through a restart without a connection", async () => {
  const { game, players } = await openFormTeams();
  await pressControl("Balance");
  await waitForOfflineCopy('"teams":{"A"');

  await launchAtGame(undefined, game, { isOnline: false });
  await pressControl("Form teams");

  expect(await findInTeam("A", players[3])).toBeOnTheScreen();
});

test("returns to the same teams after an unlock", async () => {
  const { game, organiser, players } = await createLockedGame();
  await launchAtGame(organiser, game);
  await pressControl("Teams");

  await pressControl("Unlock");

  await screen.findByText("Lock teams");
  expect(await findInTeam("B", players[1])).toBeOnTheScreen();
});

test("shows locked teams live to another player", async () => {
  const { game, gameId, organiser, players } = await createGameDayGame({ playerCount: 2 });
  await launchAtGame(players[1], game);

  await organiser.callFunction("lockTeams", {
    gameId,
    teams: { A: [organiser.id], B: [players[1].id] },
  });

  await screen.findByText("Teams set");
  expect(await findInTeam("B", players[1])).toBeOnTheScreen();
});
