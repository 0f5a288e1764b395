import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { layout } from "../../styles/layout.js";
import { applyOpacity, colors, radii } from "../../styles/theme.js";
import AppText from "../common/AppText.js";

const PIN_SIZE = 56;
const BALL_SEAMS_PATH = "M-10 0h20M0-10v20M-7-7q6 7 0 14M7-7q-6 7 0 14";

/** Today's pin is larger and has a halo, so that colour is not the only difference. */
export default function CourtPin({ isToday, gameCount }) {
  const laterColor = gameCount > 0 ? colors.primary : colors.raised;
  const fillColor = isToday ? colors.orange : laterColor;
  return (
    <View collapsable={false} style={styles.pin}>
      <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="-28 -28 56 56">
        {isToday && <Circle r={27} fill={applyOpacity(colors.orange, 0.25)} />}
        <Circle r={isToday ? 19 : 16} fill={fillColor} stroke={colors.white} strokeWidth={2} />
        <Circle r={9.5} fill={isToday ? colors.background : colors.body} />
        <Path
          d={BALL_SEAMS_PATH}
          fill="none"
          stroke={fillColor}
          strokeWidth={1.2}
          transform="rotate(40)"
        />
      </Svg>
      {gameCount > 0 && <GameCountBadge gameCount={gameCount} />}
    </View>
  );
}

/** Several courts: a cluster of loaded ones, or a count from the server. */
export function ClusterPin({ courtCount, isToday, gameCount }) {
  return (
    <View collapsable={false} style={[layout.center, styles.pin]}>
      <View
        style={[
          layout.center,
          styles.cluster,
          gameCount > 0 && styles.laterCluster,
          isToday && styles.todayCluster,
        ]}
      >
        <AppText variant="label" color={isToday ? "background" : "white"} allowFontScaling={false}>
          {courtCount < 1000 ? courtCount : `${Math.floor(courtCount / 1000)}k`}
        </AppText>
      </View>
      {gameCount > 0 && <GameCountBadge gameCount={gameCount} />}
    </View>
  );
}

function GameCountBadge({ gameCount }) {
  return (
    <View style={[layout.center, styles.badge]}>
      <AppText variant="tag" color="background" allowFontScaling={false}>
        {gameCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE },
  cluster: {
    width: 40,
    height: 40,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.link,
    backgroundColor: colors.selected,
  },
  laterCluster: { borderColor: colors.white, backgroundColor: colors.primary },
  todayCluster: { borderColor: colors.white, backgroundColor: colors.orange },
  badge: {
    position: "absolute",
    top: 2,
    right: 2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
