import Svg, { Path } from "react-native-svg";
import { colors, rankColors } from "../../styles/theme.js";

const SHIELD_PATH = "M20 1 37 7v13c0 10-7 16-17 19C10 36 3 30 3 20V7z";
const STAR_PATH = "m20 9 3.2 7 7.6.8-5.7 5.1 1.6 7.5L20 25.5l-6.7 3.9 1.6-7.5-5.7-5.1 7.6-.8z";
const CHEVRON_OFFSETS_BY_RANK = { Rookie: [22], Starter: [18, 26], Crack: [15, 21.5, 28] };

export default function RankBadge({ rank, size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" role="img" aria-label={`${rank} badge`}>
      <Path d={SHIELD_PATH} fill={rankColors[rank]} />
      {rank === "Legend" ? (
        <Path d={STAR_PATH} fill={colors.background} />
      ) : (
        <Path
          d={CHEVRON_OFFSETS_BY_RANK[rank].map((offset) => `M12 ${offset}l8-6 8 6`).join("")}
          fill="none"
          stroke={colors.background}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
