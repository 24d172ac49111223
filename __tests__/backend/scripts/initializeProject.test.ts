import {BUNDLED_CITIES} from '@zuckerl/contracts';
import {initializeProject} from '../../../backend/scripts/initializeProject';
import {readContent} from '../../../backend/src/content/contentStore';
import {buildCity} from '../../support/builders';
import {
  buildRefusal,
  createTestBackend,
  DEFAULT_TEST_TIME,
} from '../../support/testBackend';

const email = 'first-editor@example.com';

describe('initializeProject', () => {
  it('publishes the bundled cities', async () => {
    const backend = createTestBackend();

    const {addedCityCount} = await initializeProject(backend, email);

    expect(addedCityCount).toBe(BUNDLED_CITIES.length);
    await expect(
      readContent(backend.firestore, 'cities', 'graz'),
    ).resolves.toMatchObject({
      name: 'Graz',
      publishedAt: DEFAULT_TEST_TIME,
      isArchived: false,
    });
  });

  it('appoints the first editor', async () => {
    const backend = createTestBackend();

    await initializeProject(backend, email);

    const {uid} = await backend.auth.getUserByEmail(email);
    const {items} = await backend.call(
      'listStaff',
      {},
      {uid, auth_time: Date.now() / 1000},
    );
    expect(items).toEqual([{userId: uid, email, role: 'editor'}]);
  });

  it('returns a link to set the password', async () => {
    const {setPasswordUrl} = await initializeProject(
      createTestBackend(),
      email,
    );

    expect(new URL(setPasswordUrl).searchParams.get('mode')).toBe(
      'resetPassword',
    );
  });

  it('keeps an edited city when it runs again', async () => {
    const backend = createTestBackend();
    await initializeProject(backend, email);
    await backend.saveContent(
      'cities',
      buildCity({id: 'graz', revision: 1, name: 'Graz-Stadt'}),
    );

    await initializeProject(backend, email);

    await expect(
      readContent(backend.firestore, 'cities', 'graz'),
    ).resolves.toMatchObject({name: 'Graz-Stadt'});
  });

  it('rejects an existing unverified account', async () => {
    const backend = createTestBackend();
    await backend.createUser({
      email,
      emailVerified: false,
      password: 'any-password',
    });

    await expect(initializeProject(backend, email)).rejects.toMatchObject(
      buildRefusal('not-verified'),
    );
  });
});
