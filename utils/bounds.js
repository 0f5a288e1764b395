/**
 * @typedef {{ south: number, north: number, west: number, east: number }} Bounds
 * A rectangle that does not cross the antimeridian. It excludes its north and east edges, except
 * at the edge of the world, so that adjacent bounds share no position.
 */

const MAX_UNCOVERED_PART_COUNT = 4;

export function containsPosition({ south, north, west, east }, { lat, lng }) {
  return (
    lat >= south && (lat < north || north === 90) && lng >= west && (lng < east || east === 180)
  );
}

export function containsBounds(outer, inner) {
  return (
    outer.south <= inner.south &&
    outer.north >= inner.north &&
    outer.west <= inner.west &&
    outer.east >= inner.east
  );
}

/** Returns a few rectangles that contain every part of `bounds` outside `coveringBounds`. */
export function getUncoveredBounds(bounds, coveringBounds) {
  let parts = [bounds];
  for (const covering of coveringBounds) {
    parts = parts.flatMap((part) => subtractBounds(part, covering));
  }
  return parts.length > MAX_UNCOVERED_PART_COUNT ? [getEnclosingBounds(parts)] : parts;
}

/** Returns the cells that `bounds` touches, on a grid that is the same wherever the map is. */
export function getGridCells({ south, north, west, east }, minCellSize) {
  const size = 90 / 2 ** Math.floor(Math.log2(90 / minCellSize));
  const cells = [];
  for (let row = Math.floor(south / size); row * size < north; row += 1) {
    for (let column = Math.floor(west / size); column * size < east; column += 1) {
      cells.push({
        south: row * size,
        north: (row + 1) * size,
        west: column * size,
        east: (column + 1) * size,
      });
    }
  }
  return cells;
}

function subtractBounds(bounds, covering) {
  const overlap = {
    south: Math.max(bounds.south, covering.south),
    north: Math.min(bounds.north, covering.north),
    west: Math.max(bounds.west, covering.west),
    east: Math.min(bounds.east, covering.east),
  };
  if (!hasArea(overlap)) return [bounds];
  return [
    { ...bounds, north: overlap.south },
    { ...bounds, south: overlap.north },
    { ...overlap, west: bounds.west, east: overlap.west },
    { ...overlap, west: overlap.east, east: bounds.east },
  ].filter(hasArea);
}

function hasArea({ south, north, west, east }) {
  return south < north && west < east;
}

function getEnclosingBounds(boundsList) {
  return {
    south: Math.min(...boundsList.map((bounds) => bounds.south)),
    north: Math.max(...boundsList.map((bounds) => bounds.north)),
    west: Math.min(...boundsList.map((bounds) => bounds.west)),
    east: Math.max(...boundsList.map((bounds) => bounds.east)),
  };
}
