import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { useAdapters } from "../../contexts/DependenciesContext.js";
import { MAX_LEAD_TIME_MS } from "../../functions/domain/gameSettings.js";
import {
  addLocalDays,
  convertLocalFields,
  getDayOffset,
  getLocalFields,
} from "../../functions/domain/localTime.js";
import {
  formatDate,
  formatDay,
  formatTime,
  formatTimeZoneLabel,
  formatWeekday,
} from "../../functions/domain/timeText.js";
import { layout } from "../../styles/layout.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import ChipGroup from "../common/ChipGroup.js";
import Field from "../common/Field.js";
import Icon from "../common/Icon.js";

const DAY_OFFSETS = [0, 1, 2, 3];

/** The date and time of a game, as wall-clock fields in the court's `timeZone`. */
export default function StartField({ control, timeZone }) {
  const { DateTimePicker } = useAdapters();
  const clock = useClock();
  const { currentTimeMs } = clock;
  const [pickerMode, setPickerMode] = useState(null);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "startAt" });
  const startAtMs = convertLocalFields(value, timeZone);

  function setDate(timeMs) {
    onChange({ ...getLocalFields(timeMs, timeZone), hour: value.hour, minute: value.minute });
  }

  function setTime(timeMs) {
    const { hour, minute } = getLocalFields(timeMs, timeZone);
    onChange({ ...value, hour, minute });
  }

  function formatDayChip(dayOffset) {
    const timeMs = addLocalDays(currentTimeMs, dayOffset, timeZone);
    return dayOffset <= 1 ? formatDay(timeMs, timeZone, clock) : formatWeekday(timeMs, timeZone);
  }

  function openPicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  return (
    <Field
      ref={ref}
      label="When"
      hint={formatTimeZoneLabel({ startAtMs, timeZone }, clock)}
      error={error?.message}
    >
      <ChipGroup
        label="Day"
        options={DAY_OFFSETS}
        getOptionLabel={formatDayChip}
        value={getDayOffset(startAtMs, currentTimeMs, timeZone)}
        onChange={(dayOffset) => setDate(addLocalDays(currentTimeMs, dayOffset, timeZone))}
      />
      <View style={layout.wrapRow}>
        <PickerButton
          label="Date"
          icon="calendar-outline"
          text={formatDate(startAtMs, timeZone)}
          onPress={() => openPicker("date")}
        />
        <PickerButton
          label="Time"
          icon="time-outline"
          text={formatTime(startAtMs, timeZone, clock)}
          onPress={() => openPicker("time")}
        />
      </View>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          initialTimeMs={startAtMs}
          minTimeMs={currentTimeMs}
          maxTimeMs={currentTimeMs + MAX_LEAD_TIME_MS}
          timeZone={timeZone}
          uses24HourClock={clock.uses24HourClock}
          onSelect={pickerMode === "date" ? setDate : setTime}
          onClose={() => setPickerMode(null)}
        />
      )}
    </Field>
  );
}

function PickerButton({ label, icon, text, onPress }) {
  return (
    <Card
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[layout.tightRow, styles.pickerButton]}
    >
      <Icon name={icon} size={18} color="link" />
      <AppText style={layout.shrink}>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pickerButton: {
    flexGrow: 1,
    minWidth: "45%",
    padding: spacing.gap,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
  },
});
