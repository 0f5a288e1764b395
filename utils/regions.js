import { wrapLongitude } from "../functions/domain/geography.js";
import { containsBounds, containsPosition } from "./bounds.js";

/** @typedef {{ lat: number, lng: number, latSpan: number, lngSpan: number }} Region In degrees. */

export const BLOCK_SPAN = 0.004;
export const NEIGHBOURHOOD_SPAN = 0.04;
export const CITY_SPAN = 0.1;
export const WORLD_REGION = { lat: 25, lng: 0, latSpan: 100, lngSpan: 140 };

export function createRegion({ lat, lng }, span) {
  return { lat, lng, latSpan: span, lngSpan: span };
}

export function scaleRegion(region, factor) {
  return { ...region, latSpan: region.latSpan * factor, lngSpan: region.lngSpan * factor };
}

/** Returns the region's bounds: two rectangles when it crosses the antimeridian, otherwise one. */
export function getRegionBounds({ lat, lng, latSpan, lngSpan }) {
  const south = Math.max(-90, lat - latSpan / 2);
  const north = Math.min(90, lat + latSpan / 2);
  // Past this span, both ends of the region could fall in one 90° grid cell and count it twice.
  if (lngSpan > 270) return [{ south, north, west: -180, east: 180 }];

  const west = wrapLongitude(lng - lngSpan / 2);
  const east = west + lngSpan;
  if (east <= 180) return [{ south, north, west, east }];
  return [
    { south, north, west, east: 180 },
    { south, north, west: -180, east: east - 360 },
  ];
}

export function isInRegion(position, region) {
  return getRegionBounds(region).some((bounds) => containsPosition(bounds, position));
}

export function containsRegion(outerRegion, innerRegion) {
  return getRegionBounds(innerRegion).every((inner) =>
    getRegionBounds(outerRegion).some((outer) => containsBounds(outer, inner)),
  );
}
