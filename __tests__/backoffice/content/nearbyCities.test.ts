import type {City} from '@zuckerl/contracts';
import {
  findNearbyCityIds,
  updateCitySelection,
} from '../../../backoffice/src/features/content/collections/offers/nearbyCities';

const BRANCH = {lat: 47, lng: 15};
const KILOMETERS_PER_DEGREE = 111.2;

function buildCityToTheNorth(id: string, distanceKilometers: number): City {
  return {
    id,
    name: id,
    state: 'Steiermark',
    lat: BRANCH.lat + distanceKilometers / KILOMETERS_PER_DEGREE,
    lng: BRANCH.lng,
  };
}

describe('findNearbyCityIds', () => {
  it('returns the cities within 30 km of a branch', () => {
    const cities = [
      buildCityToTheNorth('near', 29.9),
      buildCityToTheNorth('far', 30.1),
    ];

    expect(findNearbyCityIds(cities, [BRANCH])).toEqual(['near']);
  });
});

describe('updateCitySelection', () => {
  it('adds the cities of a new branch', () => {
    expect(updateCitySelection(['graz'], ['graz'], ['graz', 'linz'])).toEqual([
      'graz',
      'linz',
    ]);
  });

  it('removes the cities of a removed branch', () => {
    expect(
      updateCitySelection(['graz', 'linz'], ['graz', 'linz'], ['graz']),
    ).toEqual(['graz']);
  });

  it('keeps a city that the editor added', () => {
    expect(updateCitySelection(['wien'], [], ['graz'])).toEqual([
      'wien',
      'graz',
    ]);
  });

  it('does not restore a city that the editor removed', () => {
    expect(updateCitySelection([], ['graz'], ['graz', 'linz'])).toEqual([
      'linz',
    ]);
  });
});
