import { AuthRequest, Prompt } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { SECOND_MS } from "../functions/domain/durations.js";
import { OAUTH_RELAY_PATH, OAUTH_RETURN_URL } from "../functions/domain/links.js";
import { RuleError } from "../functions/domain/RuleError.js";
import { waitForSettlement } from "../utils/promises.js";

const CANCELLATION_ERRORS = ["access_denied", "user_cancelled_authorize"];
const LATE_REDIRECT_TIMEOUT_MS = SECOND_MS;

/** Each method resolves to what `authService` needs for that provider, or null when cancelled. */
export function createOAuth(configuration) {
  const redirectUri = configuration.webOrigin + OAUTH_RELAY_PATH;

  return {
    async authorizeWithGoogle() {
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId: configuration.googleClientId,
        redirectUri,
        scopes: ["openid", "email"],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
      });
      const parameters = await promptUser(request, configuration.googleAuthorizationUrl);
      return parameters && { code: parameters.code, codeVerifier: request.codeVerifier, nonce };
    },

    async authorizeWithApple() {
      // Apple puts the hash in its token, and Firebase checks that against the raw nonce.
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const request = new AuthRequest({
        clientId: configuration.appleClientId,
        redirectUri,
        scopes: ["email"],
        responseType: "code id_token",
        usePKCE: false,
        extraParams: { nonce, response_mode: "form_post" },
      });
      const parameters = await promptUser(request, configuration.appleAuthorizationUrl);
      return parameters && { code: parameters.code, idToken: parameters.id_token, rawNonce };
    },
  };
}

/** `request.promptAsync` would wait for the https redirect URI, but the relay returns to the app's scheme. */
async function promptUser(request, authorizationEndpoint) {
  const returnUrl = await openBrowserSession(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
  );
  if (!returnUrl) return null;

  // parseReturnUrl also reports an error when `state` differs from the request's.
  const { error, params } = request.parseReturnUrl(returnUrl);
  if (!error) return params;
  if (CANCELLATION_ERRORS.includes(error.code)) return null;
  throw new RuleError("provider_rejected", `authorization failed with ${error.code}`);
}

/** Returns the URL that the browser returned to, or null when the player closed it. */
async function openBrowserSession(authorizationUrl) {
  let subscription;
  const redirect = new Promise((resolve) => {
    subscription = Linking.addEventListener("url", ({ url }) => {
      if (url.startsWith(OAUTH_RETURN_URL)) resolve(url);
    });
  });
  try {
    const result = await openAuthSessionAsync(authorizationUrl, OAUTH_RETURN_URL);
    if (result.type === "success") return result.url;
    // Android can report "dismiss" just before it delivers a successful redirect.
    return result.type === "dismiss"
      ? await waitForSettlement(redirect, LATE_REDIRECT_TIMEOUT_MS)
      : null;
  } finally {
    subscription.remove();
  }
}
