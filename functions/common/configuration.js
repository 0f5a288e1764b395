import { defineSecret, defineString } from "firebase-functions/params";

export const webOrigin = defineString("WEB_ORIGIN");
export const mailFrom = defineString("MAIL_FROM");
export const contactEmail = defineString("CONTACT_EMAIL");
export const appStoreUrl = defineString("APP_STORE_URL", { default: "" });
export const playStoreUrl = defineString("PLAY_STORE_URL", { default: "" });
export const androidCertFingerprints = defineString("ANDROID_CERT_FINGERPRINTS");

export const googleClientId = defineString("GOOGLE_CLIENT_ID");
export const googleOAuthOrigin = defineString("GOOGLE_OAUTH_ORIGIN", {
  default: "https://oauth2.googleapis.com",
});
export const appleClientId = defineString("APPLE_CLIENT_ID");
export const appleTeamId = defineString("APPLE_TEAM_ID");
export const appleKeyId = defineString("APPLE_KEY_ID");
export const appleOAuthOrigin = defineString("APPLE_OAUTH_ORIGIN", {
  default: "https://appleid.apple.com",
});

export const smtpUrl = defineSecret("SMTP_URL");
export const signingKey = defineSecret("SIGNING_KEY");
export const googleClientSecret = defineSecret("GOOGLE_CLIENT_SECRET");
export const applePrivateKey = defineSecret("APPLE_PRIVATE_KEY");
