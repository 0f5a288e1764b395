import { useEffect, useRef, useState } from "react";
import { Keyboard, TextInput, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollContext } from "../../contexts/ScrollContext.js";
import { useKeyboardVisibility } from "../../hooks/useKeyboardVisibility.js";
import { layout } from "../../styles/layout.js";
import { spacing } from "../../styles/theme.js";

// Room for a counter and an error below the focused input.
const FOCUSED_INPUT_MARGIN = 64;

/**
 * A screen's scrolling body, which keeps the focused input above the keyboard.
 * It uses Gesture Handler's ScrollView, so that a drag inside it can take over from scrolling.
 */
export default function ScrollContent({ header, style, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useKeyboardVisibility();
  const paddingBottom = spacing.gutter + useSafeAreaInsets().bottom;

  useEffect(() => {
    if (!isKeyboardVisible) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (x, y, width, height) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, y + height + FOCUSED_INPUT_MARGIN - viewportHeight),
        });
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  function scrollToView(view) {
    Keyboard.dismiss();
    view.measureLayout(contentRef.current, (x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={layout.grow}
    >
      <View ref={contentRef} collapsable={false} style={layout.grow}>
        {header}
        <View style={[layout.grow, layout.column, layout.gutters, { paddingBottom }, style]}>
          <ScrollContext value={scrollToView}>{children}</ScrollContext>
        </View>
      </View>
    </ScrollView>
  );
}
