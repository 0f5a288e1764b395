import { useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";
import { useAdapters } from "../contexts/DependenciesContext.js";

/** Full-screen state as a route parameter, which hides the tab bar. Android's back button ends it. */
export function useFullScreen() {
  const navigation = useNavigation();
  const { device } = useAdapters();
  const isFullScreen = Boolean(useRoute().params?.isFullScreen);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return undefined;
      return device.interceptBackButton(() => navigation.setParams({ isFullScreen: false }));
    }, [device, navigation, isFullScreen]),
  );

  return [isFullScreen, (value) => navigation.setParams({ isFullScreen: value })];
}
