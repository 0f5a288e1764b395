import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useLiveGame } from "../../hooks/useGames.js";
import { useCachedPlayer } from "../../hooks/usePlayers.js";
import { layout } from "../../styles/layout.js";
import { colors, radii } from "../../styles/theme.js";
import { formatGameState } from "../../utils/gameLabels.js";
import { joinDetails } from "../../utils/labels.js";
import Card from "../common/Card.js";
import ElapsedTime from "../common/ElapsedTime.js";
import ListRow from "../common/ListRow.js";
import NameText from "../common/NameText.js";
import StartTile from "../games/StartTile.js";
import AvatarLink from "./AvatarLink.js";
import RankBadge from "./RankBadge.js";

const PHRASE_BY_TYPE = {
  game_created: "created a game",
  game_joined: "joined a game",
  rank_up: "ranked up",
};

export default function FeedCard({ activity }) {
  const navigation = useNavigation();
  const { userId, type, refId, createdAtMs } = activity;
  const { displayName, isPlaceholder } = useCachedPlayer(userId);

  return (
    <Card>
      <View style={layout.row}>
        <AvatarLink userId={userId} size={38} />
        <NameText isPlaceholder={isPlaceholder} style={layout.fill}>
          <Text style={styles.name}>{displayName}</Text> {PHRASE_BY_TYPE[type]}
        </NameText>
        <ElapsedTime sinceMs={createdAtMs} />
      </View>
      {type === "rank_up" ? (
        <ListRow
          leading={<RankBadge rank={refId} size={44} />}
          title={refId}
          subtitle="See profile"
          onPress={() => navigation.navigate("Player", { userId })}
          style={styles.subject}
        />
      ) : (
        <GameSubject
          gameId={refId}
          onPress={() => navigation.navigate("GameDetail", { gameId: refId })}
        />
      )}
    </Card>
  );
}

function GameSubject({ gameId, onPress }) {
  const clock = useClock();
  const game = useLiveGame(gameId).data;
  const court = useCachedCourt(game?.courtId);
  return (
    <ListRow
      leading={game && <StartTile game={game} style={styles.startTile} />}
      title={court.name}
      isPlaceholder={court.isPlaceholder}
      subtitle={game && joinDetails(game.format, formatGameState(game, clock))}
      onPress={onPress}
      style={styles.subject}
    />
  );
}

const styles = StyleSheet.create({
  name: { fontWeight: "700" },
  subject: {
    minHeight: 72,
    padding: 10,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  startTile: { backgroundColor: colors.surface },
});
