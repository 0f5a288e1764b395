import { notificationAsync } from "expo-haptics";
import { haptics } from "../../adapters/haptics.js";

jest.mock("expo-haptics");

test("ignores a phone without a haptic engine", async () => {
  notificationAsync.mockRejectedValue(new Error("unavailable"));

  await expect(haptics.playSuccess()).resolves.toBeUndefined();
});
