import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import Button from "../components/common/Button.js";
import OverlayFrame from "../components/common/OverlayFrame.js";
import { Sheet } from "../components/common/OverlayPanels.js";
import { getPortableTimeZone } from "../functions/domain/timeZoneNames.js";

/**
 * Asks for a date or a time in `timeZone` while it is mounted.
 * It calls `onSelect(timeMs)` for a choice, and then `onClose()` in every case.
 */
export default function DateTimePicker(props) {
  return Platform.OS === "android" ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

function AndroidDialog({ initialTimeMs, uses24HourClock, onSelect, onClose, ...options }) {
  // The library opens the dialog again, losing the selection, whenever a prop's identity changes.
  const [pickerProps] = useState(() => ({
    ...getSharedProps(options),
    value: new Date(initialTimeMs),
    is24Hour: uses24HourClock,
    onDismiss: onClose,
    onValueChange(event, date) {
      onSelect(date.getTime());
      onClose();
    },
  }));
  return <NativeDateTimePicker {...pickerProps} />;
}

function IosSheet({ initialTimeMs, onSelect, onClose, ...options }) {
  const [value, setValue] = useState(() => new Date(initialTimeMs));

  function handleDone() {
    onSelect(value.getTime());
    onClose();
  }

  return (
    <OverlayFrame onDismiss={onClose}>
      <Sheet>
        <NativeDateTimePicker
          {...getSharedProps(options)}
          value={value}
          display="spinner"
          themeVariant="dark"
          onValueChange={(event, date) => setValue(date)}
          style={styles.spinner}
        />
        <Button label="Done" onPress={handleDone} />
      </Sheet>
    </OverlayFrame>
  );
}

/** Only a date is bounded. Android ignores bounds on a time, so the form validates that. */
function getSharedProps({ mode, timeZone, minTimeMs, maxTimeMs }) {
  const bounds = { minimumDate: new Date(minTimeMs), maximumDate: new Date(maxTimeMs) };
  return { mode, timeZoneName: getPortableTimeZone(timeZone), ...(mode === "date" && bounds) };
}

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
