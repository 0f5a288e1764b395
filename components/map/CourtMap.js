import { useCallback, useState } from "react";
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAdapters } from "../../contexts/DependenciesContext.js";
import { getStoredMapView } from "../../hooks/useMapView.js";
import { useUserPosition } from "../../stores/sessionStore.js";
import { layout } from "../../styles/layout.js";
import { mapColors } from "../../styles/mapStyle.js";
import { colors, radii, spacing } from "../../styles/theme.js";
import { CITY_SPAN, createRegion, scaleRegion } from "../../utils/regions.js";
import AppText from "../common/AppText.js";
import IconButton from "../common/IconButton.js";
import SearchField from "../common/SearchField.js";
import TopInset from "../common/TopInset.js";
import NewGameButton from "../games/NewGameButton.js";
import CourtMarkers from "./CourtMarkers.js";
import MapSearchResults from "./MapSearchResults.js";
import SatelliteButton from "./SatelliteButton.js";

const CLUSTER_ZOOM_SCALE = 1 / 3;

/** The map card with its search box and controls. */
export default function CourtMap({
  mapView,
  mapContent,
  location,
  isFullScreen,
  onFullScreenChange,
}) {
  const { MapView } = useAdapters();
  const { mapRef, region, moveMap, handleRegionChange } = mapView;
  const userPosition = useUserPosition();
  const insets = useSafeAreaInsets();
  const [isSatellite, setIsSatellite] = useState(false);
  const [searchText, setSearchText] = useState("");

  const handleClusterPress = useCallback(
    (position, expandedLngSpan = Infinity) => {
      const centeredRegion = { ...getStoredMapView().region, ...position };
      const scale = Math.min(CLUSTER_ZOOM_SCALE, expandedLngSpan / centeredRegion.lngSpan);
      moveMap(scaleRegion(centeredRegion, scale));
    },
    [moveMap],
  );

  function closeSearch() {
    setSearchText("");
    Keyboard.dismiss();
  }

  function handleCitySelect(city) {
    location.cancelCentering();
    moveMap(createRegion(city, CITY_SPAN), city.name);
  }

  return (
    <View style={[styles.map, !isFullScreen && styles.card]}>
      {region ? (
        <MapView
          ref={mapRef}
          initialRegion={region}
          userPosition={userPosition}
          isSatellite={isSatellite}
          onRegionChange={handleRegionChange}
          onPan={location.cancelCentering}
          onPress={Keyboard.dismiss}
        >
          <CourtMarkers
            mapContent={mapContent}
            lngSpan={region.lngSpan}
            onClusterPress={handleClusterPress}
          />
        </MapView>
      ) : (
        <View style={[StyleSheet.absoluteFill, layout.center, layout.tightColumn]}>
          <ActivityIndicator color={colors.accent} />
          <AppText variant="caption">Finding your area…</AppText>
        </View>
      )}

      {isFullScreen && <TopInset />}
      <View style={[styles.controls, isFullScreen && { marginBottom: insets.bottom }]}>
        <View style={layout.tightRow}>
          <SearchField
            label="City, court or game code"
            value={searchText}
            onChangeText={setSearchText}
            style={layout.fill}
          />
          <IconButton
            isSquare
            icon={isFullScreen ? "contract" : "expand"}
            label={isFullScreen ? "Exit full screen" : "Full screen"}
            onPress={() => onFullScreenChange(!isFullScreen)}
          />
        </View>
        {searchText.trim() ? (
          <MapSearchResults
            text={searchText}
            onCitySelect={handleCitySelect}
            onClose={closeSearch}
          />
        ) : (
          <View style={[layout.tightRow, styles.bottomControls]}>
            {isFullScreen && (
              <SatelliteButton isSatellite={isSatellite} onChange={setIsSatellite} />
            )}
            <IconButton
              isSquare
              icon="locate"
              label="My location"
              onPress={location.centerOnPlayer}
            />
            <NewGameButton />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: mapColors.land },
  card: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gap,
    borderRadius: radii.map,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  controls: { flex: 1, gap: spacing.small, padding: spacing.gap, pointerEvents: "box-none" },
  // The bottom left corner stays free for the Google logo, which the Maps terms require.
  bottomControls: { alignSelf: "flex-end", marginTop: "auto" },
});
