import { useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTeamMembers } from "../../hooks/useTeamMembers.js";
import { layout } from "../../styles/layout.js";
import { joinDetails } from "../../utils/labels.js";
import Icon from "../common/Icon.js";
import Touchable from "../common/Touchable.js";
import MemberTile from "./MemberTile.js";

// A touch on the tile scrolls the screen unless it is held first. The handle drags at once.
const LONG_PRESS_DELAY_MS = 200;

/** `onDragEnd` receives the drag's `{ x, y }` translation, or null when it was cancelled. */
export default function DraggableMember({
  ref,
  id,
  guests,
  rating,
  isSelected,
  isDragged,
  onPress,
  onDragStart,
  onDragEnd,
}) {
  const [member] = useTeamMembers([id], guests);
  const [translation] = useState(() => new Animated.ValueXY());
  const caption = joinDetails(member.isGuest && "Guest", Math.round(rating));

  function createPanGesture() {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(onDragStart)
      .onUpdate((event) => translation.setValue({ x: event.translationX, y: event.translationY }))
      .onEnd((event, isCompleted) => {
        translation.setValue({ x: 0, y: 0 });
        onDragEnd(isCompleted ? { x: event.translationX, y: event.translationY } : null);
      });
  }

  const transform = [
    ...translation.getTranslateTransform(),
    { rotate: isDragged ? "-3deg" : "0deg" },
  ];
  return (
    <View ref={ref} collapsable={false} testID={`slot-${id}`}>
      <Animated.View style={{ transform }}>
        <GestureDetector
          gesture={createPanGesture().activateAfterLongPress(LONG_PRESS_DELAY_MS)}
          touchAction="pan-y"
        >
          <Touchable
            aria-label={`${member.displayName}, ${caption}`}
            accessibilityHint="Select two players to swap them"
            aria-selected={isSelected}
            onPress={onPress}
          >
            <MemberTile member={member} caption={caption} isHighlighted={isSelected || isDragged}>
              <View style={styles.handleSpace} />
            </MemberTile>
          </Touchable>
        </GestureDetector>
        <GestureDetector gesture={createPanGesture().minDistance(0).withTestId(`drag-${id}`)}>
          <View collapsable={false} style={[layout.center, styles.handle]}>
            <Icon name="reorder-two-outline" color="muted" />
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  handleSpace: { width: 26 },
  handle: { position: "absolute", top: 0, right: 0, bottom: 0, width: 34 },
});
