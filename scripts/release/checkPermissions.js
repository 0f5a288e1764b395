import assert from "node:assert/strict";
import { runProgram } from "./processes.js";

const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "INTERNET",
  "VIBRATE",
];
// expo-dev-client adds the local network key, and a build phase removes it from release builds.
const IOS_USAGE_KEYS = [
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

export function checkPermissions() {
  const config = JSON.parse(
    runProgram("npx", ["expo", "config", "--type", "introspect", "--json"]),
  );
  const { android, ios } = config._internal.modResults;
  const androidPermissions = android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));
  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(androidPermissions.sort(), ANDROID_PERMISSIONS);
  assert.deepEqual(iosUsageKeys.sort(), IOS_USAGE_KEYS);
  console.log("The app config asks only for the expected permissions");
}
