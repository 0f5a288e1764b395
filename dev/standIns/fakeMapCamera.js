import { convertToRadians, wrapLongitude } from "../../functions/domain/geography.js";

/** @typedef {{ lat: number, lng: number, scale: number, width: number, height: number }} Camera `scale` is in points per degree of latitude. */

const MIN_SCALE = 2;
const MAX_SCALE = 1e6;
const MAX_LATITUDE = 80;

function getLongitudeScale({ lat, scale }) {
  return scale * Math.cos(convertToRadians(lat));
}

export function fitCamera(camera, { lat, lng, latSpan, lngSpan }) {
  const scale = Math.min(
    camera.height / latSpan,
    camera.width / getLongitudeScale({ lat, scale: lngSpan }),
  );
  return { ...camera, lat, lng, scale };
}

export function zoomCamera(camera, factor) {
  return { ...camera, scale: Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor)) };
}

export function getCameraRegion(camera) {
  const { lat, lng, scale, width, height } = camera;
  return { lat, lng, latSpan: height / scale, lngSpan: width / getLongitudeScale(camera) };
}

/** Returns a position's offset in points from the centre of the map. */
export function getOffset(camera, { lat, lng }) {
  return {
    x: wrapLongitude(lng - camera.lng) * getLongitudeScale(camera),
    y: (camera.lat - lat) * camera.scale,
  };
}

export function getPositionAtOffset(camera, { x, y }) {
  return {
    lat: Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, camera.lat - y / camera.scale)),
    lng: wrapLongitude(camera.lng + x / getLongitudeScale(camera)),
  };
}
