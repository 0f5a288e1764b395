import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ConnectionBanner from "./ConnectionBanner.js";

/** The status bar's space, and the Offline banner when there is one. */
export default function TopInset() {
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <ConnectionBanner />
    </View>
  );
}
