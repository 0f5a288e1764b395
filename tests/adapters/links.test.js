import { waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { links } from "../../adapters/links.js";

test("reports the URL that launched the app", async () => {
  Linking.getInitialURL.mockResolvedValue("rimside://g/ABCD2345");
  const onUrl = jest.fn();

  links.subscribeToUrls(onUrl);

  await waitFor(() => expect(onUrl).toHaveBeenCalledWith("rimside://g/ABCD2345"));
});

test("reports a URL that arrives while the app runs", () => {
  Linking.getInitialURL.mockResolvedValue(null);
  const onUrl = jest.fn();
  links.subscribeToUrls(onUrl);

  Linking.addEventListener.mock.lastCall[1]({ url: "rimside://g/ABCD2345" });

  expect(onUrl).toHaveBeenCalledWith("rimside://g/ABCD2345");
});
