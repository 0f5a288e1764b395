import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import DateTimePicker from "../../adapters/DateTimePicker.js";
import { androidPicker } from "../support/nativeModules.js";

const CHOSEN_TIME_MS = Date.parse("2027-01-12T19:30Z");

/** Each platform's way to choose a time in the picker that `renderPicker` shows. */
const CHOOSE_TIME_BY_PLATFORM = {
  android(renderPicker) {
    androidPicker.open.mockResolvedValue({ action: "timeSetAction", timestamp: CHOSEN_TIME_MS });
    renderPicker();
  },
  ios(renderPicker) {
    renderPicker();
    act(() =>
      screen
        .UNSAFE_getByType(NativeDateTimePicker)
        .props.onValueChange({}, new Date(CHOSEN_TIME_MS)),
    );
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  },
};

function createPicker(props) {
  return (
    <DateTimePicker
      mode="time"
      initialTimeMs={0}
      timeZone="Europe/Madrid"
      onSelect={() => {}}
      onClose={() => {}}
      {...props}
    />
  );
}

beforeEach(() => androidPicker.open.mockReturnValue(new Promise(() => {})));

test("reports the chosen time and closes", async () => {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };

  CHOOSE_TIME_BY_PLATFORM[process.env.EXPO_OS](() => render(createPicker(callbacks)));

  await waitFor(() => expect(callbacks.onClose).toHaveBeenCalled());
  expect(callbacks.onSelect).toHaveBeenCalledWith(CHOSEN_TIME_MS);
});

test("shows the court's time zone", () => {
  render(createPicker());

  expect(screen.UNSAFE_getByType(NativeDateTimePicker).props.timeZoneName).toBe("Europe/Madrid");
});

test("does not open the native dialog again when the form renders", () => {
  render(createPicker());
  androidPicker.open.mockClear();

  screen.rerender(createPicker());

  expect(androidPicker.open).not.toHaveBeenCalled();
});
