import { collections } from "../../functions/common/database.js";
import { removeCourt } from "../../scripts/moderation/content.js";
import { OFFLINE_COPY_KEY } from "../../stores/offlineCopyFormat.js";
import { openCaptureSession } from "./captureSession.js";

export async function captureMissingDocuments(browser) {
  const { captureScreen, tapControl, fillField, goBack, emitPushMessage, closeSession } =
    await openCaptureSession(browser, { displayName: "Dee" });
  await fillField("City, court or game code", "ABCD2345");
  await tapControl("Open game ABCD2345");
  await captureScreen("missing-game", "Game not found");
  await goBack();

  await removeCourt("northgate");
  await tapControl("Pin: Northgate School");
  await captureScreen("missing-court", "Court not found");
  await goBack();

  await emitPushMessage({ type: "new_follower", actorId: "olga" });
  await captureScreen("social-flash-message", "New follower");
  await collections.users.doc("olga").update({ deletedAt: new Date() });
  await tapControl(/^New follower/);
  await captureScreen("missing-player", "Player not found");
  await closeSession();
}

export async function captureStartupFailures(browser) {
  const { page, captureScreen, closeSession } = await openCaptureSession(browser, {
    displayName: "Dee",
  });
  // A game without a roster makes the first render throw.
  await page.addInitScript((storageKey) => {
    const copy = JSON.parse(localStorage.getItem(storageKey));
    copy.tables.games.corrupt = { status: "open" };
    localStorage.setItem(storageKey, JSON.stringify(copy));
  }, OFFLINE_COPY_KEY);
  await page.waitForFunction((storageKey) => localStorage.getItem(storageKey), OFFLINE_COPY_KEY);
  await page.reload();
  await captureScreen("startup-recovery", "Something went wrong");

  await page.route("**/index.bundle*", (route) =>
    route.continue({
      url: route.request().url().replace("index.bundle", "screenshots/unconfiguredEntry.bundle"),
    }),
  );
  await page.reload();
  await captureScreen("startup-unconfigured", "This build isn't configured");
  await closeSession();
}
