import {
  listChangedFields,
  listConflictingFields,
  mergeVersions,
} from '../../../backoffice/src/features/content/form/formValues';

describe('listChangedFields', () => {
  it.each([
    ['a retyped number', 5, '5'],
    ['blank text for a missing value', undefined, ' '],
    ['a different key order', [{lat: 47, lng: 15}], [{lng: 15, lat: 47}]],
  ])('ignores %s', (_, previous, next) => {
    expect(listChangedFields({field: previous}, {field: next})).toEqual([]);
  });

  it.each([
    ['a changed list item', [{label: 'Tram'}], [{label: 'Bus'}]],
    ['an added list item', ['graz'], ['graz', 'linz']],
    ['an empty list in place of null', null, []],
  ])('detects %s', (_, previous, next) => {
    expect(listChangedFields({field: previous}, {field: next})).toEqual([
      'field',
    ]);
  });
});

describe('listConflictingFields', () => {
  it('lists only the fields that both editors changed to different values', () => {
    const conflictingFields = listConflictingFields({
      base: {different: 1, same: 1, localOnly: 1, remoteOnly: 1},
      local: {different: 2, same: 2, localOnly: 2, remoteOnly: 1},
      remote: {different: 3, same: 2, localOnly: 1, remoteOnly: 3},
    });

    expect(conflictingFields).toEqual(['different']);
  });
});

describe('mergeVersions', () => {
  const titleConflict = {
    base: {title: 'base'},
    local: {title: 'local'},
    remote: {title: 'remote'},
  };

  it('combines changes to different fields', () => {
    const versions = {
      base: {title: 'base', prize: 'base'},
      local: {title: 'local', prize: 'base'},
      remote: {title: 'base', prize: 'remote'},
    };

    expect(mergeVersions(versions, [])).toEqual({
      title: 'local',
      prize: 'remote',
    });
  });

  it('keeps the local value of a conflicting field', () => {
    expect(mergeVersions(titleConflict, [])).toEqual({title: 'local'});
  });

  it('takes the remote value of a discarded field', () => {
    expect(mergeVersions(titleConflict, ['title'])).toEqual({title: 'remote'});
  });
});
