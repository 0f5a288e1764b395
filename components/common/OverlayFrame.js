import { useEffect, useState } from "react";
import { Animated, Modal, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "../../hooks/useReducedMotion.js";
import { colors, spacing } from "../../styles/theme.js";

const FADE_DURATION_MS = 140;

/** The scrim and native modal around a Dialog or a Sheet. */
export default function OverlayFrame({ onDismiss, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : 16, 0],
  });

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <Pressable accessible={false} onPress={onDismiss} style={styles.scrim} />
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.content,
          { marginTop: top, marginBottom: bottom, opacity, transform: [{ translateY }] },
        ]}
      >
        {children}
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, padding: spacing.gutter, pointerEvents: "box-none" },
});
