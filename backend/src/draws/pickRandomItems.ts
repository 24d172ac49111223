import {randomInt} from 'node:crypto';

/** Picks `count` distinct items uniformly with a cryptographic source, or all if there are fewer. */
export function pickRandomItems<Item>(items: Item[], count: number): Item[] {
  const pickedIndexes = new Set<number>();
  while (pickedIndexes.size < Math.min(count, items.length)) {
    pickedIndexes.add(randomInt(items.length));
  }
  return items.filter((_, index) => pickedIndexes.has(index));
}
