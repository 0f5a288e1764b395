import { createContext, useContext, useEffect, useImperativeHandle, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { applyOpacity, colors } from "../../styles/theme.js";
import {
  fitCamera,
  getCameraRegion,
  getOffset,
  getPositionAtOffset,
  zoomCamera,
} from "./fakeMapCamera.js";
import FakeMapStreets from "./FakeMapStreets.js";

// In effect until the first layout, which never comes in Jest.
const DEFAULT_SIZE = { width: 358, height: 400 };
const IDLE_DELAY_MS = 80;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const CameraContext = createContext(null);

/** A map with no tile service. Drag to pan; scroll or pinch to zoom. */
export function FakeMapView({
  ref,
  initialRegion,
  userPosition,
  isSatellite,
  onRegionChange,
  onPan,
  onPress,
  children,
}) {
  const [camera, setCamera] = useState(() => fitCamera(DEFAULT_SIZE, initialRegion));
  const zoomBy = (factor) => setCamera((current) => zoomCamera(current, factor));

  useImperativeHandle(
    ref,
    () => ({ showRegion: (region) => setCamera((current) => fitCamera(current, region)) }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => onRegionChange(getCameraRegion(camera)), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, onRegionChange]);

  function handleLayout({ nativeEvent }) {
    // The browser gives a screen that is under another one no size.
    const { width, height } = nativeEvent.layout;
    if (width > 0) setCamera((current) => ({ ...current, width, height }));
  }

  function handlePan({ changeX, changeY }) {
    onPan?.();
    setCamera((current) => ({
      ...current,
      ...getPositionAtOffset(current, { x: -changeX, y: -changeY }),
    }));
  }

  function handleTap({ x, y }) {
    onPress(getPositionAtOffset(camera, { x: x - camera.width / 2, y: y - camera.height / 2 }));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).maxPointers(1).onChange(handlePan).withTestId("map-pan"),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomBy(scaleChange))
      .withTestId("map-pinch"),
    Gesture.Tap().runOnJS(true).onStart(handleTap).withTestId("map-tap"),
  );

  return (
    <View
      onLayout={handleLayout}
      onWheel={({ deltaY }) => zoomBy(2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL))}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={gesture}>
        <View testID="map" collapsable={false} style={StyleSheet.absoluteFill}>
          <FakeMapStreets camera={camera} isSatellite={isSatellite} />
        </View>
      </GestureDetector>
      {userPosition && <View style={[getMarkerStyle(camera, userPosition), styles.userDot]} />}
      <CameraContext value={camera}>{children}</CameraContext>
    </View>
  );
}

export function FakeMapMarker({ lat, lng, label, onPress, children }) {
  const style = getMarkerStyle(useContext(CameraContext), { lat, lng });
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={style}>
      {children}
    </Pressable>
  );
}

function getMarkerStyle(camera, position) {
  const { x, y } = getOffset(camera, position);
  return [styles.marker, { left: camera.width / 2 + x, top: camera.height / 2 + y }];
}

const styles = StyleSheet.create({
  marker: { position: "absolute", transform: [{ translateX: "-50%" }, { translateY: "-50%" }] },
  userDot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 12px ${applyOpacity(colors.accent, 0.2)}`,
    pointerEvents: "none",
  },
});
