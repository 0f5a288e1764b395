import { useState } from "react";
import { groupItems } from "../functions/domain/lists.js";
import { useIsOnline } from "../stores/sessionStore.js";
import { containsRegion, isInRegion, scaleRegion } from "../utils/regions.js";
import { useCachedCourts, useCourtRequest } from "./useCourts.js";
import { useRegionGames } from "./useGames.js";
import { useCachedMatches } from "./useLiveData.js";

// The games listener covers more than the view, so that a short pan keeps it.
const LISTENER_SCALE = 1.5;

/**
 * Returns what the map shows for `region`: its courts and games, or, when it has too many
 * courts to load, `summaries` for count bubbles.
 */
export function useMapContent(region) {
  const isOnline = useIsOnline();
  const courtRequest = useCourtRequest(region);
  // Offline, the map shows the cached courts, because `latestData` is for an earlier region.
  const summaries = isOnline ? (courtRequest.latestData ?? null) : null;

  const listenerRegion = useListenerRegion(region, courtRequest);
  const gameQuery = useRegionGames(region, summaries ? null : listenerRegion);
  const games = summaries ? [] : gameQuery.data;
  // Courts have no listener, so this finds one that was added together with a new game.
  useCachedCourts(
    games.map((game) => game.courtId),
    { maxAgeMs: Infinity },
  );

  const courts = useCachedMatches(
    "courts",
    (court) => region && !summaries && !court.removedAtMs && isInRegion(court, region),
  );
  const error = courtRequest.error ?? gameQuery.error;
  const hasLoaded = Boolean(summaries) || (courtRequest.data === null && gameQuery.hasLoaded);

  return {
    summaries,
    courts,
    games,
    gamesByCourtId: groupItems(games, (game) => game.courtId),
    hasLoaded,
    error,
    retry: courtRequest.error ? courtRequest.retry : gameQuery.retry,
  };
}

/** Returns a region around `region` that changes only when a view with pins leaves it. */
function useListenerRegion(region, courtRequest) {
  const [listenerRegion, setListenerRegion] = useState(null);
  const showsPins = courtRequest.data === null;
  if (showsPins && !(listenerRegion && containsRegion(listenerRegion, region))) {
    setListenerRegion(scaleRegion(region, LISTENER_SCALE));
  }
  return listenerRegion;
}
