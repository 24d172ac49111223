import {createReadTracker} from '../../../backoffice/src/features/scanner/readTracker';

it('reports a code once while it stays in view', () => {
  const {recordRead} = createReadTracker();

  expect(
    [0, 3_000, 6_000, 9_000].map(readTime => recordRead('A', readTime)),
  ).toEqual([true, false, false, false]);
});

it('reports a code again after it has left the view', () => {
  const {recordRead} = createReadTracker();
  recordRead('A', 0);

  expect(recordRead('A', 10_000)).toBe(true);
});

it('reports each of two alternating codes once', () => {
  const {recordRead} = createReadTracker();

  expect(['A', 'B', 'A', 'B'].map(code => recordRead(code, 0))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
