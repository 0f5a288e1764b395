import { DAY_MS } from "../../functions/domain/durations.js";
import { seedCourt, seedGame } from "../fixtures.js";
import { openCaptureSession } from "./captureSession.js";

const PORTO = { lat: 41.1496, lng: -8.611 };
const DENSE_COURT_COUNT = 400;

export async function captureMapScreens(browser) {
  const { page, captureScreen, tapControl, fillField, goBack, closeSession } =
    await openCaptureSession(browser, { displayName: "Ana" });
  await captureScreen("map", "Riverside Park");
  await fillField("City, court or game code", "mil");
  await captureScreen("map-search", "Milan");
  await fillField("City, court or game code", "zzzz");
  await captureScreen("empty-map-search", "Nothing found");
  await tapControl("Clear search");
  await tapControl("Full screen");
  await captureScreen("map-full-screen");
  await tapControl("Exit full screen");
  await tapControl("List view", "radio");
  await captureScreen("map-list");
  await tapControl("Tomorrow", "radio");
  await tapControl("3v3", "radio");
  await captureScreen("empty-list-filters");
  await tapControl("Map view", "radio");
  await tapControl("Pin: Northgate School");
  await captureScreen("empty-court", "No games planned");
  await goBack();

  await tapControl(/^Pin: Riverside Park/);
  await captureScreen("map-court", "Upcoming games");
  await tapControl("Edit court");
  await captureScreen("map-court-edit");
  await goBack();
  await tapControl("New game here");
  await fillField("Note (optional)", "Half court, first to 11. I'll bring the ball.");
  await captureScreen("map-new-game");
  await tapControl(/Change$/);
  await captureScreen("map-court-picker");
  await tapControl("Add court");
  await page.getByTestId("map").last().click();
  await tapControl("Save court");
  await captureScreen("map-court-add-error", "Give the court a name");
  await goBack();
  await captureScreen("map-discard", "Discard changes?");
  await closeSession();
}

/** Captures a city with too many courts to load, and one of its courts with many games. */
export async function captureDenseMap(browser) {
  const courts = await Promise.all(
    Array.from({ length: DENSE_COURT_COUNT }, (_, index) =>
      // A spiral with the golden angle spreads the courts evenly.
      seedCourt({
        name: `Parque Municipal de Desporto e Lazer ${index + 1}`,
        lat: PORTO.lat + 0.002 * Math.sqrt(index) * Math.cos(2.4 * index),
        lng: PORTO.lng + 0.0026 * Math.sqrt(index) * Math.sin(2.4 * index),
        source: "openstreetmap",
      }),
    ),
  );
  for (let dayCount = 7; dayCount < 14; dayCount += 1) {
    await seedGame({
      court: courts[0],
      startAtMs: Date.now() + dayCount * DAY_MS,
      playerIds: ["max"],
    });
  }

  const { page, captureScreen, tapControl, fillField, closeSession } = await openCaptureSession(
    browser,
    { displayName: "Ana" },
  );
  await fillField("City, court or game code", "Porto Portugal");
  await tapControl(/^Porto Porto, Portugal/);
  await captureScreen("map-counts", "Zoom in to see courts");
  await page.getByTestId("map").hover({ force: true });
  await page.mouse.wheel(0, -750);
  await captureScreen("map-clusters", "7 games ahead");
  await tapControl(new RegExp(`^${courts[0].name} `));
  await captureScreen("map-court-imported", "Upcoming games");
  await captureScreen("map-court-scrolled", "3v3 with", { scrollsToText: true });
  await closeSession();
}
