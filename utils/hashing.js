/** Returns the same item of `items` for the same `id`, spread evenly over ids. */
export function selectById(items, id) {
  let hash = 0;
  for (const character of id) hash = (hash * 31 + character.codePointAt(0)) % 1_000_003;
  return items[hash % items.length];
}
