import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { waitForSignInCode } from "../../dev/backend/mailInbox.js";
import { launchApp } from "./app.js";
import { createUniqueId } from "./players.js";

/** Waits for an enabled control and presses it. */
export async function pressControl(name, role = "button", scope = screen) {
  fireEvent.press(await scope.findByRole(role, { name, disabled: false }));
}

export async function pressInOverlay(name, role) {
  await pressControl(name, role, within(await screen.findByTestId("overlay")));
}

export async function selectMenuItem(name) {
  await pressControl("More options");
  await pressInOverlay(name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, .* unread)?$`)));
}

export async function chooseTime(hour, minute) {
  await pressControl(/^Time:/);
  await pressInOverlay(String(hour), "radio");
  await pressInOverlay(`:${String(minute).padStart(2, "0")}`, "radio");
  await pressInOverlay("Done");
}

/** Runs a gesture from its start to its end. Each event holds the values at that step. */
export function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

export async function requestSignInCode(email) {
  await pressControl("Continue with e-mail");
  await fillField("E-mail", email);
  await pressControl("Send code");
}

export async function signInByEmail(email) {
  await requestSignInCode(email);
  await fillField("Code", await waitForSignInCode(email));
}

export async function completeProfileSetup(displayName = createUniqueId()) {
  await fillField("Display name", displayName);
  await pressControl("Save profile");
}

export function getGameLink(game) {
  return `https://rimside.test/g/${game.shareCode}`;
}

/** Launches the app as `player` from a game's link, and waits for Game detail. */
export async function launchAtGame(player, game, options) {
  const app = await launchApp({
    player,
    position: game,
    initialUrl: getGameLink(game),
    ...options,
  });
  await screen.findByText(/^Players \d/);
  return app;
}

export async function signOut() {
  await openTab("Profile");
  await pressControl("Sign out");
  await pressInOverlay("Sign out");
  await screen.findByText("Continue with e-mail");
}
