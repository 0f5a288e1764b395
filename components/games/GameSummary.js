import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useClock } from "../../contexts/ClockContext.js";
import { isGameActive } from "../../functions/domain/gameStatus.js";
import { formatDay, formatTime, formatTimeZoneLabel } from "../../functions/domain/timeText.js";
import { useCachedCourt } from "../../hooks/useCourts.js";
import { useExternalLinks } from "../../hooks/useExternalLinks.js";
import { useUserId } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { formatCountdown, getMembershipTag, getStatusTag } from "../../utils/gameLabels.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";
import ListCard from "../common/ListCard.js";
import Tag from "../common/Tag.js";
import CourtRow from "../courts/CourtRow.js";

/** The top of Game detail: its status, when it is and where. */
export default function GameSummary({ game }) {
  const navigation = useNavigation();
  const clock = useClock();
  const court = useCachedCourt(game.courtId);
  const { openDirections } = useExternalLinks();
  const countdown = formatCountdown(game, clock.currentTimeMs);
  // The no-break space keeps "PM" on the line of its time.
  const time = formatTime(game.startAtMs, game.timeZone, clock).replace(" ", "\u00A0");
  const timeZoneLabel = formatTimeZoneLabel(game, clock);
  const userId = useUserId();
  const showsMembership = isGameActive(game, clock.currentTimeMs) && game.organiserId !== userId;
  const membershipTag = showsMembership && getMembershipTag(game, userId);

  return (
    <>
      <View style={layout.tightColumn}>
        <View style={layout.wrapRow}>
          <Tag {...getStatusTag(game, clock.currentTimeMs)} />
          <Tag label={game.format} />
          {countdown && <Tag label={countdown} color="orangeText" />}
          {membershipTag && <Tag {...membershipTag} />}
        </View>
        <AppText variant="display" role="heading">
          {formatDay(game.startAtMs, game.timeZone, clock)}, {time}
        </AppText>
        {timeZoneLabel && (
          <AppText variant="caption" color="secondary">
            {timeZoneLabel}
          </AppText>
        )}
      </View>
      <ListCard>
        <View style={layout.tightRow}>
          <CourtRow
            court={court}
            trailing={null}
            onPress={() => navigation.navigate("CourtDetail", { courtId: game.courtId })}
            style={layout.fill}
          />
          <IconButton
            icon="navigate-outline"
            label="Directions"
            onPress={() => openDirections(game)}
          />
        </View>
      </ListCard>
    </>
  );
}
