/**
 * A stable ascending sort by a non-negative integer. Each rank and position are packed into one
 * number, because a typed array sorts several times faster than a comparator function.
 */
export function sortByRank<Item>(
  items: Item[],
  getRank: (item: Item) => number,
): Item[] {
  const sortKeys = new Float64Array(
    items.map((item, position) => getRank(item) * items.length + position),
  ).sort();
  return items.map(
    (_, index) => items[(sortKeys[index] ?? 0) % items.length] as Item,
  );
}
