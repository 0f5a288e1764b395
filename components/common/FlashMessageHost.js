import { StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "../../hooks/useReducedMotion.js";
import { layout } from "../../styles/layout.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Card from "./Card.js";
import IconDisc from "./IconDisc.js";

const ICON_BY_TYPE = {
  success: { icon: "checkmark", color: "success" },
  danger: { icon: "alert", color: "dangerText" },
  info: { icon: "notifications", color: "accent" },
};

export default function FlashMessageHost() {
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      animated={!useReducedMotion()}
      statusBarHeight={top}
      MessageComponent={FlashCard}
    />
  );
}

function FlashCard({
  message: { type, message, description, actionLabel, onPress },
  statusBarHeight,
}) {
  function handlePress() {
    hideMessage();
    onPress?.();
  }

  return (
    <Card
      onPress={handlePress}
      style={[layout.row, styles.card, { marginTop: statusBarHeight + spacing.small }]}
    >
      <IconDisc {...ICON_BY_TYPE[type]} size={36} />
      <View style={layout.fill}>
        <AppText variant="label">{message}</AppText>
        {description && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {actionLabel && (
        <AppText variant="button" color="link">
          {actionLabel}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.flash,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
