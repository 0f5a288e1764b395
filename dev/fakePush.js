/**
 * Returns a PushService that records registrations and emits test messages.
 * Given `realPushService`, it also forwards to that, so real notifications still arrive.
 */
export function createFakePush(realPushService) {
  const handlers = new Set();
  const registrationEvents = [];

  return {
    registrationEvents,

    async register() {
      registrationEvents.push("register");
      await realPushService?.register();
    },

    async unregister() {
      registrationEvents.push("unregister");
      await realPushService?.unregister();
    },

    onMessage(handleMessage) {
      handlers.add(handleMessage);
      const unsubscribe = realPushService?.onMessage(handleMessage);
      return () => {
        handlers.delete(handleMessage);
        unsubscribe?.();
      };
    },

    emitMessage(notification) {
      handlers.forEach((handleMessage) => handleMessage(notification));
    },
  };
}
