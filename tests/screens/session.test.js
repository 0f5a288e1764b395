import { screen } from "@testing-library/react-native";
import { waitUntil } from "../../dev/backend/waitUntil.js";
import { launchApp, waitForOfflineCopy } from "../support/app.js";
import { fetchMatches, fetchProfile } from "../support/documents.js";
import { createGame } from "../support/games.js";
import {
  openTab,
  pressControl,
  pressInOverlay,
  signInByEmail,
  signOut,
} from "../support/interactions.js";
import { createPlayer } from "../support/players.js";

test("stays signed in after a restart", async () => {
  const { game } = await createGame();
  await launchApp({ player: await createPlayer() });
  await screen.findByLabelText("Map view");

  await launchApp({ position: game });

  expect(await screen.findByText("1 game ahead")).toBeOnTheScreen();
});

describe("the device token", () => {
  function waitForDeviceToken(player) {
    const fetchToken = async () => (await fetchMatches("deviceTokens", "userId", player.id))[0];
    return waitUntil(fetchToken, "a device token");
  }

  test("is stored at sign-in", async () => {
    const player = await createPlayer();

    await launchApp({ player });

    expect(await waitForDeviceToken(player)).toMatchObject({ platform: process.env.EXPO_OS });
  });

  test("is removed at sign-out", async () => {
    const player = await createPlayer();
    await launchApp({ player });
    await waitForDeviceToken(player);

    await signOut();

    expect(await fetchMatches("deviceTokens", "userId", player.id)).toEqual([]);
  });
});

test("shows a second account nothing of the first", async () => {
  const { organiser, court } = await createGame();
  const secondPlayer = await createPlayer();
  await launchApp({ player: organiser });
  await waitForOfflineCopy(court.name);
  await signOut();

  await signInByEmail(secondPlayer.email);

  expect(await waitForOfflineCopy(secondPlayer.displayName)).not.toMatch(
    new RegExp(`${organiser.id}|${court.name}`),
  );
});

test("deletes the account after a confirmation", async () => {
  const player = await createPlayer();
  await launchApp({ player });
  await openTab("Profile");

  await pressControl("Delete account");
  await pressInOverlay("Delete");

  expect(await screen.findByText("Continue with e-mail")).toBeOnTheScreen();
  expect((await fetchProfile(player)).displayName).toBe("Former player");
});

test("offers to finish an interrupted deletion", async () => {
  await launchApp({ player: await createPlayer({ deletedAtMs: Date.now() }) });

  await pressControl("Finish deleting");
  await pressInOverlay("Delete");

  expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
});

test("explains a suspension", async () => {
  await launchApp({ player: await createPlayer({ suspendedAtMs: Date.now() }) });

  expect(await screen.findByText("Account suspended")).toBeOnTheScreen();
});

test("recovers from a render error", async () => {
  console.error.mockImplementation(() => {});
  const MapView = jest.fn(() => {
    throw new Error("the map failed to render");
  });
  await launchApp({ player: await createPlayer(), adapters: { MapView } });
  await screen.findByText("Something went wrong");
  console.error.mockClear();
  MapView.mockReturnValue(null);

  await pressControl("Restart Rimside");

  expect(await screen.findByLabelText("Map view")).toBeOnTheScreen();
});
