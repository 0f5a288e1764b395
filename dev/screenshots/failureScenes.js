import { collections } from "../../functions/common/database.js";
import { removeCourt } from "../../scripts/moderation/content.js";
import { getOrigin } from "../localProject.js";
import { openScene } from "./scene.js";

const PAST_TIMEOUT_MS = 21_000;

/** Captures each screen that loads data while it waits, after it has failed, and offline. */
export async function captureConnectionStates(browser) {
  const { page, captureScreen, tapControl, fillField, openTab, goBack, closeScene } =
    await openScene(browser, { displayName: "Marco" });
  await page.getByLabel("Pin: Mill Street, 1 game coming up").waitFor();
  await page.clock.install();
  await page.route(`${getOrigin("firestore")}/**`, () => {});

  async function captureStates(name) {
    await captureScreen(`state-${name}-loading`);
    await page.clock.fastForward(PAST_TIMEOUT_MS);
    await captureScreen(`state-${name}-error`, "That didn't load");
    await page.context().setOffline(true);
    await captureScreen(`state-${name}-offline`, "Offline");
    await page.context().setOffline(false);
  }

  for (const tabName of ["Games", "Feed", "Alerts"]) {
    await openTab(tabName);
    await captureStates(tabName.toLowerCase());
  }
  await openTab("Profile");
  await tapControl(/^Followers/);
  await captureStates("followers");
  await goBack();
  await openTab("Map");
  await fillField("City, court or game code", "ABCD2345");
  await tapControl("Open game ABCD2345");
  await captureStates("detail");
  await goBack();

  await tapControl(/^Pin: Mill Street/);
  await page.route(`${getOrigin("functions")}/**`, (route) => route.abort());
  await tapControl("Join");
  await captureScreen("saved-join-error", "Retry");
  await page.clock.fastForward(PAST_TIMEOUT_MS);
  await page.context().setOffline(true);
  await captureScreen("saved-court-offline", "Offline");
  await tapControl(/4v4 with/);
  await captureScreen("saved-game-offline", "Reconnect to join.");
  await goBack();
  await goBack();
  await captureScreen("saved-map-offline");
  await openTab("Profile");
  await captureScreen("saved-profile-offline");
  await closeScene();
}

export async function captureMissingDocuments(browser) {
  const { page, captureScreen, tapControl, fillField, goBack, closeScene } = await openScene(
    browser,
    { displayName: "Dee" },
  );
  await fillField("City, court or game code", "ABCD2345");
  await tapControl("Open game ABCD2345");
  await captureScreen("missing-game", "Game not found");
  await goBack();

  await removeCourt("northgate");
  await tapControl("Pin: Northgate School");
  await captureScreen("missing-court", "Court not found");
  await goBack();

  await page.evaluate(() =>
    globalThis.fakePush.emitMessage({ type: "new_follower", actorId: "olga" }),
  );
  await captureScreen("social-flash-message", "New follower");
  await collections.users.doc("olga").update({ deletedAt: new Date() });
  await tapControl(/^New follower/);
  await captureScreen("missing-player", "Player not found");
  await closeScene();
}
