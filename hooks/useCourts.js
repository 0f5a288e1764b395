import { useMemo } from "react";
import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { getDistanceMeters, sortByDistance } from "../functions/domain/geography.js";
import { createCourtLoader } from "../services/courtLoader.js";
import { cacheQueryResults } from "../stores/cacheStore.js";
import { useUserPosition } from "../stores/sessionStore.js";
import { containsPosition } from "../utils/bounds.js";
import { formatDistance } from "../utils/courtText.js";
import { useCachedDocuments } from "./useCachedDocuments.js";
import { useCachedMatches, useLiveDocument } from "./useLiveData.js";
import { useRequest } from "./useRequest.js";

export function useLiveCourt(courtId) {
  const resource = useLiveDocument("courts", useServices().courtService.subscribeToCourt, courtId);
  return resource.data?.removedAtMs ? { ...resource, data: null } : resource;
}

export function useCachedCourts(ids, { maxAgeMs } = {}) {
  const fetchDocument = useServices().courtService.fetchCourt;
  return useCachedDocuments({ tableName: "courts", fetchDocument, ids, maxAgeMs });
}

/** Returns a court, or a placeholder with no facts until it is loaded. */
export function useCachedCourt(courtId) {
  const [court] = useCachedCourts([courtId]);
  return court ?? { id: courtId, name: "Court", isPlaceholder: true };
}

/** Returns every court that the app has loaded, nearest to `origin` first. */
export function useLoadedCourts(origin) {
  const courts = useCachedMatches("courts", (court) => !court.removedAtMs);
  return useMemo(() => sortByDistance(courts, origin), [courts, origin]);
}

/** Returns the distance from the player to `position` as text, or null when either is unknown. */
export function useDistanceText(position) {
  const { device } = useAdapters();
  const userPosition = useUserPosition();
  if (!userPosition || !Number.isFinite(position.lat)) return null;
  return formatDistance(getDistanceMeters(userPosition, position), device.getLocale().usesMiles);
}

/**
 * Loads the courts of `region` into the cache. Its data is the result of `createCourtLoader`'s
 * function. Each caller has its own loader, so that Add court's duplicate check also finds a
 * court that was added after the map loaded.
 */
export function useCourtRequest(region) {
  const { courtService } = useServices();
  const loadRegion = useMemo(() => createCourtLoader(courtService, cacheCourts), [courtService]);
  return useRequest(loadRegion, region);
}

function cacheCourts(bounds, courts) {
  cacheQueryResults(
    "courts",
    courts,
    (court) => !court.removedAtMs && containsPosition(bounds, court),
  );
}
