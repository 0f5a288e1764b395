import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClient } from "../services/firebaseClient.js";
import { getLocalConfiguration, getOrigin, LOOPBACK_HOST, PORTS } from "./localProject.js";

/** Returns the app's Firebase client, connected to the emulators at `host`. */
export function createEmulatorClient({ host = LOOPBACK_HOST, ...clientOptions }) {
  const { firebaseOptions } = getLocalConfiguration(host);
  const client = createFirebaseClient({ firebaseOptions, ...clientOptions });
  connectAuthEmulator(client.auth, getOrigin("auth", host), { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
  return client;
}
