export const APP_SCHEME = "rimside";

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = "app.rimside";

/** Providers redirect to this web route, which forwards their response to `OAUTH_RETURN_URL`. */
export const OAUTH_RELAY_PATH = "/oauth/callback";
export const OAUTH_RETURN_URL = `${APP_SCHEME}://oauth`;

export function getGameUrl(webOrigin, shareCode) {
  return `${webOrigin}/g/${shareCode}`;
}

/** The path is outside /g/, which the phone would hand back to the app. */
export function getCalendarUrl(webOrigin, shareCode) {
  return `${webOrigin}/calendar/${shareCode}.ics`;
}

/** Returns a link that opens the maps app of `platform`: Apple Maps on "ios", else Google Maps. */
export function getDirectionsUrl({ lat, lng }, platform) {
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
