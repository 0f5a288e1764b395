import { StyleSheet } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, MIN_TOUCH_SIZE, radii } from "../../styles/theme.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function IconButton({ icon, label, onPress, isSquare = false, isDisabled = false }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layout.center,
        styles.button,
        isSquare && styles.square,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  square: { borderRadius: radii.input },
  disabled: { opacity: 0.35 },
});
