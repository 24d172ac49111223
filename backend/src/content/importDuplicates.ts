/**
 * Omits each record whose `keyFields` equal those of a stored or an earlier record, ignoring case.
 * The schemas have already trimmed the values.
 */
export function omitDuplicates<Item>(
  records: Item[],
  storedRecords: readonly Item[],
  keyFields: (keyof Item)[],
): Item[] {
  const createKey = (record: Item): string =>
    JSON.stringify(keyFields.map(field => record[field]))
      .normalize()
      .toLowerCase();

  const knownKeys = new Set(storedRecords.map(createKey));
  return records.filter(record => {
    const key = createKey(record);
    const isDuplicate = knownKeys.has(key);
    knownKeys.add(key);
    return !isDuplicate;
  });
}
