import { deleteDoc, doc, setDoc } from "firebase/firestore";

/**
 * @typedef {object} PushService Its methods need a signed-in user.
 * @property {() => Promise<void>} register
 * @property {(handler: (notification: object) => void) => () => void} onMessage
 * @property {() => Promise<void>} unregister
 */

/** @returns {PushService} One that delivers `notifications` documents while the app is open. */
export function createPushService({ auth, firestore }, { device, notificationService }) {
  async function getDeviceToken() {
    const userId = auth.currentUser.uid;
    const pushSubscriptionId = await device.getInstallationId();
    return {
      ref: doc(firestore, "deviceTokens", `${userId}_${pushSubscriptionId}`),
      fields: { userId, pushSubscriptionId, platform: device.platform },
    };
  }

  return {
    async register() {
      const { ref, fields } = await getDeviceToken();
      await setDoc(ref, fields);
    },

    onMessage(handleMessage) {
      // Taken from the first snapshot, because the device's clock can differ from the server's.
      let newestTimeMs = null;
      return notificationService.subscribeToUnread(auth.currentUser.uid, {
        onData(notifications) {
          const cutoffMs = newestTimeMs ?? Infinity;
          newestTimeMs = Math.max(newestTimeMs ?? 0, notifications[0]?.createdAtMs ?? 0);
          const newNotifications = notifications.filter(
            ({ createdAtMs }) => createdAtMs > cutoffMs,
          );
          newNotifications.reverse().forEach((notification) => handleMessage(notification));
        },
        // The listener fails when the account loses access, which the session reports.
        onError() {},
      });
    },

    async unregister() {
      const { ref } = await getDeviceToken();
      await deleteDoc(ref);
    },
  };
}
