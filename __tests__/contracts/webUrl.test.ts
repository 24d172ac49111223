import {isWebUrl} from '@zuckerl/contracts';

describe('isWebUrl', () => {
  it.each([
    'https://shop.invalid',
    'HTTP://shop.invalid:8080/sale?code=1#top',
    'https://bäckerei.invalid/süß',
  ])('accepts %s', url => {
    expect(isWebUrl(url)).toBe(true);
  });

  it.each([
    '',
    'shop.invalid',
    'https://',
    'javascript:alert(1)',
    'zuckerl://offers/1',
    'https://shop.invalid/two words',
    'https://user@shop.invalid',
  ])('rejects "%s"', url => {
    expect(isWebUrl(url)).toBe(false);
  });
});
