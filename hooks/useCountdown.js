import { useEffect, useState } from "react";
import { SECOND_MS } from "../functions/domain/durations.js";

/** Counts down from mount by the wall clock, because timers pause while the app is in the background. */
export function useCountdown(durationMs) {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [currentTimeMs, setCurrentTimeMs] = useState(startTimeMs);
  const remainingMs = Math.max(0, durationMs - Math.max(0, currentTimeMs - startTimeMs));
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds: Math.ceil(remainingMs / SECOND_MS),
    restartCountdown: () => setStartTimeMs(Date.now()),
  };
}
