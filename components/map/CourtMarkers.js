import { useNavigation } from "@react-navigation/native";
import { memo, useMemo } from "react";
import { useClock } from "../../contexts/ClockContext.js";
import { useAdapters } from "../../contexts/DependenciesContext.js";
import { formatCount } from "../../functions/domain/textFormat.js";
import { clusterCourts, getGameBadge } from "../../utils/mapMarkers.js";
import CourtPin, { ClusterPin } from "./CourtPin.js";

/** The map's markers. Each takes only primitives and stable callbacks, so few render again. */
export default function CourtMarkers({ mapContent, lngSpan, onClusterPress }) {
  const { currentTimeMs } = useClock();
  const { courts, summaries, gamesByCourtId } = mapContent;
  const clusters = useMemo(() => clusterCourts(courts, lngSpan), [courts, lngSpan]);

  if (summaries) {
    return summaries.map((summary) => (
      <ClusterMarker
        key={`${summary.lat},${summary.lng}`}
        {...summary}
        gameCount={0}
        onPress={onClusterPress}
      />
    ));
  }
  return clusters.map(({ lat, lng, expandedLngSpan, courts: members }) => {
    const games = members.flatMap((court) => gamesByCourtId.get(court.id) ?? []);
    const badge = getGameBadge(games, currentTimeMs);
    return members.length === 1 ? (
      <CourtMarker key={members[0].id} court={members[0]} {...badge} />
    ) : (
      <ClusterMarker
        key={`${lat},${lng}`}
        lat={lat}
        lng={lng}
        courtCount={members.length}
        expandedLngSpan={expandedLngSpan}
        {...badge}
        onPress={onClusterPress}
      />
    );
  });
}

const CourtMarker = memo(function CourtMarker({ court, ...badge }) {
  const navigation = useNavigation();
  const { MapMarker } = useAdapters();
  return (
    <MapMarker
      lat={court.lat}
      lng={court.lng}
      label={formatMarkerLabel(court.name, badge)}
      onPress={() => navigation.navigate("CourtDetail", { courtId: court.id })}
    >
      <CourtPin {...badge} />
    </MapMarker>
  );
});

const ClusterMarker = memo(function ClusterMarker({
  lat,
  lng,
  courtCount,
  expandedLngSpan,
  onPress,
  ...badge
}) {
  const { MapMarker } = useAdapters();
  return (
    <MapMarker
      lat={lat}
      lng={lng}
      label={formatMarkerLabel(formatCount(courtCount, "court"), badge)}
      onPress={() => onPress({ lat, lng }, expandedLngSpan)}
    >
      <ClusterPin courtCount={courtCount} {...badge} />
    </MapMarker>
  );
});

function formatMarkerLabel(name, { isToday, gameCount }) {
  if (gameCount === 0) return `Pin: ${name}`;
  return `Pin: ${name}, ${formatCount(gameCount, "game")} ${isToday ? "today" : "coming up"}`;
}
