import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../styles/layout.js";
import Backdrop from "./Backdrop.js";
import ConnectionBanner from "./ConnectionBanner.js";

/** The frame of every screen. One with `isFullBleed` draws under the status bar and adds its own TopInset. */
export default function Screen({ isFullBleed = false, children }) {
  return (
    <Backdrop>
      {/* Android needs the padding too, because an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {!isFullBleed && <TopInset />}
        {children}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

/** The status bar's space, and the Offline banner when there is one. */
export function TopInset() {
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <ConnectionBanner />
    </View>
  );
}
