import { screen } from "@testing-library/react-native";
import { fetchMail, waitForSignInCode } from "../../dev/backend/mailInbox.js";
import { SECOND_MS } from "../../functions/domain/durations.js";
import { launchApp } from "../support/app.js";
import {
  completeProfileSetup,
  fillField,
  pressControl,
  requestSignInCode,
} from "../support/interactions.js";
import { failNextCall } from "../support/network.js";
import { createAccount, createPlayer, createUniqueEmail } from "../support/players.js";
import { getAddressKey, seedEarlierRequests } from "../support/signInState.js";

test("shows a wrong code's error beside the field", async () => {
  const email = createUniqueEmail();
  await launchApp();
  await requestSignInCode(email);

  await fillField("Code", (await waitForSignInCode(email)) === "000000" ? "000 001" : "000 000");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That code isn't right. Check the latest e-mail.",
  );
});

test("disables Resend for a code that was just sent", async () => {
  await launchApp();

  await requestSignInCode(createUniqueEmail());

  expect(await screen.findByRole("button", { name: /^Resend code in/ })).toBeDisabled();
});

test("resends the code once 30 seconds have passed", async () => {
  const email = createUniqueEmail();
  await launchApp();
  await requestSignInCode(email);
  await screen.findByText("Check your e-mail");
  await seedEarlierRequests(getAddressKey("email", email), 1);
  const readRealTime = Date.now;
  const clockSpy = jest
    .spyOn(Date, "now")
    .mockImplementation(() => readRealTime() + 30 * SECOND_MS);

  await pressControl("Resend code").finally(() => clockSpy.mockRestore());

  await screen.findByText("New code sent");
  expect(await fetchMail(email)).toHaveLength(2);
});

test("sends the code on Retry after the server was unreachable", async () => {
  await launchApp();
  await pressControl("Continue with e-mail");
  await fillField("E-mail", createUniqueEmail());
  failNextCall("requestCode");
  await pressControl("Send code");

  await pressControl("Retry");

  expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
});

test("shows a taken name's error in Profile setup", async () => {
  const { displayName } = await createPlayer();
  await launchApp({ player: await createAccount() });

  await completeProfileSetup(displayName);

  expect(await screen.findByRole("alert")).toHaveTextContent("That name is taken. Try another.");
});
