import { StyleSheet, View } from "react-native";
import { applyOpacity, colors, radii } from "../../styles/theme.js";
import AppText from "./AppText.js";

export default function Tag({ label, color = "link" }) {
  return (
    <View style={[styles.tag, { backgroundColor: applyOpacity(colors[color], 0.16) }]}>
      <AppText variant="tag" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: "center",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
