import { collections, fetchDocuments } from "../../functions/common/database.js";
import { getLocalConfiguration } from "../localProject.js";
import { openCaptureSession } from "./captureSession.js";

export async function fetchGamePath(status) {
  const games = await fetchDocuments(collections.games.where("status", "==", status));
  return `/g/${(games.find((game) => game.note) ?? games[0]).shareCode}`;
}

export async function captureWebPages(browser) {
  const { page, captureScreen, closeSession } = await openCaptureSession(browser);
  const pathByName = {
    "game-open": await fetchGamePath("open"),
    "game-full": await fetchGamePath("full"),
    "game-finished": await fetchGamePath("finished"),
    "game-cancelled": await fetchGamePath("cancelled"),
    "game-not-found": "/g/AAAAAAAA",
    home: "/",
    privacy: "/privacy",
    terms: "/terms",
    "delete-account": "/delete-account",
  };
  for (const [name, path] of Object.entries(pathByName)) {
    await page.goto(getLocalConfiguration().webOrigin + path);
    await captureScreen(`web-${name}`);
  }
  await closeSession();
}
