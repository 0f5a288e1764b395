import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { layout } from "../../styles/layout.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** A form control with its label above it, and its error or hint below. */
export default function Field({ label, hint, error, children }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={layout.tightColumn}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {error && (
        <View style={layout.tightRow}>
          <Icon name="alert-circle" size={16} color="dangerText" />
          <AppText variant="caption" color="dangerText" role="alert" style={layout.fill}>
            {error}
          </AppText>
        </View>
      )}
      {hint && !error && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}
