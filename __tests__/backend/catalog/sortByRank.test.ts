import fc from 'fast-check';
import {sortByRank} from '../../../backend/src/catalog/sortByRank';

const rankArbitrary = fc.oneof(fc.nat(3), fc.integer({min: 0, max: 3e10}));

it('sortByRank orders like a stable comparator sort', () => {
  fc.assert(
    fc.property(fc.array(rankArbitrary, {maxLength: 200}), ranks => {
      const items = ranks.map((rank, position) => ({rank, position}));

      expect(sortByRank(items, item => item.rank)).toEqual(
        items.toSorted((first, second) => first.rank - second.rank),
      );
    }),
    {seed: 20270615},
  );
});
