import {
  buildRefusal,
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';

const DEVICE = {pushToken: 'device-token', pushPlatform: 'ios'} as const;
const NO_DEVICE = {pushToken: null, pushPlatform: null};

let backend: TestBackend;
let user: TestUser;

beforeEach(async () => {
  backend = createTestBackend();
  user = await backend.createUser();
});

describe('getProfile', () => {
  it('returns null before the first save', async () => {
    await expect(backend.call('getProfile', {}, user)).resolves.toBeNull();
  });
});

describe('saveProfile', () => {
  it('creates a profile with both push toggles off', async () => {
    await backend.call('saveProfile', {cityId: 'graz'}, user);

    await expect(backend.call('getProfile', {}, user)).resolves.toEqual({
      userId: user.uid,
      cityId: 'graz',
      birthYear: null,
      topics: [],
      pushCityOffers: false,
      pushContests: false,
      language: 'de',
      ...NO_DEVICE,
    });
  });

  it.each([
    {field: 'cityId', changes: {birthYear: 2005}},
    {field: 'pushPlatform', changes: {cityId: 'graz', pushToken: 'token'}},
  ])('rejects a new profile that lacks $field', async ({field, changes}) => {
    await expect(
      backend.call('saveProfile', changes, user),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field, rule: 'required'}),
    );
  });

  it('keeps the fields that a request omits', async () => {
    await backend.call(
      'saveProfile',
      {cityId: 'graz', birthYear: 2005, topics: ['music'], ...DEVICE},
      user,
    );

    await expect(
      backend.call('saveProfile', {cityId: 'linz'}, user),
    ).resolves.toMatchObject({
      cityId: 'linz',
      birthYear: 2005,
      topics: ['music'],
      ...DEVICE,
    });
  });

  it('clears the fields that a request sets to null', async () => {
    await backend.call(
      'saveProfile',
      {cityId: 'graz', birthYear: 2005, ...DEVICE},
      user,
    );

    await expect(
      backend.call('saveProfile', {birthYear: null, pushToken: null}, user),
    ).resolves.toMatchObject({birthYear: null, ...NO_DEVICE});
  });

  it('moves a push token to the last profile that saved it', async () => {
    const nextUser = await backend.createUser();
    await backend.call('saveProfile', {cityId: 'graz', ...DEVICE}, user);

    await backend.call('saveProfile', {cityId: 'graz', ...DEVICE}, nextUser);

    await expect(backend.call('getProfile', {}, user)).resolves.toMatchObject(
      NO_DEVICE,
    );
    await expect(
      backend.call('getProfile', {}, nextUser),
    ).resolves.toMatchObject(DEVICE);
  });
});

describe('unregisterPushToken', () => {
  it('removes the token without an ID token', async () => {
    await backend.call('saveProfile', {cityId: 'graz', ...DEVICE}, user);

    await backend.call('unregisterPushToken', {pushToken: DEVICE.pushToken});

    await expect(backend.call('getProfile', {}, user)).resolves.toMatchObject(
      NO_DEVICE,
    );
  });

  it('keeps a different token', async () => {
    await backend.call('saveProfile', {cityId: 'graz', ...DEVICE}, user);

    await backend.call('unregisterPushToken', {pushToken: 'previous-token'});

    await expect(backend.call('getProfile', {}, user)).resolves.toMatchObject(
      DEVICE,
    );
  });
});
