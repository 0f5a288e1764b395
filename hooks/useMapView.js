import { useCallback, useRef } from "react";
import { getDistanceMeters } from "../functions/domain/geography.js";
import { cacheDocument, getCachedDocument, useCacheStore } from "../stores/cacheStore.js";
import { useUserPosition } from "../stores/sessionStore.js";
import { isInRegion, WORLD_REGION } from "../utils/regions.js";

const MAP_VIEW_ID = "last";
const MAX_LABEL_DISTANCE_METERS = 20_000;

export function getStoredMapView() {
  return getCachedDocument("mapViews", MAP_VIEW_ID);
}

function storeMapView(changes) {
  cacheDocument("mapViews", MAP_VIEW_ID, { ...getStoredMapView(), ...changes });
}

/** Holds the map's region in the cache, so that the next launch starts where this one ended. */
export function useMapView() {
  const mapRef = useRef(null);
  const { region, area } = useCacheStore((state) => state.mapViews[MAP_VIEW_ID]) ?? {};

  const moveMap = useCallback((nextRegion, areaLabel) => {
    if (areaLabel) {
      storeMapView({ area: { label: areaLabel, lat: nextRegion.lat, lng: nextRegion.lng } });
    }
    if (mapRef.current) mapRef.current.showRegion(nextRegion);
    else storeMapView({ region: nextRegion });
  }, []);

  const handleRegionChange = useCallback((nextRegion) => storeMapView({ region: nextRegion }), []);
  const isInArea = area && region && getDistanceMeters(area, region) < MAX_LABEL_DISTANCE_METERS;

  return {
    mapRef,
    region,
    areaLabel: isInArea ? area.label : "In this area",
    moveMap,
    handleRegionChange,
  };
}

/** Returns where "nearest" is measured from: the player if in view, otherwise the map's centre. */
export function useMapOrigin() {
  const region = useCacheStore((state) => state.mapViews[MAP_VIEW_ID]?.region) ?? WORLD_REGION;
  const userPosition = useUserPosition();
  return userPosition && isInRegion(userPosition, region) ? userPosition : region;
}
