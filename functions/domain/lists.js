export function getSum(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function getMean(numbers) {
  return getSum(numbers) / numbers.length;
}

export function getUniqueItems(items) {
  return [...new Set(items)];
}

export function omitItems(items, omittedItems) {
  return items.filter((item) => !omittedItems.includes(item));
}

/** Returns a copy in ascending order of `getNumber(item)`. Ties keep their order. */
export function sortByNumber(items, getNumber) {
  return items
    .map((item, index) => ({ item, index, number: getNumber(item) }))
    .sort((first, second) => first.number - second.number || first.index - second.index)
    .map(({ item }) => item);
}

/** Returns a Map from each `getKey(item)` to the items with that key. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
