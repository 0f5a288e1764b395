import { suspendAccount } from "../../scripts/moderation/accounts.js";
import { waitForSignInCode } from "../backend/mailInbox.js";
import { openCaptureSession } from "./captureSession.js";
import { fetchGamePath } from "./webScenarios.js";

export async function captureSignInScreens(browser) {
  for (const [status, expectedText] of [
    ["open", "Sign in to join"],
    ["cancelled", "was cancelled"],
  ]) {
    const session = await openCaptureSession(browser, { path: await fetchGamePath(status) });
    await session.captureScreen(`sign-in-link-${status}`, expectedText);
    await session.closeSession();
  }

  const email = "newcomer@rimside.test";
  const { page, captureScreen, tapControl, fillField, openTab, closeSession } =
    await openCaptureSession(browser, {
      path: "/?location=denied",
      timezoneId: "America/Halifax",
    });
  await captureScreen("sign-in", "Continue with e-mail");
  await tapControl("Continue with e-mail");
  await fillField("E-mail", "newcomer@");
  await tapControl("Send code");
  await captureScreen("sign-in-email-error", "Enter an e-mail address");
  await fillField("E-mail", email);
  await tapControl("Send code");
  await fillField("Code", "012");
  await captureScreen("sign-in-code");
  await fillField("Code", await waitForSignInCode(email));
  await captureScreen("sign-in-profile-setup", "Set up your profile");

  const fileChooser = page.waitForEvent("filechooser");
  await tapControl("Add a photo (optional)");
  await (await fileChooser).setFiles("assets/icon.png");
  await fillField("Display name", "ANA");
  await tapControl("Save profile");
  await captureScreen("sign-in-profile-error", "That name is taken");
  await fillField("Display name", "Wilhelmina Featherstones");
  await tapControl("Save profile");

  await captureScreen("empty-map-location-off", "Put your court on the map");
  await tapControl("New game");
  await captureScreen("empty-new-game", "Choose a court first");
  await tapControl("Choose a court");
  await captureScreen("empty-court-picker", "No court found");
  await tapControl("Back");
  await tapControl("Back");
  await tapControl("List view", "radio");
  await captureScreen("empty-list", "Start the first game");
  const textByTab = {
    Games: "No results yet",
    Feed: "Find players",
    Alerts: "No alerts yet",
    Profile: "Nothing yet",
  };
  for (const [tabName, expectedText] of Object.entries(textByTab)) {
    await openTab(tabName);
    await captureScreen(`empty-${tabName.toLowerCase()}`, expectedText);
  }
  await tapControl(/^Followers/);
  await captureScreen("empty-followers", "No followers yet");
  await tapControl("Find players");
  await captureScreen("empty-search-prompt", "Who do you play with?");
  await fillField("Player name", "zzzz");
  await captureScreen("empty-search", "No players found");
  await tapControl("Back");
  await tapControl("Back");
  await tapControl("Blocked players");
  await captureScreen("empty-blocked", "Nobody is blocked");
  await closeSession();
}

export async function captureAccountScreens(browser) {
  const { captureScreen, tapControl, fillField, openTab, goBack, closeSession } =
    await openCaptureSession(browser, { displayName: "Ana" });
  await openTab("Alerts");
  await captureScreen("social-alerts", "New follower");
  await openTab("Feed");
  await captureScreen("social-feed", "ranked up");
  await tapControl("Search players");
  await fillField("Player name", "ma");
  await captureScreen("social-search", "Maximiliano");
  await tapControl(/^Maximiliano/);
  await captureScreen("social-player", "Recent activity");
  await tapControl("More options");
  await captureScreen("social-player-menu");
  await tapControl("Report player");
  await captureScreen("social-report");
  await goBack();
  await tapControl("More options");
  await tapControl("Block player");
  await tapControl("Block");
  await captureScreen("social-player-blocked", "You blocked this player");
  await goBack();
  await goBack();

  await openTab("Profile");
  await captureScreen("profile", "Recent activity");
  const controlByScreen = {
    edit: "Edit profile",
    followers: /^Followers/,
    ranks: /How ranks work/,
    blocked: "Blocked players",
    about: "About Rimside",
  };
  for (const [name, control] of Object.entries(controlByScreen)) {
    await tapControl(control);
    await captureScreen(`profile-${name}`);
    await goBack();
  }
  await captureScreen("profile-settings", "Delete account", { scrollsToText: true });
  await tapControl("Delete account");
  await captureScreen("profile-delete");
  await tapControl("Keep it");
  await suspendAccount("ana");
  await captureScreen("profile-suspended", "Account suspended");
  await closeSession();
}
