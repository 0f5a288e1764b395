import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "../components/common/Banner.js";
import Screen from "../components/common/Screen.js";
import { TabHeader } from "../components/common/ScreenHeader.js";
import CourtCarousel from "../components/map/CourtCarousel.js";
import CourtMap from "../components/map/CourtMap.js";
import NearbyGameList from "../components/map/NearbyGameList.js";
import ViewToggle from "../components/map/ViewToggle.js";
import { useClock } from "../contexts/ClockContext.js";
import { getSum } from "../functions/domain/lists.js";
import { formatCount } from "../functions/domain/textFormat.js";
import { useFullScreen } from "../hooks/useFullScreen.js";
import { usePendingGameLink } from "../hooks/useGameLinks.js";
import { useKeyboardVisibility } from "../hooks/useKeyboardVisibility.js";
import { useMapContent } from "../hooks/useMapContent.js";
import { useMapView } from "../hooks/useMapView.js";
import { useUserLocation } from "../hooks/useUserLocation.js";
import { layout } from "../styles/layout.js";
import { getGameBadge } from "../utils/mapMarkers.js";

export default function MapScreen() {
  const { currentTimeMs } = useClock();
  const mapView = useMapView();
  const location = useUserLocation(mapView.moveMap);
  const mapContent = useMapContent(mapView.region);
  const [isList, setIsList] = useState(false);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const isKeyboardVisible = useKeyboardVisibility();
  usePendingGameLink();
  const bannerProps = getBannerProps({ mapContent, location, isList });

  return (
    <Screen isFullBleed={isFullScreen}>
      {!isFullScreen && (
        <TabHeader overline={mapView.areaLabel} title={formatTitle(mapContent, currentTimeMs)}>
          <ViewToggle isList={isList} onChange={setIsList} />
        </TabHeader>
      )}
      {bannerProps && !isFullScreen && (
        <View style={layout.listSection}>
          <Banner {...bannerProps} />
        </View>
      )}
      <View style={layout.fill}>
        {/* The map stays mounted under the list, which shows the games in its region. */}
        <View aria-hidden={isList} style={[StyleSheet.absoluteFill, isList && styles.hidden]}>
          <CourtMap
            mapView={mapView}
            mapContent={mapContent}
            location={location}
            isFullScreen={isFullScreen}
            onFullScreenChange={setIsFullScreen}
          />
          {!isFullScreen && !isKeyboardVisible && <CourtCarousel mapContent={mapContent} />}
        </View>
        {isList && <NearbyGameList mapContent={mapContent} onShowMap={() => setIsList(false)} />}
      </View>
    </Screen>
  );
}

function formatTitle({ summaries, games, hasLoaded }, currentTimeMs) {
  if (summaries) {
    return formatCount(getSum(summaries.map((summary) => summary.courtCount)), "court");
  }
  const { isToday, gameCount } = getGameBadge(games, currentTimeMs);
  if (gameCount > 0) return `${formatCount(gameCount, "game")} ${isToday ? "today" : "ahead"}`;
  return hasLoaded ? "No games yet" : "Find a game";
}

function getBannerProps({ mapContent, location, isList }) {
  const listShowsError = isList && mapContent.games.length === 0;
  if (mapContent.error && !listShowsError) {
    return {
      isWarning: true,
      icon: "alert-circle",
      message: "This area didn't load",
      actionLabel: "Retry",
      onAction: mapContent.retry,
    };
  }
  if (location.isAccessDenied) {
    return {
      icon: "location-outline",
      message: "Location is off",
      actionLabel: "Open settings",
      onAction: location.openSettings,
    };
  }
  if (location.hasFailed) {
    return {
      icon: "location-outline",
      message: "Can't find your position",
      actionLabel: "Retry",
      onAction: location.centerOnPlayer,
    };
  }
  return null;
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
});
