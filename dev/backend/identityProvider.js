import { createHash, createPublicKey, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import express from "express";
import { jwtVerify, UnsecuredJWT } from "jose";
import { getLocalConfiguration, PORTS } from "../localProject.js";
import { startHttpServer } from "./processes.js";

const secrets = parseEnv(readFileSync("functions/.secret.local", "utf8"));
const grantByCode = new Map();
const emailByRefreshToken = new Map();
const revokedEmails = [];

/** Starts a stand-in for the OAuth endpoints of Google and Apple. Returns a function that stops it. */
export function startIdentityProvider(host) {
  const app = express();
  app.use(express.urlencoded());
  app.get("/:provider/authorize", authorizeUser);
  app.post("/grants", grantDemoAccess);
  app.post("/google/token", verifyGoogleSecret, redeemCode);
  app.post("/apple/auth/token", verifyAppleSecret, redeemCode);
  app.post("/apple/auth/revoke", verifyAppleSecret, revokeToken);
  app.get("/apple/revocations", (request, response) => response.json(revokedEmails));
  return startHttpServer(app, PORTS.identityProvider, host);
}

function createGrant({ email, nonce, code_challenge: codeChallenge, redirect_uri: redirectUri }) {
  const idToken = new UnsecuredJWT({ sub: email, email, email_verified: true, nonce }).encode();
  const code = randomUUID();
  grantByCode.set(code, { email, idToken, codeChallenge, redirectUri });
  return { code, idToken };
}

/** Signs in the `email` parameter. For `form_post` it returns, as JSON, the form that a page would submit. */
function authorizeUser({ query }, response) {
  const { code, idToken } = createGrant(query);
  if (query.response_mode === "form_post") {
    response.json({
      action: query.redirect_uri,
      fields: { code, id_token: idToken, state: query.state },
    });
  } else {
    response.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`);
  }
}

/** Responds with what the OAuth adapter resolves to for either provider. */
function grantDemoAccess({ query }, response) {
  const nonce = randomUUID();
  const grant = createGrant({ email: query.email, nonce });
  response.set("Access-Control-Allow-Origin", "*").json({ ...grant, nonce, codeVerifier: "" });
}

function verifyGoogleSecret({ body }, response, next) {
  if (body.client_secret === secrets.GOOGLE_CLIENT_SECRET) next();
  else response.status(401).json({ error: "invalid_client" });
}

function verifyAppleSecret({ body }, response, next) {
  const claims = {
    audience: "https://appleid.apple.com",
    subject: getLocalConfiguration().appleClientId,
  };
  jwtVerify(body.client_secret, createPublicKey(secrets.APPLE_PRIVATE_KEY), claims).then(
    () => next(),
    () => response.status(400).json({ error: "invalid_client" }),
  );
}

function redeemCode({ body }, response) {
  const grant = grantByCode.get(body.code);
  grantByCode.delete(body.code);
  const codeChallenge = createHash("sha256")
    .update(body.code_verifier ?? "")
    .digest("base64url");
  const isValid =
    grant &&
    (!grant.codeChallenge || grant.codeChallenge === codeChallenge) &&
    (!grant.redirectUri || grant.redirectUri === body.redirect_uri);
  if (!isValid) {
    response.status(400).json({ error: "invalid_grant" });
    return;
  }
  const refreshToken = randomUUID();
  emailByRefreshToken.set(refreshToken, grant.email);
  response.json({ id_token: grant.idToken, refresh_token: refreshToken });
}

function revokeToken({ body }, response) {
  revokedEmails.push(emailByRefreshToken.get(body.token));
  response.end();
}
