import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { mapColors } from "../../styles/mapStyle.js";
import { getOffset } from "./fakeMapCamera.js";

const TILE_SIZE = 300;
const ROAD_PATH = [30, 60, 90, 150, 180, 210, 240, 270]
  .map((offset) => `M${offset} 0v300M0 ${offset}h300`)
  .join("");

/** An invented street grid that follows the camera, so that panning and zooming are visible. */
export default function FakeMapStreets({ camera, isSatellite }) {
  const patternId = useId();
  const { x, y } = getOffset(camera, { lat: Math.round(camera.lat), lng: Math.round(camera.lng) });
  const tileScale = 2 ** (Math.log2(camera.scale) % 1);
  const transform = `translate(${camera.width / 2 + x} ${camera.height / 2 + y}) rotate(-17) scale(${tileScale})`;

  return (
    <Svg width="100%" height="100%" style={styles.streets}>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={transform}
        >
          <Path d={ROAD_PATH} stroke={mapColors.road} strokeWidth={1.5} />
          <Rect x={32} y={152} width={56} height={56} rx={5} fill={mapColors.park} />
          <Rect x={182} y={32} width={86} height={56} rx={5} fill={mapColors.park} />
          <Rect x={200} y={46} width={40} height={24} rx={12} fill={mapColors.water} />
          <Path
            d="M2 0v300M120 0v300M0 2h300M0 120h300"
            stroke={mapColors.highway}
            strokeWidth={3.5}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={isSatellite ? mapColors.park : mapColors.land} />
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  streets: { pointerEvents: "none" },
});
