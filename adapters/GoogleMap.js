import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { wrapLongitude } from "../functions/domain/geography.js";
import { googleMapStyle } from "../styles/mapStyle.js";

const MOVE_DURATION_MS = 350;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
// A marker is a bitmap of its view. Redrawing it for longer than its first layout costs frames.
const MARKER_TRACKING_MS = 500;

/** Fills its parent. `ref.current.showRegion(region)` moves it; a later `initialRegion` is ignored. */
export function GoogleMapView({
  ref,
  initialRegion,
  userPosition,
  isSatellite,
  onRegionChange,
  onPan,
  onPress,
  children,
}) {
  const mapRef = useRef(null);
  const [firstRegion] = useState(initialRegion);
  const [requestedRegion, setRequestedRegion] = useState(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({ showRegion: setRequestedRegion }), []);

  // The native map drops a command that arrives before it is ready.
  useEffect(() => {
    if (isReady && requestedRegion) {
      mapRef.current.animateToRegion(convertToNativeRegion(requestedRegion), MOVE_DURATION_MS);
    }
  }, [isReady, requestedRegion]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action !== "marker-press") onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function handleRegionChange(nativeRegion) {
    // A map that has no size yet reports an empty region.
    if (nativeRegion.latitudeDelta > 0) onRegionChange(convertFromNativeRegion(nativeRegion));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={convertToNativeRegion(firstRegion)}
      customMapStyle={googleMapStyle}
      mapType={isSatellite ? "hybrid" : "standard"}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPanDrag={onPan}
      onPress={handlePress}
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </MapView>
  );
}

/** `label` must change whenever `children` look different: it is the key that redraws the bitmap. */
export function GoogleMapMarker(props) {
  return <BitmapMarker key={props.label} {...props} />;
}

function BitmapMarker({ lat, lng, label, onPress, children }) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={MARKER_ANCHOR}
      tracksViewChanges={isTracking}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

function convertToNativeRegion({ lat, lng, latSpan, lngSpan }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/** Across the antimeridian, Android reports a negative span and iOS a longitude above 180. */
function convertFromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    lat: latitude,
    lng: wrapLongitude(longitude),
    latSpan: latitudeDelta,
    lngSpan: longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360,
  };
}
