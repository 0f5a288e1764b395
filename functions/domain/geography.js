import { sortByNumber } from "./lists.js";

const EARTH_RADIUS_METERS = 6_371_000;

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent longitude from -180 (inclusive) to 180 (exclusive). */
export function wrapLongitude(lng) {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Returns the haversine distance between two `{ lat, lng }` positions. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns a copy of `positions` with the nearest to `origin` first. */
export function sortByDistance(positions, origin) {
  return sortByNumber(positions, (position) => getDistanceMeters(origin, position));
}
