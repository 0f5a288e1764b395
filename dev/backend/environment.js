// Points the Admin SDK, here and in child processes, at the emulators. Import it before the SDK.
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../localProject.js";

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
});
