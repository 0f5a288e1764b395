import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import { countCodePoints } from "../../functions/domain/text.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import { createFieldRules } from "../../utils/fieldRules.js";
import AppText from "./AppText.js";
import Field from "./Field.js";

/**
 * A text input bound to a form. `parseValue` is the domain function that the server also uses.
 * `lengthLimit` shows a counter and never cuts text off.
 */
export default function TextField({
  control,
  name,
  parseValue,
  label,
  hint,
  lengthLimit,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: createFieldRules(parseValue) });
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value);

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.muted}
          keyboardAppearance="dark"
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {lengthLimit && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? "dangerText" : "muted"}
            style={styles.counter}
          >
            {length}/{lengthLimit}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
  input: { minHeight: 48, padding: spacing.gap, fontSize: 16, color: colors.body },
  multiline: { minHeight: 76, maxHeight: 140, textAlignVertical: "top" },
  counter: { alignSelf: "flex-end", marginRight: spacing.gap, marginBottom: spacing.small },
});
