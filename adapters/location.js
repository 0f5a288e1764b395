import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { MINUTE_MS } from "../functions/domain/durations.js";

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

/** Access is "granted", "denied" (this app's permission) or "disabled" (the phone's switch). */
export const location = {
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  /** Like `requestAccess`, without a prompt. */
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  /** iOS can open only the app's own settings page. */
  openSettings: (access) =>
    access === "disabled" && Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};

async function resolveAccess(permission) {
  if (!permission.granted) return "denied";
  return (await Location.hasServicesEnabledAsync()) ? "granted" : "disabled";
}
