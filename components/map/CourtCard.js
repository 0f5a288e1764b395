import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { isGameToday } from "../../functions/domain/gameStatus.js";
import { formatAvailability, getRosterCounts } from "../../functions/domain/gameText.js";
import { formatShortDay, formatStartTime } from "../../functions/domain/timeText.js";
import { useDistanceText } from "../../hooks/useCourts.js";
import { spacing } from "../../styles/theme.js";
import { listCourtFacts } from "../../utils/courtText.js";
import { joinDetails } from "../../utils/labels.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import CourtImage from "../courts/CourtImage.js";

function CourtCard({ court, nextGame, imageHeight }) {
  const navigation = useNavigation();
  const details = joinDetails(useDistanceText(court), ...listCourtFacts(court).slice(0, 2));
  return (
    <Card
      onPress={() => navigation.navigate("CourtDetail", { courtId: court.id })}
      style={styles.card}
    >
      {imageHeight > 0 && <CourtImage court={court} style={{ height: imageHeight }} />}
      <View style={styles.text}>
        <AppText isInFixedArea variant="subheading" numberOfLines={1}>
          {court.name}
        </AppText>
        {details !== "" && (
          <AppText isInFixedArea variant="caption" numberOfLines={1}>
            {details}
          </AppText>
        )}
        {nextGame ? (
          <NextGameText game={nextGame} />
        ) : (
          <AppText isInFixedArea variant="caption">
            No games planned
          </AppText>
        )}
      </View>
    </Card>
  );
}

export default memo(CourtCard);

function NextGameText({ game }) {
  const clock = useClock();
  const start = `${formatShortDay(game.startAtMs, game.timeZone, clock)} ${formatStartTime(game, clock)}`;
  return (
    <AppText
      isInFixedArea
      variant="caption"
      color={isGameToday(game, clock.currentTimeMs) ? "orangeText" : "link"}
      numberOfLines={1}
      style={styles.nextGame}
    >
      {joinDetails(start, formatAvailability(getRosterCounts(game)))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { width: 240, gap: 0, padding: 0, overflow: "hidden" },
  text: { flex: 1, justifyContent: "center", gap: 1, paddingHorizontal: spacing.gap },
  nextGame: { fontWeight: "700" },
});
