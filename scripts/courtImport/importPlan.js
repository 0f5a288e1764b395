import { deriveDocumentId } from "../../functions/common/hashes.js";
import { createSpatialIndex } from "./spatialIndex.js";

const MERGE_DISTANCE_METERS = 40;

/** Returns the same id for a record in every import, which makes an import repeatable. */
export function getCourtId({ sourceId, lat, lng }) {
  return deriveDocumentId("openstreetmap", sourceId ?? [lat, lng]);
}

/** Returns the groups of records that each become a new court, and the records that have one. */
export function planImport(records, knownCourts) {
  const knownIds = new Set(knownCourts.map((court) => court.id));
  const findNearbyCourts = createSpatialIndex(knownCourts.filter((court) => !court.removedAtMs));
  const isKnown = (record) =>
    knownIds.has(getCourtId(record)) ||
    findNearbyCourts(record, MERGE_DISTANCE_METERS, 1).length > 0;

  const plan = { newGroups: [], knownRecords: [] };
  for (const group of groupNearbyRecords(records)) {
    if (group.some(isKnown)) plan.knownRecords.push(...group);
    else plan.newGroups.push(group);
  }
  return plan;
}

/** Groups records that a chain of steps within the merge distance connects, whatever their order. */
function groupNearbyRecords(records) {
  const findNearbyRecords = createSpatialIndex(records);
  const ungroupedRecords = new Set(
    records.toSorted((first, second) => (first.label < second.label ? -1 : 1)),
  );
  const groups = [];
  for (const firstRecord of ungroupedRecords) {
    // A Set's iterator also visits the members that are added during the loop.
    const group = new Set([firstRecord]);
    for (const record of group) {
      ungroupedRecords.delete(record);
      findNearbyRecords(record, MERGE_DISTANCE_METERS).forEach((neighbour) => group.add(neighbour));
    }
    groups.push([...group]);
  }
  return groups;
}
