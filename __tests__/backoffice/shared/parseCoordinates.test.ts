import {parseCoordinates} from '../../../backoffice/src/shared/forms/parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '47.07, 15.44',
    '47.07,15.44',
    ' 47.07\t15.44 ',
    '(47.07, 15.44)',
    '47,07; 15,44',
    '47,07, 15,44',
    '47.07° N, 15.44° E',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({lat: 47.07, lng: 15.44});
  });

  it('keeps the sign of a negative value', () => {
    expect(parseCoordinates('47.07, -15.44')).toEqual({
      lat: 47.07,
      lng: -15.44,
    });
  });

  it.each(['', 'Graz', '47.07', '47°04′12″N 15°26′24″E'])(
    'returns null for %j',
    text => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
