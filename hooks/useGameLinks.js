import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAdapters } from "../contexts/DependenciesContext.js";
import { getLinkCode } from "../functions/domain/shareCode.js";
import { useSessionStore } from "../stores/sessionStore.js";

/** Holds the code of each incoming game link in the session, where it persists through sign-in. */
export function useIncomingLinks() {
  const { links } = useAdapters();
  useEffect(
    () =>
      links.subscribeToUrls((url) => {
        const pendingShareCode = getLinkCode(url);
        if (pendingShareCode) useSessionStore.setState({ pendingShareCode });
      }),
    [links],
  );
}

/** For the Map: returns to it and then opens the pending game, so that Back leads to the Map. */
export function usePendingGameLink() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const shareCode = useSessionStore((state) => state.pendingShareCode);

  useEffect(() => {
    if (!shareCode) return;
    if (isFocused) {
      useSessionStore.setState({ pendingShareCode: null });
      navigation.navigate("GameLink", { shareCode });
    } else {
      navigation.popTo("Home", { screen: "Map" });
    }
  }, [navigation, isFocused, shareCode]);
}
