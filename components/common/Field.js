import { useContext, useEffect, useImperativeHandle, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";
import { ScrollContext } from "../../contexts/ScrollContext.js";
import { layout } from "../../styles/layout.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/**
 * A form control with its label above it, and its error or hint below.
 * A form focuses its first invalid field. For a control with no text input, pass the field's `ref`
 * here, and that scrolls the error into view.
 */
export default function Field({ ref, label, hint, error, children }) {
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }));

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View ref={viewRef} collapsable={false} style={layout.tightColumn}>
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
