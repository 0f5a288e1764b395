import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { ignoreError } from "../utils/promises.js";

export const haptics = {
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  playSelection: () => selectionAsync().catch(ignoreError),
};
