import { collections, fetchDocument } from "../../functions/common/database.js";
import { seedGame } from "../fixtures.js";
import { openCaptureSession } from "./captureSession.js";

export async function captureGameScreens(browser) {
  const { captureScreen, tapControl, openTab, goBack, closeSession } = await openCaptureSession(
    browser,
    { displayName: "Ana" },
  );
  await openTab("Games");
  await captureScreen("games", "Give respect");
  await tapControl(/Harbour Courts 5v5/);
  await captureScreen("game-waitlisted", "Waitlist");
  await goBack();
  await tapControl(/Union Hall Gym/);
  await captureScreen("game-20-players", "Players 20/20");
  await goBack();
  await captureScreen("games-history", "No result", { scrollsToText: true });
  await tapControl(/^The Cage/);
  await captureScreen("game-cancelled", "This game was cancelled.");
  await closeSession();

  const marco = await openCaptureSession(browser, {
    displayName: "Marco",
    locale: "en-US",
    timezoneId: "America/New_York",
  });
  await marco.tapControl(/^Pin: Mill Street/);
  await marco.captureScreen("game-card-other-time-zone", "4v4 with Dee");
  await marco.tapControl(/4v4 with Dee/);
  await marco.captureScreen("game-open", "Note from Dee");
  await marco.closeSession();
}

export async function captureGameDayScreens(browser) {
  await captureTeamForming(browser);
  await captureInterruptedResult(browser);

  const marco = await openCaptureSession(browser, { displayName: "Marco" });
  await marco.openTab("Games");
  await marco.tapControl(/Harbour Courts 3v3/);
  await marco.captureScreen("day-game-teams-set", "Team A");
  await marco.tapControl("Record result");
  await marco.tapControl(/^Team A/, "radio");
  await marco.captureScreen("day-result");
  await marco.tapControl("Save result");
  await marco.captureScreen("day-result-confirmation", "Olga didn't show up");
  await marco.tapControl("Confirm");
  await marco.captureScreen("day-game-finished", "Your rating");
  await marco.closeSession();

  const bo = await openCaptureSession(browser, { displayName: "Bo" });
  await bo.captureScreen("day-rank-up", "You ranked up");
  await bo.closeSession();
}

async function captureTeamForming(browser) {
  const { captureScreen, tapControl, fillField, waitForText, openTab, goBack, closeSession } =
    await openCaptureSession(browser, { displayName: "Ana" });
  await openTab("Games");
  await tapControl(/Riverside Park 3v3/);
  await captureScreen("day-game-organiser", "Note from Ana");
  await tapControl("More options");
  await tapControl("Hand over to a player");
  await captureScreen("day-hand-over");
  await goBack();
  await tapControl("Edit");
  await captureScreen("game-edit", "Save changes");
  await goBack();

  await tapControl("Form teams");
  await captureScreen("day-attendance");
  await tapControl("Add a guest");
  await fillField("Guest's name", "Luis");
  await captureScreen("day-guest", "Add guest", { scrollsToText: true });
  await tapControl("Add guest");
  await tapControl("Balance");
  await captureScreen("day-teams", "Team C");
  await tapControl("Lock teams");
  await captureScreen("day-teams-locked", "Teams locked");
  await goBack();
  await goBack();

  await tapControl(/^Give respect/);
  await tapControl(/^Marco,/, "checkbox");
  await tapControl("Teamwork", "radio");
  await captureScreen("day-respect");
  await tapControl(/^Bo,/, "checkbox");
  await tapControl("Give respect");
  await waitForText("Team A won");
  await closeSession();
}

/** Captures Record result after the teams unlock, and then after the game is cancelled. */
async function captureInterruptedResult(browser) {
  const game = await seedGame({
    court: await fetchDocument(collections.courts.doc("orchard")),
    startAtMs: Date.now(),
    playerIds: ["dee", "max"],
    teams: { A: ["dee"], B: ["max"], C: [] },
  });
  const { captureScreen, tapControl, openTab, closeSession } = await openCaptureSession(browser, {
    displayName: "Dee",
  });
  await openTab("Games");
  await tapControl(/Orchard Half Court/);
  await tapControl("Record result");

  await collections.games.doc(game.id).update({ teams: null, status: "open" });
  await captureScreen("day-result-unlocked", "The teams were unlocked");
  await collections.games.doc(game.id).update({ status: "cancelled" });
  await captureScreen("day-result-cancelled", "It can no longer be changed.");
  await closeSession();
}
