import { getDemoEmail } from "../demo/demoPlayers.js";
import { seedPlayer } from "../fixtures.js";
import { getOrigin } from "../localProject.js";
import { openCaptureSession } from "./captureSession.js";

// Longer than the app's timeout for a listener's first data.
const CLOCK_ADVANCE_MS = 21_000;
const SEARCH_LABEL = "City, court or game code";

/** Leaves every later Firestore request without a response. */
async function stallFirestore(page) {
  await page.clock.install();
  await page.route(`${getOrigin("firestore")}/**`, () => {});
}

/** Captures the open screen while it waits, after its timeout, and offline. */
async function captureStates({ page, captureScreen }, name) {
  await captureScreen(`state-${name}-loading`);
  await page.clock.fastForward(CLOCK_ADVANCE_MS);
  await captureScreen(`state-${name}-error`, "didn't load");
  await page.context().setOffline(true);
  await captureScreen(`state-${name}-offline`, "Offline");
  await page.context().setOffline(false);
}

export async function captureTabStates(browser) {
  const session = await openCaptureSession(browser, { displayName: "Marco" });
  const { page, tapControl, fillField, openTab, goBack } = session;
  await page.getByLabel("Pin: Mill Street, 1 game coming up").waitFor();
  await stallFirestore(page);

  for (const tabName of ["Games", "Alerts", "Feed"]) {
    await openTab(tabName);
    await captureStates(session, tabName.toLowerCase());
  }
  await tapControl("Search players");
  await fillField("Player name", "ko");
  await captureStates(session, "search");
  await goBack();
  await openTab("Profile");
  await tapControl(/^Followers/);
  await captureStates(session, "followers");
  await goBack();

  await openTab("Games");
  await tapControl(/Harbour Courts 3v3/);
  await tapControl("Record result");
  await captureStates(session, "result");
  await goBack();
  await goBack();

  await openTab("Map");
  await fillField(SEARCH_LABEL, "Madrid");
  await tapControl(/^Madrid Madrid, Spain/);
  await captureStates(session, "map");
  await tapControl("List view", "radio");
  await captureStates(session, "list");
  await session.closeSession();
}

/** Uses a player with no games, whose cache therefore holds no other player. */
export async function captureDetailStates(browser) {
  const { email } = await seedPlayer({
    id: "remy",
    email: getDemoEmail("remy"),
    displayName: "Remy",
  });
  const session = await openCaptureSession(browser);
  const { page, captureScreen, tapControl, fillField, goBack } = session;
  await session.signInByEmail(email);
  await page.getByLabel("Pin: Mill Street, 1 game coming up").waitFor();
  await stallFirestore(page);

  await tapControl(/^Pin: Mill Street/);
  await captureScreen("state-court-names-loading");
  await tapControl(/4v4 with/);
  await captureScreen("state-game-names-loading");
  await tapControl("Player, Organiser");
  await captureStates(session, "player");
  for (let index = 0; index < 3; index += 1) await goBack();
  await tapControl("Pin: Northgate School");
  await captureStates(session, "court");
  await goBack();
  await fillField(SEARCH_LABEL, "ABCD2345");
  await tapControl("Open game ABCD2345");
  await captureStates(session, "game");
  await session.closeSession();
}

export async function captureSignInStates(browser) {
  const session = await openCaptureSession(browser, { path: "/g/ABCD2345" });
  const { page, captureScreen } = session;
  await captureScreen("missing-link", "can't find that game");

  await page.route("**/getGamePreview", () => {});
  await stallFirestore(page);
  await page.reload();
  await session.waitForText("Continue with e-mail");
  await captureStates(session, "link");

  await session.signInAsDemoPlayer("Marco");
  await page.getByText("Continue with e-mail").waitFor({ state: "detached" });
  await captureStates(session, "account");
  await session.closeSession();
}

/** Captures screens whose data is cached, without a connection. */
export async function captureCachedScreens(browser) {
  const { page, captureScreen, tapControl, openTab, goBack, closeSession } =
    await openCaptureSession(browser, { displayName: "Marco" });
  await page.clock.install();
  await tapControl("Pin: Mill Street, 1 game coming up");
  await page.route(`${getOrigin("functions")}/**`, (route) => route.abort());
  await tapControl("Join");
  await captureScreen("saved-join-error", "Retry");
  await page.clock.fastForward(CLOCK_ADVANCE_MS);
  await tapControl("New game here");

  await page.context().setOffline(true);
  await captureScreen("saved-new-game-offline", "Reconnect to save the game.");
  await goBack();
  await captureScreen("saved-court-offline", "Offline");
  await tapControl(/4v4 with/);
  await captureScreen("saved-game-offline", "Reconnect to join.");
  await goBack();
  await goBack();
  await captureScreen("saved-map-offline");
  await openTab("Profile");
  await captureScreen("saved-profile-offline");
  await closeSession();
}
