import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import {
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
} from "firebase/firestore";
import { getFunctions, httpsCallable } from "firebase/functions";
import { SECOND_MS } from "../functions/domain/durations.js";

// The SDK's default of 70 s is too long to wait for a Retry button.
const CALL_TIMEOUT_MS = 25 * SECOND_MS;

/**
 * @param {object} parameters
 * @param {object} parameters.firebaseOptions
 * @param {object} parameters.persistence Where Auth keeps the session between launches.
 * @param {string} [parameters.appName] Needed only to run several clients in one process.
 */
export function createFirebaseClient({ firebaseOptions, persistence, appName }) {
  const app = initializeApp(firebaseOptions, appName);
  const auth = initializeAuth(app, { persistence });
  // The LRU cache keeps resume tokens, so a screen that resubscribes receives only the changes.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });
  const firestore = initializeFirestore(app, { localCache });
  const functions = getFunctions(app);

  async function callFunction(name, input) {
    const response = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(input);
    return response.data;
  }

  return { app, auth, firestore, functions, callFunction };
}
