import { collections, fetchDocuments, firestore } from "../../functions/common/database.js";
import { splitIntoChunks } from "../../functions/domain/lists.js";

const BATCH_SIZE = 500;
// More than the merge distance at every inhabited latitude.
const MARGIN_DEGREES = 0.01;

/** Returns the stored courts around `records`, and the removed ones, which have no position. */
export async function fetchKnownCourts(records) {
  if (records.length === 0) return [];
  let areaQuery = collections.courts;
  for (const fieldName of ["lat", "lng"]) {
    const values = records
      .map((record) => record[fieldName])
      .sort((first, second) => first - second);
    areaQuery = areaQuery
      .where(fieldName, ">=", values[0] - MARGIN_DEGREES)
      .where(fieldName, "<=", values.at(-1) + MARGIN_DEGREES);
  }
  const removedQuery = collections.courts.where("removedAt", "!=", null);
  return (await Promise.all([areaQuery, removedQuery].map(fetchDocuments))).flat();
}

/** Only creates, so no stored court is overwritten. After an interruption, a rerun adds the rest. */
export async function writeCourts(courts, onProgress) {
  let writtenCount = 0;
  for (const chunk of splitIntoChunks(courts, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const court of chunk) batch.create(collections.courts.doc(court.id), court);
    await batch.commit();
    writtenCount += chunk.length;
    onProgress(writtenCount);
  }
}
