import {
  getScanRate,
  sumCodeCounts,
} from '../../../backoffice/src/features/dashboard/scanRate';

it('weights the rate of a period by the codes of each day', () => {
  expect(
    getScanRate(
      sumCodeCounts([
        {issuedCount: 1, scannedCount: 1},
        {issuedCount: 8, scannedCount: 2},
      ]),
    ),
  ).toBe(33);
});

it('is 0 without issued codes', () => {
  expect(getScanRate({issuedCount: 0, scannedCount: 0})).toBe(0);
});
