import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** True when the system asks for less motion, and until that setting is known. */
export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
