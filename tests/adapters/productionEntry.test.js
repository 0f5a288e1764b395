import { readFileSync } from "node:fs";
import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Linking } from "react-native";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

test("starts at Sign-in with the variables of .env.example set", async () => {
  for (const [name] of readFileSync(".env.example", "utf8").matchAll(/^EXPO_\w+/gm)) {
    process.env[name] = "example";
  }
  Linking.getInitialURL.mockResolvedValue(null);
  require("../../index.js");
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Continue with Apple" })).toBeOnTheScreen();
});
