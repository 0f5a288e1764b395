import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { SECOND_MS } from "../functions/domain/durations.js";
import { useForegroundListener } from "../hooks/useForegroundListener.js";
import { useAdapters } from "./DependenciesContext.js";

const TICK_INTERVAL_MS = 20 * SECOND_MS;
const ClockContext = createContext(null);

function readClock(device) {
  const { timeZone, uses24HourClock } = device.getLocale();
  return { currentTimeMs: Date.now(), timeZone, uses24HourClock };
}

export function ClockProvider({ children }) {
  const { device } = useAdapters();
  const [clock, setClock] = useState(() => readClock(device));
  const updateClock = useCallback(() => setClock(readClock(device)), [device]);

  useForegroundListener(updateClock);
  useEffect(() => {
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [updateClock]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}

/** Returns the device's `{ currentTimeMs, timeZone, uses24HourClock }`, which advances by itself. */
export function useClock() {
  return useContext(ClockContext);
}
