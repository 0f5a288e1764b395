import { useController } from "react-hook-form";
import { FORMATS, getMinCapacity } from "../../functions/domain/gameSettings.js";
import { MAX_CAPACITY } from "../../functions/domain/limits.js";
import { formatCount } from "../../functions/domain/textFormat.js";
import { getCapacityForFormat } from "../../utils/gameForm.js";
import ChipGroup from "../common/ChipGroup.js";
import Field from "../common/Field.js";
import Stepper from "../common/Stepper.js";

/** The format, and the capacity that depends on it. */
export default function FormatFields({ control, joinedCount }) {
  const { value: format, onChange: setFormat } = useController({ control, name: "format" }).field;
  const {
    field: { ref, value: capacity, onChange: setCapacity },
    fieldState: { error },
  } = useController({ control, name: "capacity" });
  const onCourtCount = getMinCapacity(format);

  function handleFormatChange(nextFormat) {
    setFormat(nextFormat);
    setCapacity(getCapacityForFormat({ capacity, format, nextFormat, joinedCount }));
  }

  return (
    <>
      <Field label="Format">
        <ChipGroup label="Format" options={FORMATS} value={format} onChange={handleFormatChange} />
      </Field>
      <Field ref={ref} label="Players" error={error?.message}>
        <Stepper
          title={`${capacity} players`}
          subtitle={`${onCourtCount} on court + ${formatCount(capacity - onCourtCount, "extra")}`}
          pluralNoun="players"
          value={capacity}
          min={Math.max(onCourtCount, joinedCount)}
          max={MAX_CAPACITY}
          onChange={setCapacity}
        />
      </Field>
    </>
  );
}
