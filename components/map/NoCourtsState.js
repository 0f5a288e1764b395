import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { spacing } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Logo from "../common/Logo.js";
import Skeleton from "../common/Skeleton.js";

/** Fills the panel under a map that shows no courts, and says why there are none. */
export default function NoCourtsState({
  mapContent: { summaries, hasLoaded, error },
  cardHeight,
  hasLogo,
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (summaries) {
    return (
      <PanelMessage
        hasLogo={hasLogo}
        title="Zoom in to see courts"
        message="Tap a number on the map to look closer."
      />
    );
  }
  if (!isOnline || error) {
    return (
      <PanelMessage
        hasLogo={hasLogo}
        title="No courts saved here"
        message="They'll load when the connection is back."
      />
    );
  }
  if (!hasLoaded) {
    return (
      <View style={styles.container}>
        <Skeleton cardHeights={[cardHeight]} />
      </View>
    );
  }
  return (
    <PanelMessage
      hasLogo={hasLogo}
      title="Put your court on the map"
      message="Nobody has added one around here yet."
    >
      <Button
        label="Add court"
        icon="location"
        isCompact
        onPress={() => navigation.navigate("CourtForm")}
        style={styles.button}
      />
    </PanelMessage>
  );
}

function PanelMessage({ hasLogo, title, message, children }) {
  return (
    <View style={[styles.container, layout.center]}>
      {hasLogo && <Logo size={48} />}
      <AppText
        isInFixedArea
        variant="heading"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
      <AppText isInFixedArea variant="caption" style={layout.centerText}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
  },
  button: { marginTop: spacing.small },
});
