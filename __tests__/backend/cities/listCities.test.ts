import {BUNDLED_CITIES} from '@zuckerl/contracts';
import {writeContent} from '../../../backend/src/content/contentStore';
import {buildCity, DISTANT_FUTURE} from '../../support/builders';
import {createTestBackend} from '../../support/testBackend';
import {countReads} from '../support/countReads';

describe('listCities', () => {
  it('lists only published cities, without their metadata', async () => {
    const backend = createTestBackend();
    const {id, name, state, lat, lng} = await backend.saveContent(
      'cities',
      buildCity(),
    );
    await backend.saveContent('cities', buildCity({publishedAt: null}));
    await backend.saveContent(
      'cities',
      buildCity({publishedAt: DISTANT_FUTURE}),
    );
    await backend.saveContent('cities', buildCity({isArchived: true}));

    const {items} = await backend.call('listCities', {});

    expect(items).toEqual([{id, name, state, lat, lng}]);
  });

  it('returns all cities in one page', async () => {
    const {firestore, call} = createTestBackend();
    const cities = BUNDLED_CITIES.map(city => ({
      ...buildCity(),
      ...city,
      revision: 1,
    }));
    await firestore.runTransaction(transaction =>
      writeContent(firestore, transaction, 'cities', cities),
    );

    const {items, nextCursor} = await call('listCities', {});

    expect(items).toHaveLength(BUNDLED_CITIES.length);
    expect(nextCursor).toBeNull();
  });

  it('reads one document on a warm instance', async () => {
    const backend = createTestBackend();
    await backend.saveContent('cities', buildCity());
    await backend.call('listCities', {});

    expect(await countReads(() => backend.call('listCities', {}))).toBe(1);
  });
});
