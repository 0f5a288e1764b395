import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fetchMail, waitForSignInCode } from "../../dev/backend/mailInbox.js";
import { collections, fetchDocument } from "../../functions/common/database.js";
import { SECOND_MS } from "../../functions/domain/durations.js";
import { launchApp, waitForOfflineCopy } from "../support/app.js";
import { fetchMatches, fetchProfile } from "../support/documents.js";
import { createGame } from "../support/games.js";
import {
  completeProfileSetup,
  fillField,
  openTab,
  pressControl,
  pressInOverlay,
  requestSignInCode,
  signInByEmail,
  signOut,
} from "../support/interactions.js";
import { failNextCall } from "../support/network.js";
import { createJpegBase64 } from "../support/photos.js";
import {
  createAccount,
  createPlayer,
  createUniqueEmail,
  createUniqueId,
} from "../support/players.js";
import { getAddressKey, seedEarlierRequests } from "../support/signInState.js";

test("shows a wrong code's error beside the field", async () => {
  const email = createUniqueEmail();
  await launchApp();
  await requestSignInCode(email);

  await fillField("Code", (await waitForSignInCode(email)) === "000000" ? "000 001" : "000 000");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That code isn't right. Check the latest e-mail.",
  );
});

test("resends the code once 30 seconds have passed", async () => {
  const email = createUniqueEmail();
  await launchApp();
  await requestSignInCode(email);
  expect(await screen.findByRole("button", { name: /^Resend code in/ })).toBeDisabled();
  await seedEarlierRequests(getAddressKey("email", email), 1);
  const readRealTime = Date.now;
  const clockSpy = jest
    .spyOn(Date, "now")
    .mockImplementation(() => readRealTime() + 30 * SECOND_MS);

  await pressControl("Resend code").finally(() => clockSpy.mockRestore());

  await screen.findByText("New code sent");
  expect(await fetchMail(email)).toHaveLength(2);
});

test("sends the code on Retry after the server was unreachable", async () => {
  await launchApp();
  await pressControl("Continue with e-mail");
  await fillField("E-mail", createUniqueEmail());
  failNextCall("requestCode");
  await pressControl("Send code");

  await pressControl("Retry");

  expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
});

test("shows a taken name's error in Profile setup", async () => {
  const { displayName } = await createPlayer();
  await launchApp({ player: await createAccount() });

  await completeProfileSetup(displayName);

  expect(await screen.findByRole("alert")).toHaveTextContent("That name is taken. Try another.");
});

test("stays signed in after a restart", async () => {
  const { game } = await createGame();
  await launchApp({ player: await createPlayer() });
  await screen.findByText("Courts nearby");

  await launchApp({ position: game });

  expect(await screen.findByText("1 game ahead")).toBeOnTheScreen();
});

test("saves an edited name and photo", async () => {
  const player = await createPlayer();
  const displayName = createUniqueId();
  await launchApp({
    player,
    adapters: { photoPicker: { choosePhoto: async () => createJpegBase64() } },
  });
  await openTab("Profile");
  await pressControl("Edit profile");

  await pressControl("Add a photo (optional)");
  await fillField("Display name", displayName);
  await pressControl("Save profile");

  expect(await screen.findByText(displayName)).toBeOnTheScreen();
  expect((await fetchProfile(player)).photoUrl).toContain("/photos/");
});

test("registers the device token at sign-in and removes it at sign-out", async () => {
  const player = await createPlayer();
  const fetchTokens = () => fetchMatches("deviceTokens", "userId", player.id);
  await launchApp({ player });
  await waitFor(async () =>
    expect(await fetchTokens()).toMatchObject([{ platform: process.env.EXPO_OS }]),
  );

  await signOut();

  expect(await fetchTokens()).toEqual([]);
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

test("saves the e-mail switch", async () => {
  const player = await createPlayer();
  await launchApp({ player });
  await openTab("Profile");

  fireEvent(await screen.findByLabelText("E-mail alerts"), "valueChange", false);

  await waitFor(async () =>
    expect(await fetchDocument(collections.preferences.doc(player.id))).toMatchObject({
      isEmailEnabled: false,
    }),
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

test("credits the data sources on About", async () => {
  await launchApp({ player: await createPlayer() });
  await openTab("Profile");

  await pressControl("About Rimside");

  expect(await screen.findAllByText(/OpenStreetMap|GeoNames|DB-IP/)).toHaveLength(3);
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

  expect(await screen.findByText("Courts nearby")).toBeOnTheScreen();
});
