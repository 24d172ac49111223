import {
  getViennaDateTime,
  parseViennaDateTime,
} from '@zuckerl/contracts/viennaTime';

describe.each([
  ['winter', '2030-01-15T00:30', '2030-01-14T23:30:00.000Z'],
  ['summer', '2030-07-15T00:30', '2030-07-14T22:30:00.000Z'],
])('Vienna time in %s', (_, dateTime, instant) => {
  it('parses to the UTC instant', () => {
    expect(parseViennaDateTime(dateTime).toISOString()).toBe(instant);
  });

  it('is formatted from the UTC instant', () => {
    expect(getViennaDateTime(new Date(instant))).toBe(dateTime);
  });
});
