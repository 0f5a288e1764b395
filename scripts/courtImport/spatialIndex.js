import { around } from "geokdbush";
import KDBush from "kdbush";

/** Returns a function that lists the `items` near a position, nearest first. */
export function createSpatialIndex(items) {
  const index = new KDBush(items.length);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();

  return function findNearbyItems({ lat, lng }, maxDistanceMeters, maxCount = Infinity) {
    return around(index, lng, lat, maxCount, maxDistanceMeters / 1000).map(
      (itemIndex) => items[itemIndex],
    );
  };
}
