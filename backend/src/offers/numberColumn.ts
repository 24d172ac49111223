/** One number of each item, contiguous in memory: a scan is many times faster than one over objects. */
export type NumberColumn = Float64Array;

export function createColumn<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): NumberColumn {
  return new Float64Array(items.map(getValue));
}

export function getCell(column: NumberColumn, index: number): number {
  return column[index] ?? NaN;
}
