import { OAUTH_RETURN_URL } from "../domain/links.js";

const FORWARDED_PARAMETERS = ["code", "id_token", "state", "error"];

/**
 * Forwards a provider's response to the app. Both providers require an https redirect URI;
 * Google responds in the query and Apple in a form. The destination is never a parameter.
 */
export function relayOAuthResponse(request, response) {
  const parameters = { ...request.query, ...request.body };
  const entries = FORWARDED_PARAMETERS.map((name) => [name, parameters[name]]);
  const query = new URLSearchParams(entries.filter(([, value]) => typeof value === "string"));
  response.set("Cache-Control", "no-store").redirect(303, `${OAUTH_RETURN_URL}?${query}`);
}
