import { useEffect, useState } from "react";
import { SECOND_MS } from "../functions/domain/durations.js";
import { useIsOnline } from "../stores/sessionStore.js";

// A Firestore listener waits for a connection indefinitely and reports no error meanwhile.
const FIRST_DATA_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * @typedef {object} Resource
 * @property {any} data Undefined until loaded, and null when the server has no such document.
 * @property {Error | null} error
 * @property {() => void} retry
 */

/**
 * Keeps `subscribe(key, observer)` open while the component is mounted, and passes its data to
 * `onData`. `subscribe`, `key` and `onData` must keep their identity between renders.
 */
export function useSubscription({ subscribe, key, onData, isEnabled = true }) {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [loadedKey, setLoadedKey] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!key || !isEnabled || !isOnline) return undefined;
    const timer = setTimeout(
      () => setError(new Error(`no data arrived within ${FIRST_DATA_TIMEOUT_MS} ms`)),
      FIRST_DATA_TIMEOUT_MS,
    );
    const unsubscribe = subscribe(key, {
      onData(data) {
        clearTimeout(timer);
        onData(data, key);
        setLoadedKey(key);
        setError(null);
      },
      onError(subscriptionError) {
        clearTimeout(timer);
        setError(subscriptionError);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setError(null);
    };
  }, [subscribe, key, onData, isEnabled, isOnline, attemptCount]);

  return {
    hasLoaded: Boolean(key) && loadedKey === key,
    error,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
