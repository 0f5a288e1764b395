import { APP_SCHEME, APPLICATION_ID } from "./functions/domain/links.js";
import { colors } from "./styles/theme.js";

const webOrigin = process.env.EXPO_PUBLIC_WEB_ORIGIN;
const linkHosts = webOrigin ? [new URL(webOrigin).host] : [];

export default {
  name: "Rimside",
  slug: "rimside",
  version: "1.0.0",
  scheme: APP_SCHEME,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.background,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A backup would copy the session and the offline copy off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.background,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/g/" }],
    })),
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: colors.background },
    ],
    // The app is in English only. Android would otherwise mirror it, sign-in code included.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Rimside uses your location to show the courts and games near you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Rimside uses the photo you choose as your profile picture.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_IOS_MAPS_API_KEY,
      },
    ],
  ],
};
