import {randomInt} from 'node:crypto';

/** Spreads concurrent increments over several documents; a total costs as many reads. */
export const SHARD_COUNT = 10;

export function pickShardId(): string {
  return String(randomInt(SHARD_COUNT));
}
