import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

test("the production entry names a variable that is not set", () => {
  require("../../index.js");
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(screen.getByText("EXPO_PUBLIC_FIREBASE_API_KEY")).toBeOnTheScreen();
});
