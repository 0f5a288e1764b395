import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { getRankPoints, getRankProgress } from "../../functions/domain/ranks.js";
import { formatCount } from "../../functions/domain/textFormat.js";
import { layout } from "../../styles/layout.js";
import { rankColors } from "../../styles/theme.js";
import { formatRankCounts } from "../../utils/labels.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import ListRow from "../common/ListRow.js";
import ProgressBar from "../common/ProgressBar.js";
import RankBadge from "./RankBadge.js";

export default function RankCard({ player }) {
  const navigation = useNavigation();
  const points = getRankPoints(player);
  const progress = getRankProgress(player);
  const targetRank = progress?.nextRank ?? player.rank;

  return (
    <Card onPress={() => navigation.navigate("Ranks")}>
      <ListRow
        leading={<RankBadge rank={player.rank} size={42} />}
        title={player.rank}
        subtitle={formatCount(points.total, "point")}
        trailing={
          progress && (
            <View style={layout.tightRow}>
              <AppText variant="caption">Next: {targetRank}</AppText>
              <RankBadge rank={targetRank} size={24} />
            </View>
          )
        }
      />
      <ProgressBar
        label={`Progress to ${targetRank}`}
        fraction={progress?.fraction ?? 1}
        gradientColors={[rankColors[player.rank], rankColors[targetRank]]}
      />
      <View style={layout.tightColumn}>
        <AppText variant="label">
          {progress ? formatRemainingCounts(progress.remaining) : "Top rank reached"}
        </AppText>
        <AppText variant="caption">
          Rating {points.fromRating} + respect {points.fromRespect} + games {points.fromGames}
        </AppText>
        <AppText variant="label" color="link">
          How ranks work
        </AppText>
      </View>
    </Card>
  );
}

/** A new player can meet every condition before the game that recalculates their rank. */
function formatRemainingCounts(counts) {
  return `${formatRankCounts(counts) || "1 game"} to go`;
}
