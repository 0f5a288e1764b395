import isDeepEqual from "fast-deep-equal";
import { create } from "zustand";

/**
 * Everything that the app has loaded for the signed-in player, as documents by id in named
 * tables. Screens render from here whether or not they are online. A missing id is not loaded
 * yet; null means that the server has no such document.
 */
export const useCacheStore = create(() => ({
  blocks: {},
  courts: {},
  follows: {},
  games: {},
  participations: {},
  preferences: {},
  unreadNotifications: {},
  users: {},
  // The remaining tables exist only on the device.
  mapViews: {},
  pagedLists: {},
  teamDrafts: {},
}));

// Kept outside the state, so that reloading an unchanged document renders nothing.
const cachedAtMsByPath = new Map();
const retainedPaths = [];

export function getCachedDocument(tableName, id) {
  return useCacheStore.getState()[tableName][id];
}

/** Returns when a document was last cached, or 0 for one restored from the offline copy. */
export function getCachedAtMs(tableName, id) {
  return cachedAtMsByPath.get(`${tableName}/${id}`) ?? 0;
}

export function cacheDocument(tableName, id, document) {
  updateTable(tableName, { [id]: document }, []);
}

/** Caches a query's results, and removes the other documents that `matchesQuery` accepts. */
export function cacheQueryResults(tableName, documents, matchesQuery) {
  const documentById = Object.fromEntries(documents.map((document) => [document.id, document]));
  const removedIds = Object.values(useCacheStore.getState()[tableName])
    .filter((document) => document && !documentById[document.id] && matchesQuery(document))
    .map((document) => document.id)
    .filter((id) => !retainedPaths.includes(`${tableName}/${id}`));
  updateTable(tableName, documentById, removedIds);
}

/**
 * Keeps query results from removing a document until the returned function is called. A document
 * with its own listener is about to be updated, and would otherwise be missing for one render.
 */
export function retainDocument(tableName, id) {
  const path = `${tableName}/${id}`;
  retainedPaths.push(path);
  return () => {
    retainedPaths.splice(retainedPaths.indexOf(path), 1);
  };
}

export function resetCache(tables = {}) {
  cachedAtMsByPath.clear();
  useCacheStore.setState({ ...useCacheStore.getInitialState(), ...tables });
}

/** An unchanged document keeps its identity, so that memoized rows skip rendering. */
function updateTable(tableName, documentById, removedIds) {
  const table = { ...useCacheStore.getState()[tableName] };
  for (const [id, document] of Object.entries(documentById)) {
    cachedAtMsByPath.set(`${tableName}/${id}`, Date.now());
    if (!isDeepEqual(table[id], document)) table[id] = document;
  }
  for (const id of removedIds) delete table[id];
  useCacheStore.setState({ [tableName]: table });
}
