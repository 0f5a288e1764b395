import NetInfo from "@react-native-community/netinfo";
import { waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { Linking, Share } from "react-native";
import { haptics } from "../../adapters/haptics.js";
import { links } from "../../adapters/links.js";
import { network } from "../../adapters/network.js";
import { shareSheet } from "../../adapters/shareSheet.js";

jest.mock("expo-haptics");

test.each([
  [true, true],
  [false, false],
  [null, true],
])("network reports isConnected %s as online %s", (isConnected, expectedIsOnline) => {
  const onChange = jest.fn();
  network.subscribeToConnection(onChange);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});

test("links reports the launch URL and then a later one", async () => {
  Linking.getInitialURL.mockResolvedValue("rimside://g/FIRST");
  const urls = [];
  links.subscribeToUrls((url) => urls.push(url));
  await waitFor(() => expect(urls).toHaveLength(1));

  Linking.addEventListener.mock.lastCall[1]({ url: "rimside://g/SECOND" });

  expect(urls).toEqual(["rimside://g/FIRST", "rimside://g/SECOND"]);
});

test("shareSheet passes the whole text as the message", () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  shareSheet.shareText("Join: https://rimside.test/g/ABCD2345");

  expect(share).toHaveBeenCalledWith({ message: "Join: https://rimside.test/g/ABCD2345" });
});

test("haptics ignores a phone without a haptic engine", async () => {
  notificationAsync.mockRejectedValue(new Error("unavailable"));

  await expect(haptics.playSuccess()).resolves.toBeUndefined();
});
