import { disableNetwork, doc, enableNetwork, onSnapshot } from "firebase/firestore";

export function createConnectionService({ firestore }) {
  return {
    /** Enabling the network reconnects at once, where Firestore would back off for up to a minute. */
    setNetworkEnabled: (isEnabled) =>
      isEnabled ? enableNetwork(firestore) : disableNetwork(firestore),

    /** Reports whether Firestore reaches its server. It shares the profile's listener, so it costs no read. */
    subscribeToReachability: (userId, { onData, onError }) =>
      onSnapshot(
        doc(firestore, "users", userId),
        { includeMetadataChanges: true },
        (snapshot) => onData(!snapshot.metadata.fromCache),
        onError,
      ),
  };
}
