import { useCallback, useEffect, useRef, useState } from "react";
import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { SECOND_MS } from "../functions/domain/durations.js";
import { useSessionStore } from "../stores/sessionStore.js";
import { CITY_SPAN, createRegion, NEIGHBOURHOOD_SPAN, WORLD_REGION } from "../utils/regions.js";
import { useForegroundListener } from "./useForegroundListener.js";
import { getStoredMapView } from "./useMapView.js";

const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Centres the map on the player, or on their city without a position.
 * `status` is "pending", "available", "denied", "disabled" or "unavailable".
 */
export function useUserLocation(moveMap) {
  const { device, location } = useAdapters();
  const { cityService } = useServices();
  const [status, setStatus] = useState("pending");
  // False after the first centring or a pan, so that a late response does not move the map.
  const shouldCenterRef = useRef(true);

  const centerOnCity = useCallback(async () => {
    const city = await cityService.getFallbackCity(device.getLocale().timeZone).catch(() => null);
    if (!shouldCenterRef.current) return;
    if (city) moveMap(createRegion(city, CITY_SPAN), `Near ${city.name}`);
    else if (!getStoredMapView()?.region) moveMap(WORLD_REGION);
  }, [cityService, device, moveMap]);

  const handleAccess = useCallback(
    async (access) => {
      if (access !== "granted") {
        useSessionStore.setState({ userPosition: null });
        setStatus(access);
        return;
      }
      const timer = setTimeout(() => setStatus(keepAvailableStatus), POSITION_TIMEOUT_MS);
      try {
        const userPosition = await location.getPosition();
        useSessionStore.setState({ userPosition });
        setStatus("available");
        if (shouldCenterRef.current) {
          moveMap(createRegion(userPosition, NEIGHBOURHOOD_SPAN), "Near you");
        }
        shouldCenterRef.current = false;
      } catch {
        setStatus(keepAvailableStatus);
      } finally {
        clearTimeout(timer);
      }
    },
    [location, moveMap],
  );

  useEffect(() => {
    location.requestAccess().then(handleAccess);
  }, [location, handleAccess]);

  const hasFailed = status !== "pending" && status !== "available";
  useEffect(() => {
    if (hasFailed) centerOnCity();
  }, [hasFailed, centerOnCity]);

  const isAccessDenied = status === "denied" || status === "disabled";
  useForegroundListener(async () => {
    if (status === "pending") return;
    const access = await location.getAccess();
    if (isAccessDenied && access === "granted") shouldCenterRef.current = true;
    handleAccess(access);
  });

  return {
    hasFailed,
    isAccessDenied,
    openSettings: () => location.openSettings(status),
    cancelCentering() {
      shouldCenterRef.current = false;
    },
    async centerOnPlayer() {
      const access = await location.requestAccess();
      shouldCenterRef.current = access === "granted";
      if (access !== "granted" && isAccessDenied) location.openSettings(access);
      await handleAccess(access);
    },
  };
}

/** A failed refresh leaves the last position in use. */
function keepAvailableStatus(status) {
  return status === "available" ? status : "unavailable";
}
