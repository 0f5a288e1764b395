import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardVisibility } from "../../hooks/useKeyboardVisibility.js";
import { useIsOnline } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { colors, spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";

/** A screen's main actions, at equal widths. `hint` and `offlineHint` say why one is disabled. */
export default function BottomBar({ hint, offlineHint, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardVisibility() ? 0 : insets.bottom;
  const visibleHint = useIsOnline() ? hint : (offlineHint ?? hint);

  return (
    <View
      style={[styles.bar, { paddingBottom: Math.max(spacing.gap, bottomInset + spacing.tiny) }]}
    >
      {visibleHint && (
        <AppText isInFixedArea variant="caption" style={layout.centerText}>
          {visibleHint}
        </AppText>
      )}
      <View style={layout.tightRow}>
        {Children.toArray(children).map((action) => (
          <View key={action.key} style={layout.fill}>
            {action}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
