import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/app.js";
import { createGame } from "../support/games.js";
import {
  completeProfileSetup,
  getGameLink,
  openTab,
  pressControl,
  signInByEmail,
} from "../support/interactions.js";
import { createPlayer, createUniqueEmail } from "../support/players.js";

test("opens a link over another screen, with Back leading to the Map", async () => {
  const { game } = await createGame();
  const { openLink } = await launchApp({ player: await createPlayer() });
  await openTab("Profile");
  await pressControl("About Rimside");

  openLink(`rimside://g/${game.shareCode}`);
  await screen.findByText("Players 1/8");
  await pressControl("Back");

  expect(await screen.findByLabelText("Map view")).toBeOnTheScreen();
});

test("previews a linked game when signed out", async () => {
  const { game, court } = await createGame();

  await launchApp({ initialUrl: getGameLink(game) });

  expect(await screen.findByText(court.name)).toBeOnTheScreen();
});

test("opens a linked game, unjoined, after sign-in and profile setup", async () => {
  const { game } = await createGame();
  await launchApp({ initialUrl: getGameLink(game) });

  await signInByEmail(createUniqueEmail());
  await completeProfileSetup();

  expect(await screen.findByText("Players 1/8")).toBeOnTheScreen();
});

test("says that a linked game was cancelled", async () => {
  const { game } = await createGame({ status: "cancelled" });

  await launchApp({ initialUrl: getGameLink(game) });

  expect(await screen.findByText("This game was cancelled.")).toBeOnTheScreen();
});

test("says that a truncated link matches no game", async () => {
  await launchApp({ player: await createPlayer(), initialUrl: "rimside://g/ABCD" });

  expect(await screen.findByText("Game not found")).toBeOnTheScreen();
});
