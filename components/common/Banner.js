import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { colors, MIN_TOUCH_SIZE, radii, spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function Banner({ icon, title, message, isWarning = false, actionLabel, onAction }) {
  const color = isWarning ? "warning" : "body";
  return (
    <View style={[layout.tightRow, styles.banner, isWarning && styles.warning]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        isInFixedArea
        variant="caption"
        color={color}
        aria-live="polite"
        style={styles.message}
      >
        {title && (
          <AppText isInFixedArea variant="label" color={color}>
            {title}
          </AppText>
        )}
        {title && " · "}
        {message}
      </AppText>
      {actionLabel && (
        <Touchable onPress={() => onAction()} style={[layout.center, styles.action]}>
          <AppText isInFixedArea variant="label" color={color}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.infoFill,
  },
  warning: { backgroundColor: colors.warningFill },
  message: { flex: 1, paddingVertical: spacing.small },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
