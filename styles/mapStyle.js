import { colors } from "./theme.js";

export const mapColors = {
  land: "#111c33",
  road: "#1e2b47",
  highway: "#2c3e66",
  park: "#14392f",
  water: "#0c2f4d",
};

/** The dark style in Google Maps' JSON format. */
export const googleMapStyle = [
  { elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.muted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.background }] },
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: mapColors.park }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.road }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: mapColors.highway }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.water }] },
];
