import { MINUTE_MS } from "../functions/domain/durations.js";
import { getSum } from "../functions/domain/lists.js";
import { getGridCells, getUncoveredBounds } from "../utils/bounds.js";
import { getRegionBounds, scaleRegion } from "../utils/regions.js";

const MAX_COURTS_PER_LOAD = 300;
const MAX_AGE_MS = 10 * MINUTE_MS;
// Loads pins that straddle the edge of the view, for 21% more area.
const PREFETCH_SCALE = 1.1;
const MAX_CELLS_ACROSS = 4;

/**
 * Returns a function that loads the courts of a map region. It remembers what it has loaded, so
 * a pan reads only the strip that it uncovers.
 *
 * The function resolves to null after passing the courts to `onCourts(bounds, courts)`, or to
 * `{ lat, lng, courtCount }` summaries when the region has too many courts to load.
 */
export function createCourtLoader(courtService, onCourts) {
  let loadedBounds = [];
  let summaryByCellKey = new Map();
  let expiresAtMs = 0;

  function findUnloadedBounds(region) {
    return getRegionBounds(region).flatMap((bounds) => getUncoveredBounds(bounds, loadedBounds));
  }

  async function loadCourts(bounds, courtCount) {
    onCourts(bounds, courtCount > 0 ? await courtService.fetchCourtsInBounds(bounds) : []);
    loadedBounds.push(bounds);
  }

  async function loadSummary(cell) {
    const cellKey = JSON.stringify(cell);
    const summary =
      summaryByCellKey.get(cellKey) ?? (await courtService.summarizeCourtsInBounds(cell));
    summaryByCellKey.set(cellKey, summary);
    return summary;
  }

  async function loadSummaries(region) {
    const minCellSize = Math.max(region.latSpan, region.lngSpan) / MAX_CELLS_ACROSS;
    const cells = getRegionBounds(region).flatMap((bounds) => getGridCells(bounds, minCellSize));
    const summaries = await Promise.all(cells.map(loadSummary));
    return summaries.filter((summary) => summary.courtCount > 0);
  }

  return async function loadRegion(region) {
    if (Date.now() >= expiresAtMs) {
      loadedBounds = [];
      summaryByCellKey = new Map();
      expiresAtMs = Date.now() + MAX_AGE_MS;
    }
    if (findUnloadedBounds(region).length === 0) return null;

    const unloadedBounds = findUnloadedBounds(scaleRegion(region, PREFETCH_SCALE));
    const courtCounts = await Promise.all(
      unloadedBounds.map((bounds) =>
        courtService.countCourtsInBounds(bounds, MAX_COURTS_PER_LOAD + 1),
      ),
    );
    if (getSum(courtCounts) > MAX_COURTS_PER_LOAD) return loadSummaries(region);

    await Promise.all(
      unloadedBounds.map((bounds, index) => loadCourts(bounds, courtCounts[index])),
    );
    return null;
  };
}
