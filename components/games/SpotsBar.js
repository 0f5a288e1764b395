import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../styles/theme.js";

export default function SpotsBar({ joinedCount, capacity, style }) {
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {Array.from({ length: capacity }, (_, index) => (
        <View key={index} style={[styles.spot, index < joinedCount && styles.takenSpot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2 },
  spot: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  takenSpot: { backgroundColor: colors.accent },
});
