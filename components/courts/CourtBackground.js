import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { applyOpacity, colors } from "../../styles/theme.js";
import CourtImage from "./CourtImage.js";

/** Fills its parent with a court image that darkens downwards, so that text over it is legible. */
export default function CourtBackground({ court, bottomOpacity }) {
  const gradientColors = [
    applyOpacity(colors.background, 0.3),
    applyOpacity(colors.background, bottomOpacity),
  ];
  return (
    <>
      <CourtImage court={court} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={gradientColors}
        locations={[0, 0.9]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
