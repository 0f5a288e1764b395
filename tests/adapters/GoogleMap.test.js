import { act, render, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import MapView, { Marker } from "react-native-maps";
import { GoogleMapMarker, GoogleMapView } from "../../adapters/GoogleMap.js";

const REGION = { lat: 40, lng: -3, latSpan: 0.1, lngSpan: 0.2 };

function renderMap(props) {
  render(<GoogleMapView initialRegion={REGION} {...props} />);
  return screen.UNSAFE_getByType(MapView);
}

test("uses the Google provider", () => {
  expect(renderMap().props.provider).toBe("google");
});

test.each([
  ["Android", { longitude: -179, longitudeDelta: -356 }],
  ["iOS", { longitude: 181, longitudeDelta: 4 }],
])("normalizes the region that %s reports across the antimeridian", (_, nativeFields) => {
  const onRegionChange = jest.fn();

  renderMap({ onRegionChange }).props.onRegionChangeComplete({
    latitude: 1,
    latitudeDelta: 2,
    ...nativeFields,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 1, lng: -179, latSpan: 2, lngSpan: 4 });
});

test("defers showRegion until the native map is ready", () => {
  const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion").mockReturnValue();
  const ref = createRef();
  const map = renderMap({ ref });
  act(() => ref.current.showRegion(REGION));
  expect(animateToRegion).not.toHaveBeenCalled();

  act(() => map.props.onMapReady());

  expect(animateToRegion).toHaveBeenCalledWith(
    { latitude: 40, longitude: -3, latitudeDelta: 0.1, longitudeDelta: 0.2 },
    350,
  );
});

test("reports the position of a tap", () => {
  const onPress = jest.fn();

  renderMap({ onPress }).props.onPress({
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test("redraws a marker when its label changes", async () => {
  const isTracking = () => screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
  render(<GoogleMapMarker lat={1} lng={2} label="1 game" />);
  await waitFor(() => expect(isTracking()).toBe(false));

  screen.rerender(<GoogleMapMarker lat={1} lng={2} label="2 games" />);

  expect(isTracking()).toBe(true);
});
