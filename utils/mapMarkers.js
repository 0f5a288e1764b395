import Supercluster from "supercluster";
import { isGameToday } from "../functions/domain/gameStatus.js";

// Pins closer than about a seventh of the map's width merge.
const CLUSTER_OPTIONS = { extent: 360, radius: 50, maxZoom: 16 };
const WORLD_BOX = [-180, -90, 180, 90];

/** Returns a pin's badge: today's count if there are games today, otherwise the later games'. */
export function getGameBadge(games, currentTimeMs) {
  const todayCount = games.filter((game) => isGameToday(game, currentTimeMs)).length;
  return { isToday: todayCount > 0, gameCount: todayCount || games.length };
}

/**
 * Groups the courts that would overlap on a map `lngSpan` degrees wide.
 * A group splits when the map is `expandedLngSpan` degrees wide.
 */
export function clusterCourts(courts, lngSpan) {
  const index = new Supercluster(CLUSTER_OPTIONS).load(
    courts.map((court) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [court.lng, court.lat] },
      properties: { court },
    })),
  );
  const zoom = Math.round(Math.log2(360 / lngSpan));
  return index.getClusters(WORLD_BOX, zoom).map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    const [lng, lat] = feature.geometry.coordinates;
    const expandedLngSpan = feature.properties.cluster
      ? 360 / 2 ** index.getClusterExpansionZoom(feature.id)
      : lngSpan;
    return { lat, lng, expandedLngSpan, courts: leaves.map((leaf) => leaf.properties.court) };
  });
}
