import { StyleSheet, View } from "react-native";
import { applyOpacity, colors } from "../../styles/theme.js";

export default function Backdrop({ children }) {
  return (
    <View style={styles.backdrop}>
      <View style={styles.circles}>
        <View style={[styles.circle, styles.accentCircle]} />
        <View style={[styles.circle, styles.orangeCircle]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.background },
  circles: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  circle: { position: "absolute", width: 260, height: 260, borderRadius: 130 },
  accentCircle: { top: -80, right: -80, backgroundColor: applyOpacity(colors.accent, 0.22) },
  orangeCircle: { top: 180, left: -100, backgroundColor: applyOpacity(colors.orangeText, 0.16) },
});
