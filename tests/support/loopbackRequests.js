import { Agent } from "node:http";
import NodeXMLHttpRequest from "xhr2";
import { waitUntil } from "../../dev/backend/waitUntil.js";
import { LOOPBACK_HOST } from "../../dev/localProject.js";

const urlByOpenRequest = new Map();

/** After a failed request Firestore probes a Google URL, so other hosts get a closed local port. */
export class LoopbackXMLHttpRequest extends NodeXMLHttpRequest {
  open(method, url, ...options) {
    urlByOpenRequest.set(this, url);
    this.addEventListener("loadend", () => urlByOpenRequest.delete(this));
    const isLoopback = new URL(url).hostname === LOOPBACK_HOST;
    return super.open(method, isLoopback ? url : `http://${LOOPBACK_HOST}:1`, ...options);
  }

  // xhr2 warns about the empty body that Firestore sends with a GET.
  send(body) {
    return super.send(body || null);
  }
}

// The Firestore emulator closes each connection, which Node's default agent would try to reuse.
LoopbackXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** Waits for every request except those of Firestore's channels, which stay open. */
export function waitForResponses() {
  const isIdle = () => [...urlByOpenRequest.values()].every((url) => url.includes("/channel?"));
  return waitUntil(isIdle, "open requests to finish");
}

export function abortOpenRequests() {
  [...urlByOpenRequest.keys()].forEach((request) => request.abort());
}
