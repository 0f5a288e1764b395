import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { describeNotification } from "../functions/domain/notificationText.js";
import { openNotification } from "../navigation/openNotification.js";
import { getCachedDocument } from "../stores/cacheStore.js";
import { useSessionStore } from "../stores/sessionStore.js";
import { showFlashMessage } from "../utils/flashMessages.js";
import { ignoreError } from "../utils/promises.js";

/** Registers the device and shows each new notification as a flash message. */
export function usePushMessages() {
  const navigation = useNavigation();
  const { device } = useAdapters();
  const { courtService, playerService, pushService } = useServices();
  const isConfirmed = useSessionStore((state) => state.isConfirmed);

  useEffect(() => {
    if (!isConfirmed) return undefined;

    async function showNotification(notification) {
      const { actorId, courtId } = notification;
      const [actor, court] = await Promise.all([
        actorId && (getCachedDocument("users", actorId) ?? playerService.fetchPlayer(actorId)),
        courtId && (getCachedDocument("courts", courtId) ?? courtService.fetchCourt(courtId)),
      ]);
      const { title, body } = describeNotification(notification, {
        actorName: actor?.displayName,
        courtName: court?.name,
        clock: device.getLocale(),
      });
      showFlashMessage({
        type: "info",
        message: title,
        description: body,
        onPress: () => openNotification(navigation, notification),
      });
    }

    pushService.register().catch(ignoreError);
    // If the names cannot be read, the notification still appears in the Alerts tab.
    return pushService.onMessage((notification) =>
      showNotification(notification).catch(ignoreError),
    );
  }, [isConfirmed, navigation, device, courtService, playerService, pushService]);
}
