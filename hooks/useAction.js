import { useEffect, useRef, useState } from "react";
import { useSessionStore } from "../stores/sessionStore.js";
import { showError, showFlashMessage } from "../utils/flashMessages.js";

/**
 * Wraps a server call that a tap starts. `run` ignores a second tap, refuses while offline, and
 * shows a failure with Retry. It never rejects.
 *
 * @returns {{ run: (...parameters: any[]) => Promise<void>, isPending: boolean }}
 */
export function useAction(performAction) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  // Retry can be tapped several renders later, and must use the input as it is then.
  const performActionRef = useRef(performAction);
  useEffect(() => {
    performActionRef.current = performAction;
  });

  async function run(...parameters) {
    if (isPendingRef.current) return;
    if (!useSessionStore.getState().isOnline) {
      showFlashMessage({ type: "danger", message: "You're offline. Reconnect to do that." });
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await performActionRef.current(...parameters);
    } catch (error) {
      showError(error, () => run(...parameters));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
