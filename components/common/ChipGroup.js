import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import Chip from "./Chip.js";

/** A single choice. With `isOptional`, tapping the selected chip clears the choice to null. */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  getOptionLabel = String,
  isOptional = false,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrapRow, styles.group]}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(isOptional && option === value ? null : option)}
          style={layout.grow}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
