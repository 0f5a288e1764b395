import { useController } from "react-hook-form";
import { SELF_LEVELS } from "../../functions/domain/profile.js";
import { LEVEL_DESCRIPTIONS } from "../../utils/labels.js";
import ChipGroup from "../common/ChipGroup.js";
import Field from "../common/Field.js";

export default function LevelField({ control, name, label }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label} hint={LEVEL_DESCRIPTIONS[value]}>
      <ChipGroup label={label} options={SELF_LEVELS} value={value} onChange={onChange} />
    </Field>
  );
}
