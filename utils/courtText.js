import { formatCount } from "../functions/domain/textFormat.js";

const METERS_PER_MILE = 1609.344;

export const SURFACE_LABELS = {
  asphalt: "Asphalt",
  concrete: "Concrete",
  synthetic: "Synthetic",
  wood: "Wood",
};

/** Returns the court's known facts, such as ["4 hoops", "Synthetic", "Lights"]. */
export function listCourtFacts({ hoops, surface, hasLights }) {
  return [
    hoops && formatCount(hoops, "hoop"),
    SURFACE_LABELS[surface],
    hasLights && "Lights",
  ].filter(Boolean);
}

export function formatDistance(meters, usesMiles) {
  if (!usesMiles && meters < 995) return `${Math.round(meters / 10) * 10}\u00A0m`;
  const distance = meters / (usesMiles ? METERS_PER_MILE : 1000);
  return `${distance.toFixed(distance < 10 ? 1 : 0)}\u00A0${usesMiles ? "mi" : "km"}`;
}
