import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../styles/theme.js";
import Touchable from "./Touchable.js";

export default function Card({ style, ...viewProps }) {
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
});
