import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { countRemainingRespects, getRespectDeadlineMs } from "../../functions/domain/respect.js";
import { formatDuration } from "../../functions/domain/timeText.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useCachedGames } from "../../hooks/useGames.js";
import { colors, spacing } from "../../styles/theme.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";

/** Renders only while the participant has respect left to give. */
export default function RespectPrompt({ participation }) {
  const navigation = useNavigation();
  const { currentTimeMs } = useClock();
  const [game] = useCachedGames([participation.gameId]);
  const court = useCachedCourt(game?.courtId);
  if (!game || countRemainingRespects(game, participation, currentTimeMs) === 0) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Icon name="ribbon" size={28} color="orangeText" />}
        title="Give respect"
        subtitle={`${court.name} · ${formatDuration(getRespectDeadlineMs(game) - currentTimeMs)} left`}
        onPress={() => navigation.navigate("Respect", { gameId: game.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap, borderColor: colors.orangeText },
});
