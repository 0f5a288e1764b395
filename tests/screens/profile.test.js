import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collections } from "../../functions/common/database.js";
import { launchApp } from "../support/app.js";
import { fetchPreferences, fetchProfile } from "../support/documents.js";
import { fillField, openTab, pressControl } from "../support/interactions.js";
import { createJpegBase64 } from "../support/photos.js";
import { createPlayer, createUniqueId } from "../support/players.js";

test("shows an edited name on Profile", async () => {
  const displayName = createUniqueId();
  await launchApp({ player: await createPlayer() });
  await openTab("Profile");
  await pressControl("Edit profile");

  await fillField("Display name", displayName);
  await pressControl("Save profile");

  expect(await screen.findByText(displayName)).toBeOnTheScreen();
});

test("saves a chosen photo", async () => {
  const player = await createPlayer();
  const photoPicker = { choosePhoto: async () => createJpegBase64() };
  await launchApp({ player, adapters: { photoPicker } });
  await openTab("Profile");
  await pressControl("Edit profile");

  await pressControl("Add a photo (optional)");
  await pressControl("Save profile");

  await screen.findByText("Recent activity");
  expect((await fetchProfile(player)).photoUrl).toContain("/photos/");
});

test("saves the e-mail switch", async () => {
  const player = await createPlayer();
  await launchApp({ player });
  await openTab("Profile");

  fireEvent(await screen.findByLabelText("E-mail alerts"), "valueChange", false);

  await waitFor(async () =>
    expect(await fetchPreferences(player)).toMatchObject({
      isEmailEnabled: false,
    }),
  );
});

test("credits the data sources on About", async () => {
  await launchApp({ player: await createPlayer() });
  await openTab("Profile");

  await pressControl("About Rimside");

  expect(await screen.findAllByText(/OpenStreetMap|GeoNames|DB-IP/)).toHaveLength(3);
});

test("shows everything that the next rank needs", async () => {
  const player = await createPlayer({
    rank: "Crack",
    rating: 1150,
    gamesPlayed: 30,
    respectCount: 40,
  });
  await collections.preferences.doc(player.id).set({ celebratedRank: "Crack" });
  await launchApp({ player });

  await openTab("Profile");

  expect(await screen.findByText("190 points, 30 games and 60 respects to go")).toBeOnTheScreen();
});

describe("a rank-up", () => {
  test("opens the celebration dialog", async () => {
    await launchApp({ player: await createPlayer({ rank: "Starter" }) });

    expect(await screen.findByText("You ranked up")).toBeOnTheScreen();
  });

  test("is stored as celebrated", async () => {
    const player = await createPlayer({ rank: "Starter" });

    await launchApp({ player });

    await waitFor(async () =>
      expect(await fetchPreferences(player)).toMatchObject({ celebratedRank: "Starter" }),
    );
  });
});
