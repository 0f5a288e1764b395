import { createHash } from "node:crypto";
import { request } from "node:http";
import { screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { createOAuth } from "../../adapters/oauth.js";
import { getLocalConfiguration, getOrigin } from "../../dev/localProject.js";
import { launchApp } from "../support/app.js";
import { openTab, pressControl, pressInOverlay } from "../support/interactions.js";
import { createPlayer, createUniqueEmail } from "../support/players.js";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const oauth = createOAuth(getLocalConfiguration());

/** Returns where `url` redirects to. React Native's fetch would follow the redirect. */
function fetchRedirect(url, formFields) {
  const options = formFields && {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
  };
  return new Promise((resolve, reject) => {
    request(url, options, (response) => resolve(response.resume().headers.location))
      .on("error", reject)
      .end(formFields && String(new URLSearchParams(formFields)));
  });
}

/** Does what the browser does: signs in at the local provider and follows it through the real relay. */
async function completeAuthorization(authorizationUrl, email) {
  const url = `${authorizationUrl}&email=${email}`;
  if (!url.includes("response_mode=form_post")) return fetchRedirect(await fetchRedirect(url));
  const { action, fields } = await (await fetch(url)).json();
  return fetchRedirect(action, fields);
}

function mockBrowserSignIn(email, rewriteUrl = (url) => url) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: "success",
    url: await completeAuthorization(rewriteUrl(url), email),
  }));
}

describe.each(["Google", "Apple"])("%s", (providerName) => {
  test("takes a new player to Profile setup", async () => {
    mockBrowserSignIn(createUniqueEmail());
    await launchApp({ adapters: { oauth } });

    await pressControl(`Continue with ${providerName}`);

    expect(await screen.findByText("Set up your profile")).toBeOnTheScreen();
  });

  test("signs in to the account that has the same verified address", async () => {
    const player = await createPlayer();
    mockBrowserSignIn(player.email);
    await launchApp({ adapters: { oauth } });

    await pressControl(`Continue with ${providerName}`);

    await openTab("Profile");
    expect(await screen.findByText(player.displayName)).toBeOnTheScreen();
  });
});

test.each(["state", "nonce", "code_challenge"])(
  "refuses a Google response that was issued for another %s",
  async (parameterName) => {
    mockBrowserSignIn(createUniqueEmail(), (url) =>
      url.replace(`${parameterName}=`, `${parameterName}=other`),
    );
    await launchApp({ adapters: { oauth } });

    await pressControl("Continue with Google");

    expect(await screen.findByText("That sign-in didn't go through. Try again.")).toBeOnTheScreen();
  },
);

test("sends Apple the SHA-256 of the nonce that it returns for Firebase", async () => {
  mockBrowserSignIn(createUniqueEmail());

  const { rawNonce } = await oauth.authorizeWithApple();

  const sentNonce = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get("nonce");
  expect(sentNonce).toBe(createHash("sha256").update(rawNonce).digest("hex"));
});

test.each(["cancel", "dismiss"])(
  "treats a browser result of %s as a cancellation",
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await oauth.authorizeWithGoogle()).toBeNull();
  },
);

test("treats a refusal on the provider's page as a cancellation", async () => {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: "success",
    url: `rimside://oauth?error=user_cancelled_authorize&state=${new URL(url).searchParams.get("state")}`,
  }));

  expect(await oauth.authorizeWithApple()).toBeNull();
});

test("uses a redirect that arrives just after the browser reports dismiss", async () => {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl) => {
    const url = await completeAuthorization(authorizationUrl, createUniqueEmail());
    setImmediate(() => Linking.addEventListener.mock.lastCall[1]({ url }));
    return { type: "dismiss" };
  });

  expect(await oauth.authorizeWithGoogle()).toMatchObject({ code: expect.any(String) });
});

test("revokes Apple's token when the account is deleted", async () => {
  const { email } = await createPlayer();
  mockBrowserSignIn(email);
  await launchApp({ adapters: { oauth } });
  await pressControl("Continue with Apple");
  await openTab("Profile");

  await pressControl("Delete account");
  await pressInOverlay("Delete");

  await screen.findByText("Your account was deleted");
  expect(
    await (await fetch(`${getOrigin("identityProvider")}/apple/revocations`)).json(),
  ).toContain(email);
});
