import { act, screen, waitFor } from "@testing-library/react-native";
import { createFakeLocation } from "../../dev/standIns/fakeLocation.js";
import { collections, firestore } from "../../functions/common/database.js";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations.js";
import { launchApp, returnToForeground } from "../support/app.js";
import { createCourt, createFullGame, createGame, createUniquePosition } from "../support/games.js";
import { fillField, getGameLink, pressControl } from "../support/interactions.js";
import { createPlayer } from "../support/players.js";

const SEARCH_LABEL = "City, court or game code";

async function launchAtPosition(position, options) {
  return launchApp({ player: await createPlayer(), position, ...options });
}

describe("pins", () => {
  test("count only today's unfinished games when there are any", async () => {
    const { court } = await createGame({ startOffsetMs: -HOUR_MS });
    await createGame({ court, startOffsetMs: 2 * DAY_MS });
    await createGame({ court, startOffsetMs: -HOUR_MS, status: "cancelled" });

    await launchAtPosition(court);

    expect(await screen.findByLabelText(`Pin: ${court.name}, 1 game today`)).toBeOnTheScreen();
  });

  test("appear live for a game at a court that was just added", async () => {
    const position = createUniquePosition();
    await launchAtPosition(position);
    await screen.findByText("No games yet");

    const { court } = await createGame({ court: await createCourt(position) });

    expect(await screen.findByLabelText(`Pin: ${court.name}, 1 game coming up`)).toBeOnTheScreen();
  });

  test("separate when their cluster is pressed", async () => {
    const court = await createCourt();
    await createCourt({ lat: court.lat, lng: court.lng + 0.003 });
    await launchAtPosition(court);

    await pressControl("Pin: 2 courts");

    expect(await screen.findByLabelText(`Pin: ${court.name}`)).toBeOnTheScreen();
  });

  test("are replaced by counts above 300 courts", async () => {
    const { lat, lng } = createUniquePosition();
    const batch = firestore.batch();
    for (let index = 0; index < 320; index += 1) {
      batch.set(collections.courts.doc(), { name: "Mill Street", lat: lat + index / 20_000, lng });
    }
    await batch.commit();

    await launchAtPosition({ lat, lng });

    expect(await screen.findByRole("heading", { name: "320 courts" })).toBeOnTheScreen();
  });

  test("load on both sides of the antimeridian", async () => {
    const { lat } = createUniquePosition();
    const courts = await Promise.all([179.99, -179.99].map((lng) => createCourt({ lat, lng })));

    await launchAtPosition({ lat, lng: 179.999 });

    for (const court of courts) {
      expect(await screen.findByLabelText(`Pin: ${court.name}`)).toBeOnTheScreen();
    }
  });
});

test.each([
  ["Tomorrow", "radio", ["3v3 · Needs 5 more"]],
  ["4v4", "radio", ["4v4 · Needs 7 more"]],
  ["Open spots", "checkbox", ["3v3 · Needs 5 more", "4v4 · Needs 7 more"]],
])("filters the list by %s, in order of start time", async (name, role, expectedSubtitles) => {
  const { court } = await createGame({ format: "4v4", startOffsetMs: 2 * DAY_MS });
  await createGame({ court });
  await createFullGame({ court, startOffsetMs: 3 * DAY_MS });
  await launchAtPosition(court);
  await screen.findByText("3 games ahead");
  await pressControl("List view", "radio");

  await pressControl(name, role);

  expect(screen.getAllByText(/^\dv\d · /).map((text) => text.props.children)).toEqual(
    expectedSubtitles,
  );
});

test("leaves full screen on Android's back button", async () => {
  const { adapters } = await launchAtPosition();
  await pressControl("Full screen");
  expect(screen.queryByLabelText("Map view")).toBeNull();

  act(adapters.device.interceptBackButton.mock.lastCall[0]);

  expect(await screen.findByLabelText("Map view")).toBeOnTheScreen();
});

describe("search", () => {
  test("moves the map to a city", async () => {
    await launchAtPosition();

    await fillField(SEARCH_LABEL, "münchen");
    await pressControl("Munich");

    await waitFor(() => expect(screen.queryByText("Bavaria, Germany")).toBeNull());
    expect(await screen.findByText("Munich")).toBeOnTheScreen();
  });

  test("opens a loaded court", async () => {
    await launchAtPosition(await createCourt({ name: "Praça Velha", address: "Pier 3" }));
    await screen.findByLabelText("Pin: Praça Velha");

    await fillField(SEARCH_LABEL, "praca");
    await pressControl(/^Pier 3/);

    expect(await screen.findByText("Upcoming games")).toBeOnTheScreen();
  });

  test("opens a game from a pasted message", async () => {
    const { game } = await createGame();
    await launchAtPosition();

    await fillField(SEARCH_LABEL, `Come and play! ${getGameLink(game).toLowerCase()}`);
    await pressControl(`Open game ${game.shareCode}`);

    expect(await screen.findByText("Players 1/8")).toBeOnTheScreen();
  });
});

describe("location", () => {
  test("centres the map after returning from settings with permission", async () => {
    const court = await createCourt();
    await launchAtPosition(court, {
      adapters: { location: createFakeLocation({ access: "denied", position: court }) },
    });
    await pressControl("Open settings");

    returnToForeground();

    expect(await screen.findByText("Near you")).toBeOnTheScreen();
  });

  test("offers Retry when no position arrives", async () => {
    const location = createFakeLocation({ access: "granted", position: new Promise(() => {}) });

    await launchAtPosition(undefined, { adapters: { location } });

    expect(await screen.findByText("Can't find your position")).toBeOnTheScreen();
  });
});
