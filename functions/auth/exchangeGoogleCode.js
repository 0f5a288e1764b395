import { decodeJwt } from "jose/jwt/decode";
import { googleClientId, googleClientSecret, googleOAuthOrigin } from "../common/configuration.js";
import { defineCallable } from "../common/defineCallable.js";
import { allowAnyCaller } from "../common/guards.js";
import { textSchema } from "../common/schemas.js";
import { RuleError } from "../domain/RuleError.js";
import { exchangeAuthorizationCode } from "./providerRequests.js";

/** The exchange needs the client secret, which must not ship in the app. */
export const exchangeGoogleCode = defineCallable(
  {
    guard: allowAnyCaller,
    input: { code: textSchema, codeVerifier: textSchema, nonce: textSchema },
    secrets: [googleClientSecret],
  },
  async ({ code, codeVerifier, nonce }) => {
    const tokens = await exchangeAuthorizationCode(`${googleOAuthOrigin.value()}/token`, {
      code,
      code_verifier: codeVerifier,
      client_id: googleClientId.value(),
      client_secret: googleClientSecret.value(),
    });
    // Firebase Auth verifies the token's signature when the app signs in with it.
    if (decodeJwt(tokens.id_token).nonce !== nonce) {
      throw new RuleError("provider_rejected", "nonce does not match the ID token's nonce claim");
    }
    return { idToken: tokens.id_token };
  },
);
