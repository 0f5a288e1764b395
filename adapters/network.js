import NetInfo from "@react-native-community/netinfo";

// NetInfo would poll a Google URL. Firestore already reports whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `onChange(isOnline)` now and on each change. An unknown state counts as online. */
  subscribeToConnection: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
