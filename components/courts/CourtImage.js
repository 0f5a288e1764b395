import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { applyOpacity, colors, courtColors, radii } from "../../styles/theme.js";
import { selectById } from "../../utils/hashing.js";

const MIN_WINDOW_WIDTH_FOR_WIDE_THUMBNAIL = 360;
const ROTATION_ANGLES = [-9, -13, -6, -11, 6, 9, 12];
const BRAND_APPEARANCE = {
  backgroundColor: courtColors.synthetic[0],
  paintColor: colors.orange,
  rotationAngle: -9,
};

function getAppearance({ id, surface }) {
  return {
    backgroundColor: selectById(courtColors[surface ?? "unknown"], id),
    paintColor: selectById(courtColors.paint, id),
    rotationAngle: selectById(ROTATION_ANGLES, id),
  };
}

/** Drawn court lines, coloured by the court's surface and varied by its id. Without a court, in the brand's colours. */
function CourtImage({ court, style }) {
  const { backgroundColor, paintColor, rotationAngle } = court
    ? getAppearance(court)
    : BRAND_APPEARANCE;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-130 -60 260 120"
        preserveAspectRatio="xMidYMid slice"
      >
        <G
          fill="none"
          stroke={applyOpacity(colors.body, 0.7)}
          strokeWidth={1.2}
          transform={`rotate(${rotationAngle})`}
        >
          <Path d="M-130-70h260v140h-260zM0-70v140" />
          <Circle r={17} fill={paintColor} />
          {[0, 180].map((angle) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Rect x={-130} y={-23} width={54} height={46} fill={paintColor} />
              <Path d="M-76-17a17 17 0 0 1 0 34M-130-61h16a61 61 0 0 1 0 122h-16M-119-8v16" />
              <Circle cx={-114} r={4} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

export default memo(CourtImage);

export function CourtThumbnail({ court }) {
  const { width, fontScale } = useWindowDimensions();
  const isSquare = width / fontScale < MIN_WINDOW_WIDTH_FOR_WIDE_THUMBNAIL;
  return <CourtImage court={court} style={[styles.thumbnail, isSquare && styles.square]} />;
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  thumbnail: { width: 72, height: 48, borderRadius: radii.tile },
  square: { width: 48 },
});
