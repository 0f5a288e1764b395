import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../styles/theme.js";
import Card from "./Card.js";

/** A card whose children are rows with dividers between them. It renders nothing without rows. */
export default function ListCard({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={[styles.row, index > 0 && styles.divider]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.tiny },
  row: { paddingVertical: 6 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
