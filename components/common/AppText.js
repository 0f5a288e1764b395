import { Text } from "react-native";
import { colors, MAX_FIXED_TEXT_SCALE, typography } from "../../styles/theme.js";

// Large type scales less with the system setting, as the platforms' own type ramps do.
const MAX_SCALE_BY_VARIANT = {
  display: 1.2,
  title: 1.3,
  heading: 1.6,
  subheading: 1.7,
  button: 1.5,
  tag: 1.5,
};
const DEFAULT_MAX_SCALE = 1.8;

/**
 * `variant` is a key of `typography`, and `color` a key of `colors`.
 * `isInFixedArea` limits the system's text scale to `MAX_FIXED_TEXT_SCALE`.
 */
export default function AppText({
  variant = "body",
  color,
  isInFixedArea = false,
  style,
  ...textProps
}) {
  const maxVariantScale = MAX_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={isInFixedArea ? MAX_FIXED_TEXT_SCALE : maxVariantScale}
      style={[typography[variant], color && { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
