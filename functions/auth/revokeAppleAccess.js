import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose/jwt/sign";
import {
  appleClientId,
  appleKeyId,
  appleOAuthOrigin,
  applePrivateKey,
  appleTeamId,
} from "../common/configuration.js";
import { exchangeAuthorizationCode, postProviderForm } from "./providerRequests.js";

/** Revokes Sign in with Apple for the player who has just granted `authorizationCode`. */
export async function revokeAppleAccess(authorizationCode) {
  const client = { client_id: appleClientId.value(), client_secret: await createClientSecret() };
  const tokens = await exchangeAuthorizationCode(`${appleOAuthOrigin.value()}/auth/token`, {
    ...client,
    code: authorizationCode,
  });
  await postProviderForm(`${appleOAuthOrigin.value()}/auth/revoke`, {
    ...client,
    token: tokens.refresh_token,
    token_type_hint: "refresh_token",
  });
}

function createClientSecret() {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: appleKeyId.value() })
    .setIssuer(appleTeamId.value())
    .setSubject(appleClientId.value())
    .setAudience("https://appleid.apple.com")
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(createPrivateKey(applePrivateKey.value()));
}
