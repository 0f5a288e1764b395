import { useEffect } from "react";
import { useAdapters, useServices } from "../contexts/DependenciesContext.js";
import { setServerReachable, useSessionStore } from "../stores/sessionStore.js";

/** Keeps the session store and Firestore in step with the device's network. */
export function useConnection() {
  const { network } = useAdapters();
  const { connectionService } = useServices();

  useEffect(
    () =>
      network.subscribeToConnection((isOnline) => {
        if (isOnline === useSessionStore.getState().isOnline) return;
        connectionService.setNetworkEnabled(isOnline);
        setServerReachable(false);
        useSessionStore.setState({ isOnline });
      }),
    [network, connectionService],
  );
}
