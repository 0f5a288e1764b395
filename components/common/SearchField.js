import { StyleSheet, TextInput, View } from "react-native";
import { layout } from "../../styles/layout.js";
import {
  colors,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "../../styles/theme.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  return (
    <View style={[layout.tightRow, styles.frame, style]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          style={[layout.center, styles.clearButton]}
        >
          <Icon name="close-circle" color="muted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: spacing.gap,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 14,
    color: colors.body,
  },
  clearButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
