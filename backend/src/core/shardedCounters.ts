import {randomInt} from 'node:crypto';

/** Spreads concurrent increments over several documents; a total costs as many reads. */
export const SHARD_COUNT = 10;
export const SHARD_IDS = Array.from({length: SHARD_COUNT}, (_, index) =>
  String(index),
);

export function pickShardId(): string {
  return String(randomInt(SHARD_COUNT));
}
