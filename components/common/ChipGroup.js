import { StyleSheet, View } from "react-native";
import { splitIntoChunks } from "../../functions/domain/lists.js";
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
  // Four chips wrap in pairs, so that a narrow screen does not leave one alone on a row.
  const chunks = splitIntoChunks(options, options.length === 4 ? 2 : 1);
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrapRow, styles.group]}>
      {chunks.map((chunk) => (
        <View key={chunk[0]} style={[layout.wrapRow, layout.grow, styles.group]}>
          {chunk.map((option) => (
            <Chip
              key={option}
              label={getOptionLabel(option)}
              isSelected={option === value}
              onPress={() => onChange(isOptional && option === value ? null : option)}
              style={layout.grow}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, maxWidth: "100%" },
});
