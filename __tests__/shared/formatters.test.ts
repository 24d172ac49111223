import {createI18n} from '@/shared/i18n/createI18n';
import {createFormatters} from '@/shared/i18n/formatters';

const german = createFormatters('de', createI18n('de').t);
const english = createFormatters('en', createI18n('en').t);

describe('formatters', () => {
  it('uses Austrian month names in German', () => {
    expect(german.formatDate('2027-01-09')).toBe('9. Jänner 2027');
  });

  it("shows an instant in the phone's time zone", () => {
    expect(english.formatTime('2027-07-01T21:59:00.000Z')).toBe('23:59');
  });

  it.each([
    [12, '50 m'],
    [340, '350 m'],
    [990, '1 km'],
    [1_440, '1.4 km'],
    [23_600, '24 km'],
  ])('formats %d meters as %s', (meters, expectedText) => {
    expect(english.formatDistance(meters)).toBe(expectedText);
  });

  it('uses a decimal comma in German', () => {
    expect(german.formatDistance(1_440)).toBe('1,4 km');
  });
});
