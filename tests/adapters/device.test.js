import { BackHandler } from "react-native";
import { device } from "../../adapters/device.js";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "America/Chicago", uses24hourClock: false }],
  getLocales: () => [{ measurementSystem: "us" }],
}));

test("reports the phone's time zone, clock style and units", () => {
  expect(device.getLocale()).toEqual({
    timeZone: "America/Chicago",
    uses24HourClock: false,
    usesMiles: true,
  });
});

test("keeps one installation id", async () => {
  const firstId = await device.getInstallationId();

  expect(await device.getInstallationId()).toBe(firstId);
});

test("stops an intercepted back press from navigating", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");

  device.interceptBackButton(() => {});

  expect(addEventListener.mock.lastCall[1]()).toBe(true);
});
