import {formatCsv} from '../../../backoffice/src/shared/files/formatCsv';

it.each(['=1+1', '+436641234567', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'keeps %j as text',
  cell => {
    expect(formatCsv([[cell]], 'en')).toBe(`\ufeff"'${cell}"`);
  },
);

it('separates German columns with semicolons', () => {
  expect(formatCsv([['Süßeck', '47,07']], 'de')).toBe('\ufeffSüßeck;47,07');
});
