/** Returns, for example, "1 hoop" or "4 hoops". */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Returns, for example, "Ana, Bo and Dee". */
export function formatList(items) {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}
