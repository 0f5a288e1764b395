import firebaseJson from "../firebase.json" with { type: "json" };

export const PROJECT_ID = "demo-rimside";
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
  // functions/.secret.local and functions/.env.demo-rimside name these two as well.
  smtp: 2525,
  identityProvider: 9098,
  mailInbox: 8025,
  expo: 8081,
};

export function getOrigin(serviceName, host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS[serviceName]}`;
}

export function getFunctionUrl(functionName, host) {
  return `${getOrigin("functions", host)}/${PROJECT_ID}/us-central1/${functionName}`;
}

/** Returns the app's configuration for a local backend at `host`. */
export function getLocalConfiguration(host) {
  return {
    firebaseOptions: { apiKey: "demo-api-key", projectId: PROJECT_ID },
    webOrigin: getFunctionUrl("handleWebRequest", host),
    contactEmail: "support@rimside.test",
    googleClientId: "demo-google-client",
    googleAuthorizationUrl: `${getOrigin("identityProvider", host)}/google/authorize`,
    appleClientId: "demo-apple-client",
    appleAuthorizationUrl: `${getOrigin("identityProvider", host)}/apple/authorize`,
  };
}
