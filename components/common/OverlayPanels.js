import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../styles/theme.js";

export function Dialog({ children }) {
  return <Panel style={styles.dialog}>{children}</Panel>;
}

export function Sheet({ children }) {
  return <Panel style={styles.sheet}>{children}</Panel>;
}

function Panel({ style, children }) {
  return (
    <View testID="overlay" style={[styles.panel, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.panelContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  dialog: { marginVertical: "auto" },
  sheet: { marginTop: "auto" },
  panelContent: { gap: spacing.gap, padding: spacing.large },
});
