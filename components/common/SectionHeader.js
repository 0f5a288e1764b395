import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import AppText from "./AppText.js";

export default function SectionHeader({ title, variant = "heading", color, detail, children }) {
  return (
    <View style={[layout.wrapRow, styles.header]}>
      <AppText variant={variant} color={color} role="heading">
        {title}
      </AppText>
      {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between", rowGap: 0 },
});
