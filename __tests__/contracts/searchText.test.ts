import {foldSearchText} from '@zuckerl/contracts';

describe('foldSearchText', () => {
  it.each([
    ['Bäckerei', 'backerei'],
    ['BAECKEREI', 'backerei'],
    ['St. Pölten', 'st. polten'],
    ['Straße', 'strasse'],
    ['Café', 'cafe'],
  ])('folds "%s" to "%s"', (text, expectedText) => {
    expect(foldSearchText(text)).toBe(expectedText);
  });
});
