import express from "express";
import { onRequest } from "firebase-functions/https";
import { signingKey } from "../common/configuration.js";
import { OAUTH_RELAY_PATH } from "../domain/links.js";
import { sendAndroidAssetLinks, sendAppleAssociation } from "./associationFiles.js";
import { sendCalendarEvent } from "./calendarEvent.js";
import { loadGamePreview, sendGamePage } from "./gamePage.js";
import { sendOpenGraphImage, sendPhoto } from "./images.js";
import { relayOAuthResponse } from "./oauthRelay.js";
import { createPageHandler, sendErrorPage, sendNotFoundPage, setSecurityHeaders } from "./pages.js";
import { sendUnsubscribePage, unsubscribePlayer, verifyUnsubscribeLink } from "./unsubscribe.js";

const app = express();
app.disable("x-powered-by");
app.use(setSecurityHeaders);

app.get("/", createPageHandler("home", "Know who's playing before you go"));
app.get("/privacy", createPageHandler("privacy", "Privacy Policy"));
app.get("/terms", createPageHandler("terms", "Terms"));
app.get("/delete-account", createPageHandler("deleteAccount", "Delete your account"));

app.get("/g/:shareCode", loadGamePreview, sendGamePage);
app.get("/calendar/:shareCode.ics", loadGamePreview, sendCalendarEvent);
app.get("/photos/:photoId", sendPhoto);
app.get("/og-image.png", sendOpenGraphImage);

app.get("/.well-known/apple-app-site-association", sendAppleAssociation);
app.get("/.well-known/assetlinks.json", sendAndroidAssetLinks);
app.route(OAUTH_RELAY_PATH).get(relayOAuthResponse).post(relayOAuthResponse);
app
  .route("/unsubscribe/:userId/:signature")
  .all(verifyUnsubscribeLink)
  .get(sendUnsubscribePage)
  .post(unsubscribePlayer);

app.use(sendNotFoundPage);
app.use(sendErrorPage);

export const handleWebRequest = onRequest({ invoker: "public", secrets: [signingKey] }, app);
