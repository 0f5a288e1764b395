export const PAGE_SIZE = 20;
export const HISTORY_LIST_ID = "history";
export const NOTIFICATION_LIST_ID = "notifications";

/** @typedef {{ items: { id: string }[], hasMore: boolean }} PagedList */

/** Returns `list` with a new live first page. Later items stay if they still follow on from it. */
export function replaceFirstPage(list, page) {
  const lastIndex = list?.items.findIndex((item) => item.id === page.at(-1)?.id) ?? -1;
  if (page.length < PAGE_SIZE || lastIndex === -1) {
    return { items: page, hasMore: page.length === PAGE_SIZE };
  }
  return { items: concatDistinct(page, list.items.slice(lastIndex + 1)), hasMore: list.hasMore };
}

/** Returns `list` with the page that follows `lastItem`, unless the list no longer ends there. */
export function appendPage(list, lastItem, page) {
  if (list.items.at(-1)?.id !== lastItem.id) return list;
  return { items: concatDistinct(list.items, page), hasMore: page.length === PAGE_SIZE };
}

function concatDistinct(items, laterItems) {
  const ids = new Set(items.map((item) => item.id));
  return [...items, ...laterItems.filter((item) => !ids.has(item.id))];
}
