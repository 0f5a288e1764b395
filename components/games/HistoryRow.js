import { useNavigation } from "@react-navigation/native";
import { useClock } from "../../contexts/ClockContext.js";
import { formatDay } from "../../functions/domain/timeText.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useCachedGames } from "../../hooks/useGames.js";
import { getOutcomeTag } from "../../utils/gameLabels.js";
import { joinDetails } from "../../utils/labels.js";
import ListCard from "../common/ListCard.js";
import ListRow from "../common/ListRow.js";
import Tag from "../common/Tag.js";

export default function HistoryRow({ participation }) {
  const navigation = useNavigation();
  const clock = useClock();
  const [game] = useCachedGames([participation.gameId]);
  const court = useCachedCourt(game?.courtId);
  return (
    <ListCard>
      <ListRow
        title={court.name}
        isPlaceholder={court.isPlaceholder}
        subtitle={game && joinDetails(formatDay(game.startAtMs, game.timeZone, clock), game.format)}
        trailing={game && <Tag {...getOutcomeTag(game, participation)} />}
        onPress={() => navigation.navigate("GameDetail", { gameId: participation.gameId })}
      />
    </ListCard>
  );
}
