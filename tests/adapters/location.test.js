import * as Location from "expo-location";
import { Linking } from "react-native";
import { location } from "../../adapters/location.js";

jest.mock("expo-location");

test.each([
  [true, true, "granted"],
  [false, true, "denied"],
  [true, false, "disabled"],
])("with permission %s and services %s reports %s", async (granted, isEnabled, expectedAccess) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await location.requestAccess()).toBe(expectedAccess);
});

test("checks access without a prompt", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await location.getAccess();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("asks for a new position when no recent one is known", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await location.getPosition()).toEqual({ lat: 1, lng: 2 });
});

test("opens the app's settings for a denied permission", () => {
  location.openSettings("denied");

  expect(Linking.openSettings).toHaveBeenCalled();
});
