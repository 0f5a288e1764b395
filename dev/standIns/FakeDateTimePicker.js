import { useState } from "react";
import Button from "../../components/common/Button.js";
import ChipGroup from "../../components/common/ChipGroup.js";
import Field from "../../components/common/Field.js";
import OverlayFrame from "../../components/common/OverlayFrame.js";
import { Sheet } from "../../components/common/OverlayPanels.js";
import {
  addLocalDays,
  convertLocalFields,
  getDayOffset,
  getLocalFields,
} from "../../functions/domain/localTime.js";
import { formatDate } from "../../functions/domain/timeText.js";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

export default function FakeDateTimePicker({ mode, initialTimeMs, onSelect, onClose, ...options }) {
  const [timeMs, setTimeMs] = useState(initialTimeMs);
  const Choices = mode === "date" ? DateChoices : TimeChoices;

  function handleDone() {
    onSelect(timeMs);
    onClose();
  }

  return (
    <OverlayFrame onDismiss={onClose}>
      <Sheet>
        <Choices {...options} timeMs={timeMs} onChange={setTimeMs} />
        <Button label="Done" onPress={handleDone} />
      </Sheet>
    </OverlayFrame>
  );
}

function DateChoices({ timeMs, minTimeMs, maxTimeMs, timeZone, onChange }) {
  const dayCount = getDayOffset(maxTimeMs, minTimeMs, timeZone) + 1;
  const getDayTimeMs = (dayOffset) => addLocalDays(minTimeMs, dayOffset, timeZone);
  return (
    <ChoiceField
      label="Date"
      options={Array.from({ length: dayCount }, (_, dayOffset) => dayOffset)}
      getOptionLabel={(dayOffset) => formatDate(getDayTimeMs(dayOffset), timeZone)}
      value={getDayOffset(timeMs, minTimeMs, timeZone)}
      onChange={(dayOffset) => onChange(getDayTimeMs(dayOffset))}
    />
  );
}

function TimeChoices({ timeMs, timeZone, onChange }) {
  const fields = getLocalFields(timeMs, timeZone);
  const updateFields = (changes) =>
    onChange(convertLocalFields({ ...fields, ...changes }, timeZone));
  return (
    <>
      <ChoiceField
        label="Hour"
        options={HOURS}
        value={fields.hour}
        onChange={(hour) => updateFields({ hour })}
      />
      <ChoiceField
        label="Minute"
        options={MINUTES}
        getOptionLabel={(minute) => `:${String(minute).padStart(2, "0")}`}
        value={fields.minute}
        onChange={(minute) => updateFields({ minute })}
      />
    </>
  );
}

function ChoiceField(groupProps) {
  return (
    <Field label={groupProps.label}>
      <ChipGroup {...groupProps} />
    </Field>
  );
}
