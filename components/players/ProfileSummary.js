import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/layout.js";
import { MIN_TOUCH_SIZE, rankColors } from "../../styles/theme.js";
import AppText from "../common/AppText.js";
import Touchable from "../common/Touchable.js";
import Avatar from "./Avatar.js";
import RankBadge from "./RankBadge.js";

export default function ProfileSummary({ player }) {
  const navigation = useNavigation();
  const openList = (relation) => navigation.navigate("FollowList", { userId: player.id, relation });

  return (
    <View style={layout.column}>
      <View style={layout.center}>
        <Avatar player={player} size={104} ringColor={rankColors[player.rank]} />
      </View>
      <View style={[layout.tightRow, layout.center]}>
        <AppText variant="title" role="heading" style={[layout.shrink, layout.centerText]}>
          {player.displayName}
        </AppText>
        <View>
          <RankBadge rank={player.rank} size={26} />
        </View>
      </View>
      <View style={layout.row}>
        <Statistic label="Games" count={player.gamesPlayed} />
        <Statistic
          label="Followers"
          count={player.followerCount}
          onPress={() => openList("followers")}
        />
        <Statistic
          label="Following"
          count={player.followingCount}
          onPress={() => openList("following")}
        />
      </View>
    </View>
  );
}

function Statistic({ label, count, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${count}`}
      style={[layout.center, styles.statistic]}
      {...containerProps}
    >
      <AppText variant="heading">{count}</AppText>
      <AppText isInFixedArea variant="caption" color="secondary">
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
