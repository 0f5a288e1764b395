import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles/theme.js";
import AppText from "./AppText.js";

export default function PageTitle({ title, subtitle }) {
  return (
    <View style={styles.container}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondary">{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny, marginBottom: spacing.tiny },
});
