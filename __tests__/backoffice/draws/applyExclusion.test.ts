import type {CallableResponse} from '@zuckerl/contracts';
import {applyExclusion} from '../../../backoffice/src/features/draws/applyExclusion';
import {DISTANT_PAST} from '../../support/builders';

function buildPage(
  userId: string,
  isExcluded: boolean,
): CallableResponse<'listEntrants'> {
  const entry = {
    id: userId,
    contestId: 'contest',
    userId,
    isExcluded,
    isWinner: false,
    isVerified: true,
    consent: true,
    createdAt: DISTANT_PAST,
  };
  return {items: [entry], nextCursor: null, totalCount: 20, excludedCount: 5};
}

const pages = [
  buildPage('anna', false),
  buildPage('ben', true),
  buildPage('cem', false),
];

it('changes only the named entries', () => {
  const updatedPages = applyExclusion(pages, {
    userIds: ['cem'],
    isExcluded: true,
  });

  expect(updatedPages.map(page => page.items[0]?.isExcluded)).toEqual([
    false,
    true,
    true,
  ]);
});

it.each([
  [true, 6],
  [false, 4],
])(
  'counts only the entries that change to isExcluded %s',
  (isExcluded, expectedCount) => {
    expect(
      applyExclusion(pages, {userIds: ['anna', 'ben'], isExcluded}).at(-1)
        ?.excludedCount,
    ).toBe(expectedCount);
  },
);
