import { StyleSheet } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, MIN_TOUCH_SIZE, radii } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Touchable from "./Touchable.js";

export default function Chip({ label, isSelected, style, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[layout.center, styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText variant="button" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.selected,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  label: { fontSize: 13 },
});
