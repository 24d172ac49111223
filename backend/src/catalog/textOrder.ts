/** Alphabetical order for names, with "Ö" beside "O" and "2" before "10". */
export const compareGermanText = new Intl.Collator('de', {numeric: true})
  .compare;

/** For ids, calendar dates and instants. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
