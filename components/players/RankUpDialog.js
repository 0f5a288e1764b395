import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useReducedMotion } from "../../hooks/useReducedMotion.js";
import { hideOverlay } from "../../stores/overlayStore.js";
import { layout } from "../../styles/layout.js";
import { colors, rankColors } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import { Dialog } from "../common/OverlayPanels.js";
import RankBadge from "./RankBadge.js";

const RAY_ANGLES = Array.from({ length: 16 }, (_, index) => index * 22.5);

export default function RankUpDialog({ rank }) {
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    scale.setValue(0.4);
    Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: true }).start();
  }, [isMotionReduced, scale]);

  return (
    <Dialog>
      <View style={[layout.center, layout.tightColumn]}>
        <Animated.View style={[layout.center, styles.emblem, { transform: [{ scale }] }]}>
          <Svg viewBox="-90 -90 180 180" style={StyleSheet.absoluteFill} aria-hidden>
            {RAY_ANGLES.map((angle, index) => (
              <Path
                key={angle}
                d={index % 2 === 0 ? "M0 66v20" : "M0 70v8"}
                stroke={index % 2 === 0 ? rankColors[rank] : colors.orangeText}
                strokeWidth={4}
                strokeLinecap="round"
                transform={`rotate(${angle})`}
              />
            ))}
          </Svg>
          <RankBadge rank={rank} size={96} />
        </Animated.View>
        <AppText variant="label" color="secondary">
          You ranked up
        </AppText>
        <AppText variant="display" role="heading">
          {rank}
        </AppText>
        <AppText color="secondary" style={layout.centerText}>
          Earned on the court. Your new colour shows in every roster.
        </AppText>
      </View>
      <Button label="Keep playing" onPress={hideOverlay} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 180, height: 180 },
});
