import { firestore } from "./database.js";

const PAGE_SIZE = 100;

/** Yields the snapshots of `query` one page at a time. */
export async function* iteratePages(query) {
  let { docs } = await query.limit(PAGE_SIZE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
}

/**
 * Calls `processSnapshot` for every document of `query`. A failure does not stop the rest;
 * the failures are thrown together at the end.
 */
export async function processDocuments(query, processSnapshot) {
  const errors = [];
  for await (const snapshots of iteratePages(query)) {
    for (const snapshot of snapshots) {
      try {
        await processSnapshot(snapshot);
      } catch (cause) {
        errors.push(new Error(`${snapshot.ref.path}: ${cause.message}`, { cause }));
      }
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, errors.map((error) => error.message).join("; "));
  }
}

/** Calls `addWrite(batch, ref)` for every document of `query`, and commits a batch per page. */
async function writeDocuments(query, addWrite) {
  for await (const snapshots of iteratePages(query)) {
    const batch = firestore.batch();
    snapshots.forEach(({ ref }) => addWrite(batch, ref));
    await batch.commit();
  }
}

export function deleteDocuments(query) {
  return writeDocuments(query, (batch, ref) => batch.delete(ref));
}

export function clearField(query, fieldName) {
  return writeDocuments(query, (batch, ref) => batch.update(ref, { [fieldName]: null }));
}
