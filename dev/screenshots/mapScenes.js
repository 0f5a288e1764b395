import { openScene } from "./scene.js";

export async function captureMapScreens(browser) {
  const { page, captureScreen, tapControl, fillField, goBack, closeScene } = await openScene(
    browser,
    { displayName: "Ana" },
  );
  await captureScreen("map", "Riverside Park");
  await fillField("City, court or game code", "mil");
  await captureScreen("map-search", "Milan");
  await tapControl("Clear search");
  await tapControl("Full screen");
  await captureScreen("map-full-screen");
  await tapControl("Exit full screen");
  await tapControl("List view", "radio");
  await captureScreen("map-list");
  await tapControl("Map view", "radio");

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
  await closeScene();
}
