import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { BackHandler, Platform } from "react-native";

const INSTALLATION_ID_KEY = "rimside.installationId";

export const device = {
  platform: Platform.OS,
  appVersion: Constants.expoConfig?.version,
  createUuid: randomUUID,

  getLocale() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const [{ measurementSystem }] = getLocales();
    return {
      timeZone: timeZone ?? "UTC",
      uses24HourClock: uses24hourClock ?? true,
      usesMiles: measurementSystem === "us" || measurementSystem === "uk",
    };
  },

  /** Returns a random id that lasts until the app is uninstalled. */
  async getInstallationId() {
    const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId) return storedId;
    const installationId = randomUUID();
    await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  },

  /** Makes Android's back button call `onBack` instead of navigating, until unsubscribed. */
  interceptBackButton(onBack) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
};
