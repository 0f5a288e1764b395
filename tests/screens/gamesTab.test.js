import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/app.js";
import { createFinishedGame, createFullGame } from "../support/games.js";
import { openTab, pressControl } from "../support/interactions.js";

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

test("opens Respect for a game whose window is open", async () => {
  const { players } = await createFinishedGame();
  await launchApp({ player: players[5] });
  await openTab("Games");

  await pressControl("Give respect");

  expect(await screen.findByText("Who earned it?")).toBeOnTheScreen();
});
