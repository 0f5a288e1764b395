import { useCacheStore } from "../../stores/cacheStore.js";
import { parseOfflineCopy, serializeOfflineCopy } from "../../stores/offlineCopyFormat.js";

/** Serializes `tables`, in which a document with a higher numeric id was cached later. */
function serializeTables(tables) {
  return serializeOfflineCopy({
    ownerId: "ana",
    savedAtMs: 5,
    tables: { ...useCacheStore.getInitialState(), ...tables },
    getCachedAtMs: (tableName, id) => Number(id),
  });
}

function createTable(documentCount) {
  return Object.fromEntries(
    Array.from({ length: documentCount }, (_, index) => [index, { id: String(index) }]),
  );
}

test("keeps the 500 courts that were cached last", () => {
  const { tables } = parseOfflineCopy(serializeTables({ courts: createTable(2000) }));
  expect(Object.keys(tables.courts)).toEqual(Object.keys(createTable(2000)).slice(1500));
});

test("keeps the court of the owner's game, however long ago it was cached", () => {
  const games = {
    1: { id: "1", courtId: "0", status: "open", playerIds: ["ana"], waitlistIds: [] },
  };
  const { tables } = parseOfflineCopy(serializeTables({ courts: createTable(2000), games }));
  expect(tables.courts[0]).toEqual({ id: "0" });
});

test.each([
  ["truncated JSON", serializeTables({}).slice(0, 40)],
  ["an unknown version", serializeTables({}).replace('"version":1', '"version":99')],
  ["a table of the wrong type", serializeTables({}).replace('"games":{}', '"games":7')],
])("refuses %s", (_, text) => {
  expect(() => parseOfflineCopy(text)).toThrow(/JSON|offline copy/);
});
