import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";
import IconDisc from "./IconDisc.js";
import Logo from "./Logo.js";

/** Says why there is nothing to show. `children` are the next actions. */
export default function EmptyState({ icon, color, title, message, children }) {
  return (
    <View style={[layout.center, styles.container]}>
      {icon ? <IconDisc icon={icon} color={color} /> : <Logo size={56} />}
      <AppText variant="heading" role="heading" style={layout.centerText}>
        {title}
      </AppText>
      <AppText color="muted" style={[layout.centerText, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.small, padding: spacing.large },
  message: { maxWidth: 300, marginBottom: spacing.small },
});
