/** A location at a fixed `position`. Opening its settings grants access, as a player would there. */
export function createFakeLocation({ access, position }) {
  let currentAccess = access;
  return {
    requestAccess: async () => currentAccess,
    getAccess: async () => currentAccess,
    getPosition: async () => position,
    openSettings() {
      currentAccess = "granted";
    },
  };
}
