import { ensureExpo } from "../../dev/backend/expoServer.js";
import { launchChromium } from "../../dev/chromium.js";
import { openPreview } from "../../dev/previewDriver.js";
import { MINUTE_MS } from "../../functions/domain/durations.js";
import { fetchGame } from "../support/documents.js";
import { createGame } from "../support/games.js";
import { createUniqueEmail, createUniqueId, releaseListeners } from "../support/players.js";

const BUNDLE_TIMEOUT_MS = 10 * MINUTE_MS;
let browser;
let stopExpo;
let fixture;

beforeAll(async () => {
  browser = await launchChromium();
  stopExpo = await ensureExpo();
  fixture = await createGame();
}, BUNDLE_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all([browser?.close(), stopExpo?.()]);
  if (fixture) await releaseListeners((await fetchGame(fixture.gameId)).playerIds);
});

test("in the dev entry, an organiser sees a new player join from the game's link", async () => {
  const { game, organiser } = fixture;
  const displayName = createUniqueId();
  const [organiserPreview, newPlayerPreview] = await Promise.all(
    [1, 2].map(() => openPreview(browser, { path: `/g/${game.shareCode}` })),
  );
  await organiserPreview.signInByEmail(organiser.email);
  await organiserPreview.waitForText("Players 1/8");

  await newPlayerPreview.signInByEmail(createUniqueEmail());
  await newPlayerPreview.fillField("Display name", displayName);
  await newPlayerPreview.tapControl("Save profile");
  await newPlayerPreview.tapControl("Join");

  await organiserPreview.waitForText(displayName);
  expect(await organiserPreview.page.getByText("Players 2/8").isVisible()).toBe(true);
  expect([...organiserPreview.pageErrors, ...newPlayerPreview.pageErrors]).toEqual([]);
});
