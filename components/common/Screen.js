import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../styles/layout.js";
import { applyOpacity, colors } from "../../styles/theme.js";
import Backdrop from "./Backdrop.js";
import TopInset from "./TopInset.js";

/** The frame of every screen. One with `isFullBleed` draws under the status bar and adds its own TopInset. */
export default function Screen({ isFullBleed = false, children }) {
  return (
    <Backdrop>
      {/* Android needs the padding too, because an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {!isFullBleed && <TopInset />}
        {children}
      </KeyboardAvoidingView>
      {isFullBleed && <StatusBarScrim />}
    </Backdrop>
  );
}

/** Keeps the status bar legible over whatever scrolls under it. */
function StatusBarScrim() {
  return (
    <LinearGradient
      colors={[colors.background, applyOpacity(colors.background, 0)]}
      style={[styles.scrim, { height: useSafeAreaInsets().top }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
