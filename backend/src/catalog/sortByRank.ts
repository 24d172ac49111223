/**
 * A stable ascending sort by a non-negative integer. Each rank and position are packed into one
 * number, because a typed array sorts several times faster than a comparator function. The largest
 * rank times the number of items must be a safe integer.
 */
export function sortByRank<Item>(
  items: Item[],
  getRank: (item: Item) => number,
): Item[] {
  const itemCount = items.length;
  const sortKeys = new Float64Array(itemCount);
  items.forEach((item, position) => {
    sortKeys[position] = getRank(item) * itemCount + position;
  });
  sortKeys.sort();
  return items.map((_, index) => {
    const sortKey = sortKeys[index] ?? 0;
    const rank = Math.floor(sortKey / itemCount);
    return items[sortKey - rank * itemCount] as Item;
  });
}
