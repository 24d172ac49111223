import {BUNDLED_CITIES} from '@zuckerl/contracts';
import {searchCities} from '@/shared/cities/searchCities';

describe('searchCities', () => {
  it.each([
    ['Vienna', 'Wien'],
    ['sankt polten', 'St. Pölten'],
    ['St. Pölten', 'St. Pölten'],
    ['st poelten', 'St. Pölten'],
    ['INNSB', 'Innsbruck'],
  ])('finds "%s" as %s', (query, expectedName) => {
    expect(searchCities(BUNDLED_CITIES, query).map(city => city.name)).toEqual([
      expectedName,
    ]);
  });

  it('lists the largest state capitals first', () => {
    const cities = searchCities([...BUNDLED_CITIES].reverse(), '');

    expect(cities.slice(0, 3).map(city => city.name)).toEqual([
      'Wien',
      'Graz',
      'Linz',
    ]);
  });
});
