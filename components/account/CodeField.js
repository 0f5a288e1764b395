import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import { SIGN_IN_CODE_LENGTH } from "../../functions/domain/limits.js";
import { extractDigits, parseSignInCode } from "../../functions/domain/signIn.js";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import { createFieldRules } from "../../utils/fieldRules.js";
import AppText from "../common/AppText.js";
import Field from "../common/Field.js";

/** One nearly transparent input over six boxes, so that paste and autofill enter the whole code. */
export default function CodeField({ control, onComplete }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "code", rules: createFieldRules(parseSignInCode) });

  function handleChangeText(text) {
    const digits = extractDigits(text);
    // Past six digits, the player is typing or pasting a new code after a refused one.
    const newDigits = digits.length > SIGN_IN_CODE_LENGTH ? digits.slice(value.length) : digits;
    const code = newDigits.slice(0, SIGN_IN_CODE_LENGTH);
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <Field label="Code" error={error?.message}>
      <View>
        <View aria-hidden style={layout.tightRow}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                layout.center,
                styles.box,
                index === value.length && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label="Code"
          value={value}
          onChangeText={handleChangeText}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.dangerText },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.surface },
});
