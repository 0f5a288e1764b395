import {
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
} from "firebase/firestore";
import { decodeDocument } from "../functions/domain/documents.js";
import { PAGE_SIZE } from "../utils/pages.js";

/** @typedef {{ onData: (data: any) => void, onError: (error: Error) => void }} Observer */

export function subscribeToDocument(ref, { onData, onError }) {
  return subscribeToServerSnapshots(ref, (snapshot) => onData(decodeSnapshot(snapshot)), onError);
}

export function subscribeToQuery(source, { onData, onError }) {
  return subscribeToServerSnapshots(
    source,
    ({ docs }) => onData(docs.map(decodeSnapshot)),
    onError,
  );
}

/** Emits the concatenated results of `sources`, once each has emitted a snapshot. */
export function subscribeToQueries(sources, { onData, onError }) {
  const results = sources.map(() => null);
  const unsubscribeFunctions = sources.map((source, index) =>
    subscribeToQuery(source, {
      onData(documents) {
        results[index] = documents;
        if (results.every(Boolean)) onData(results.flat());
      },
      onError,
    }),
  );
  if (sources.length === 0) onData([]);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export async function fetchDocument(ref) {
  return decodeSnapshot(await getDocFromServer(ref));
}

export async function fetchDocuments(source) {
  return (await getDocsFromServer(source)).docs.map(decodeSnapshot);
}

/**
 * Returns the pages of `sources` merged newest first: a live first page, and later ones on demand.
 *
 * @param {string} timeField The stored timestamp field to order by, such as "createdAt".
 */
export function createPageSource(sources, timeField) {
  const getTimeMs = (item) => item[`${timeField}Ms`];
  const getPageQueries = (...cursor) =>
    sources.map((source) =>
      query(
        source,
        orderBy(timeField, "desc"),
        orderBy(documentId(), "desc"),
        ...cursor,
        limit(PAGE_SIZE),
      ),
    );
  const mergePage = (items) =>
    items
      .sort(
        (first, second) => getTimeMs(second) - getTimeMs(first) || (first.id < second.id ? 1 : -1),
      )
      .slice(0, PAGE_SIZE);

  return {
    subscribeToFirstPage: ({ onData, onError }) =>
      subscribeToQueries(getPageQueries(), {
        onData: (items) => onData(mergePage(items)),
        onError,
      }),

    async fetchPageAfter(lastItem) {
      const pageQueries = getPageQueries(startAfter(new Date(getTimeMs(lastItem)), lastItem.id));
      return mergePage((await Promise.all(pageQueries.map(fetchDocuments))).flat());
    },
  };
}

/** Skips snapshots from Firestore's own cache, which are empty offline and would erase the copy. */
function subscribeToServerSnapshots(source, handleSnapshot, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) handleSnapshot(snapshot);
    },
    onError,
  );
}

function decodeSnapshot(snapshot) {
  return snapshot.exists() ? decodeDocument(snapshot.id, snapshot.data()) : null;
}
