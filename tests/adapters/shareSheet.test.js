import { Share } from "react-native";
import { shareSheet } from "../../adapters/shareSheet.js";

test("passes the whole text as the message", () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  shareSheet.shareText("Join: https://rimside.test/g/ABCD2345");

  expect(share).toHaveBeenCalledWith({ message: "Join: https://rimside.test/g/ABCD2345" });
});
