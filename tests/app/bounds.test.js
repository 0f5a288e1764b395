import fc from "fast-check";
import { containsPosition, getGridCells, getUncoveredBounds } from "../../utils/bounds.js";
import { getRegionBounds, isInRegion } from "../../utils/regions.js";

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2000 };
const positionArbitrary = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lng: fc.integer({ min: -180, max: 180 }),
});
const regionArbitrary = fc
  .tuple(positionArbitrary, fc.integer({ min: 1, max: 180 }), fc.integer({ min: 1, max: 720 }))
  .map(([center, latSpan, lngSpan]) => ({ ...center, latSpan, lngSpan }));

test("splits a region at the antimeridian", () => {
  expect(getRegionBounds({ lat: 0, lng: 179, latSpan: 2, lngSpan: 4 })).toEqual([
    { south: -1, north: 1, west: 177, east: 180 },
    { south: -1, north: 1, west: -180, east: -179 },
  ]);
});

test("leaves only the new strip uncovered after a pan", () => {
  const loadedBounds = [{ south: 0, north: 10, west: 0, east: 10 }];
  expect(getUncoveredBounds({ south: 0, north: 10, west: 3, east: 13 }, loadedBounds)).toEqual([
    { south: 0, north: 10, west: 10, east: 13 },
  ]);
});

test("leaves no position outside both the covering and the uncovered bounds", () => {
  const property = fc.property(
    regionArbitrary,
    fc.array(regionArbitrary),
    positionArbitrary,
    (region, loadedRegions, position) => {
      fc.pre(isInRegion(position, region));
      const loadedBounds = loadedRegions.flatMap(getRegionBounds);
      const uncoveredBounds = getRegionBounds(region).flatMap((bounds) =>
        getUncoveredBounds(bounds, loadedBounds),
      );
      expect(
        [...loadedBounds, ...uncoveredBounds].some((bounds) => containsPosition(bounds, position)),
      ).toBe(true);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("puts every position of a region in exactly one grid cell", () => {
  const property = fc.property(regionArbitrary, positionArbitrary, (region, position) => {
    fc.pre(isInRegion(position, region));
    const minCellSize = Math.max(region.latSpan, region.lngSpan) / 4;
    const cells = getRegionBounds(region).flatMap((bounds) => getGridCells(bounds, minCellSize));
    expect(cells.filter((cell) => containsPosition(cell, position))).toHaveLength(1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
