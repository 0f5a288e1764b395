import Constants from "expo-constants";
import { createPhonePersistence } from "../services/sessionPersistence.js";

export { createPhoneAdapters as createAdapters } from "../adapters/createPhoneAdapters.js";

/** The emulators run on the machine that serves the bundle. */
export const [host] = Constants.expoConfig.hostUri.split(":");
export const persistence = createPhonePersistence();
