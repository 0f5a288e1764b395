import { appendPage, replaceFirstPage } from "../../utils/pages.js";

/** Returns items with descending ids from `firstId` to `lastId`. */
function createItems(firstId, lastId) {
  return Array.from({ length: firstId - lastId + 1 }, (_, index) => ({ id: firstId - index }));
}

test("keeps the item that a new one pushes off the first page", () => {
  const list = { items: createItems(40, 1), hasMore: false };
  expect(replaceFirstPage(list, createItems(41, 22))).toEqual({
    items: createItems(41, 1),
    hasMore: false,
  });
});

test("drops later pages that no longer follow on from the first", () => {
  const list = { items: createItems(40, 1), hasMore: false };
  expect(replaceFirstPage(list, createItems(90, 71))).toEqual({
    items: createItems(90, 71),
    hasMore: true,
  });
});

test("ends the list at a short page", () => {
  const list = { items: createItems(25, 6), hasMore: true };
  expect(appendPage(list, { id: 6 }, createItems(5, 1))).toEqual({
    items: createItems(25, 1),
    hasMore: false,
  });
});

test("ignores a page that was requested for an earlier list", () => {
  const list = { items: createItems(90, 71), hasMore: true };
  expect(appendPage(list, { id: 6 }, createItems(5, 1))).toBe(list);
});
