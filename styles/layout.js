import { StyleSheet } from "react-native";
import { spacing } from "./theme.js";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  centerText: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  tightRow: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  wrapRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.small },
  column: { gap: spacing.gap },
  tightColumn: { gap: spacing.small },
  gutters: { paddingHorizontal: spacing.gutter },
  listSection: { marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
});
