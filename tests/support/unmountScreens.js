import { act, cleanupAsync } from "@testing-library/react-native";
import { hideMessage } from "react-native-flash-message";

export async function unmountScreens() {
  // A visible flash message has a timer that would outlive the test.
  act(() => hideMessage());
  await cleanupAsync();
}
