import { getFunctionUrl } from "../../dev/localProject.js";

/** Calls a callable over HTTP. A refusal rejects with its `status`, `reason` and other details. */
export async function callFunction(name, data = {}, headers = {}) {
  const response = await fetch(getFunctionUrl(name), {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), { status: error.status, ...error.details });
  }
  return result;
}

/** Returns the reason with which a call was refused, or "accepted". */
export function getOutcome(call) {
  return call.then(
    () => "accepted",
    (error) => error.reason ?? error.status ?? error.message,
  );
}

/** Returns the outcomes of simultaneous calls in alphabetical order. */
export async function getSortedOutcomes(calls) {
  return (await Promise.all(calls.map(getOutcome))).sort();
}

export function fetchWebRoute(path, options) {
  return fetch(getFunctionUrl("handleWebRequest") + path, options);
}
