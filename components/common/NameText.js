import { StyleSheet } from "react-native";
import { useIsServerReachable } from "../../stores/sessionStore.js";
import { colors, radii } from "../../styles/theme.js";
import AppText from "./AppText.js";

/** AppText that is a skeleton bar while it holds the placeholder of a name that is being read. */
export default function NameText({ isPlaceholder, style, ...textProps }) {
  const isLoading = useIsServerReachable() && isPlaceholder;
  return <AppText style={[style, isLoading && styles.skeleton]} {...textProps} />;
}

const styles = StyleSheet.create({
  skeleton: {
    width: "70%",
    overflow: "hidden",
    borderRadius: radii.tile,
    // Android treats "transparent" as no colour, and would draw the text.
    color: colors.track,
    backgroundColor: colors.track,
    transform: [{ scaleY: 0.7 }],
  },
});
