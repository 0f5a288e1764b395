import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `onForeground` each time the app returns from the background. */
export function useForegroundListener(onForeground) {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") onForeground();
    });
    return () => subscription.remove();
  }, [onForeground]);
}
