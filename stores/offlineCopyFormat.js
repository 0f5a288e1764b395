import { sortByNumber } from "../functions/domain/lists.js";
import { isOwnActiveGame } from "../functions/domain/roster.js";
import { HISTORY_LIST_ID, NOTIFICATION_LIST_ID, PAGE_SIZE } from "../utils/pages.js";

export const OFFLINE_COPY_KEY = "rimside.offlineCopy";

// Changing the stored shape needs a new version, and a migration in parseOfflineCopy.
const FORMAT_VERSION = 1;

// These bound the copy at about 1.5 MB. Android cannot read back an entry above 2 MB.
const MAX_COUNT_BY_TABLE = {
  blocks: 200,
  courts: 500,
  games: 150,
  mapViews: 1,
  pagedLists: 8,
  participations: 50,
  preferences: 1,
  teamDrafts: 3,
  users: 400,
};

/**
 * Returns the stored form of the cache. Where a table is over its bound, it keeps what the
 * owner's own games need, and then what was cached last.
 */
export function serializeOfflineCopy({ ownerId, savedAtMs, tables, getCachedAtMs }) {
  const essentialIds = getEssentialIds(tables, ownerId);
  const boundedTables = Object.entries(MAX_COUNT_BY_TABLE).map(([tableName, maxCount]) => {
    const entries = Object.entries(tables[tableName]).filter(([, document]) => document);
    const newestFirst = sortByNumber(entries, ([id]) => -getCachedAtMs(tableName, id));
    const keptEntries = sortByNumber(newestFirst, ([id]) => (essentialIds.has(id) ? 0 : 1))
      .slice(0, maxCount)
      .map(([id, document]) => [
        id,
        tableName === "pagedLists" ? keepFirstPage(document) : document,
      ]);
    return [tableName, Object.fromEntries(keptEntries)];
  });
  return JSON.stringify({
    version: FORMAT_VERSION,
    ownerId,
    savedAtMs,
    tables: Object.fromEntries(boundedTables),
  });
}

/** Returns `{ ownerId, savedAtMs, tables }`. Throws when `text` is not a copy that it can open. */
export function parseOfflineCopy(text) {
  const { version, ownerId, savedAtMs, tables } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`the offline copy's version must be ${FORMAT_VERSION}, got ${version}`);
  }
  const isTable = (table) => isObject(table) && Object.values(table).every(isObject);
  const hasEveryTable = Object.keys(MAX_COUNT_BY_TABLE).every((name) => isTable(tables[name]));
  if (typeof ownerId !== "string" || !Number.isFinite(savedAtMs) || !hasEveryTable) {
    throw new Error("the offline copy lacks ownerId, savedAtMs or a table");
  }
  return { ownerId, savedAtMs, tables };
}

function getEssentialIds({ games }, ownerId) {
  const ownGames = Object.values(games).filter((game) => game && isOwnActiveGame(game, ownerId));
  const referencedIds = ownGames.flatMap((game) => [game.id, game.courtId, ...game.playerIds]);
  return new Set([ownerId, HISTORY_LIST_ID, NOTIFICATION_LIST_ID, ...referencedIds]);
}

function keepFirstPage({ items, hasMore }) {
  return { items: items.slice(0, PAGE_SIZE), hasMore: hasMore || items.length > PAGE_SIZE };
}

function isObject(value) {
  return typeof value === "object" && value !== null;
}
