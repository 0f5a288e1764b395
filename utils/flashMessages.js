import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";
import { SECOND_MS } from "../functions/domain/durations.js";
import { getErrorMessage, isRetryableError } from "./errorMessages.js";

const DEFAULT_DURATION_MS = 4 * SECOND_MS;
const RETRY_DURATION_MS = 12 * SECOND_MS;

/** @param {{ type: "success" | "danger" | "info", message: string, description?: string, actionLabel?: string, onPress?: Function }} options */
export function showFlashMessage(options) {
  showMessage({ duration: DEFAULT_DURATION_MS, ...options });
  AccessibilityInfo.announceForAccessibility([options.message, options.description].join(" "));
}

export function showSuccess(message, description) {
  showFlashMessage({ type: "success", message, description });
}

/** Shows an error, with a Retry action when `retry` is given and trying again could help. */
export function showError(error, retry) {
  const retryOptions = { actionLabel: "Retry", onPress: retry, duration: RETRY_DURATION_MS };
  showFlashMessage({
    type: "danger",
    message: getErrorMessage(error),
    ...(retry && isRetryableError(error) && retryOptions),
  });
}
