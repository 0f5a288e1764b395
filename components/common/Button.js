import { ActivityIndicator, StyleSheet } from "react-native";
import { useIsOnline } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

const TEXT_COLOR_BY_VARIANT = {
  primary: "white",
  secondary: "body",
  orange: "background",
  accent: "background",
  light: "background",
  danger: "white",
  link: "link",
};

/** A button with `requiresNetwork` is disabled while the device is offline. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isPending = false,
  isDisabled = false,
  requiresNetwork = false,
  style,
  onPress,
  ...touchableProps
}) {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const textColor = isUnavailable ? "muted" : TEXT_COLOR_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isUnavailable || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        isUnavailable && variant !== "link" ? styles.disabled : styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator color={colors[textColor]} />}
      {icon && !isPending && <Icon name={icon} size={18} color={textColor} />}
      <AppText variant="button" color={textColor} style={[layout.shrink, layout.centerText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 50,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.gutter },
  primary: {
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${applyOpacity(colors.primary, 0.3)}`,
  },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  orange: {
    backgroundColor: colors.orange,
    boxShadow: `0 4px 12px ${applyOpacity(colors.orange, 0.3)}`,
  },
  accent: { backgroundColor: colors.accent },
  light: { backgroundColor: colors.white },
  danger: { backgroundColor: colors.dangerFill },
  link: { minHeight: MIN_TOUCH_SIZE },
  disabled: { backgroundColor: colors.raised },
});
