import {pickRandomItems} from '../../../backend/src/draws/pickRandomItems';

describe('pickRandomItems', () => {
  it('returns every item when there are fewer than count', () => {
    expect(pickRandomItems(['a', 'b'], 5)).toEqual(['a', 'b']);
  });

  it('picks each pair of four items equally often', () => {
    const countsByPair = new Map<string, number>();
    for (let round = 0; round < 60_000; round += 1) {
      const pair = pickRandomItems(['a', 'b', 'c', 'd'], 2).join('');
      countsByPair.set(pair, (countsByPair.get(pair) ?? 0) + 1);
    }

    expect([...countsByPair.keys()].sort()).toEqual([
      'ab',
      'ac',
      'ad',
      'bc',
      'bd',
      'cd',
    ]);
    // The source cannot be seeded. The standard deviation is 91, so the bound is over 8 of them.
    for (const count of countsByPair.values()) {
      expect(Math.abs(count - 10_000)).toBeLessThan(750);
    }
  });
});
