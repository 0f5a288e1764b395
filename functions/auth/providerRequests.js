import { webOrigin } from "../common/configuration.js";
import { SECOND_MS } from "../domain/durations.js";
import { OAUTH_RELAY_PATH } from "../domain/links.js";
import { RuleError } from "../domain/RuleError.js";

const PROVIDER_TIMEOUT_MS = 10 * SECOND_MS;

export async function postProviderForm(url, parameters) {
  const response = await fetch(url, {
    method: "POST",
    body: new URLSearchParams(parameters),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new RuleError("provider_rejected", `POST ${url} returned status ${response.status}`);
  }
  return response;
}

/** Exchanges an OAuth authorization code and returns the provider's token response. */
export async function exchangeAuthorizationCode(tokenUrl, parameters) {
  const response = await postProviderForm(tokenUrl, {
    grant_type: "authorization_code",
    redirect_uri: webOrigin.value() + OAUTH_RELAY_PATH,
    ...parameters,
  });
  return response.json();
}
