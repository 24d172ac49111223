import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {TREND_TOPICS} from '@zuckerl/contracts';
import {setLogLevel} from 'firebase/firestore';
import {hasErrorCode} from '../../../backend/src/core/hasErrorCode';
import {createTestBackend} from '../../support/testBackend';
import {SERVER_ONLY_COLLECTION_PATHS} from './collectionPaths';

type Client = ReturnType<RulesTestContext['firestore']>;

const OWNER_ID = 'owner';
const PROFILE_PATH = `profiles/${OWNER_ID}`;
const OWNED_DOCUMENT = {
  userId: OWNER_ID,
  cityId: 'graz',
  topics: [],
  pushCityOffers: false,
  pushContests: false,
};

const {firestore, auth} = createTestBackend();
let environment: RulesTestEnvironment;
let clients: Record<'guest' | 'owner' | 'otherUser' | 'editor', Client>;

async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied')) {
      return false;
    }
    throw error;
  }
}

/** Tries each operation as each caller on a document whose id and `userId` are the owner's uid. */
async function listAllowedOperations(
  collectionPath: string,
): Promise<string[]> {
  const serverDocument = firestore.collection(collectionPath).doc(OWNER_ID);
  const allowedOperations: string[] = [];
  const tryAsEachCaller = (
    operationName: string,
    runOperation: (document: ReturnType<Client['doc']>) => Promise<unknown>,
  ): Promise<unknown> =>
    Promise.all(
      Object.entries(clients).map(async ([caller, client]) => {
        if (await isAllowed(runOperation(client.doc(serverDocument.path)))) {
          allowedOperations.push(`${caller} ${operationName}`);
        }
      }),
    );

  await serverDocument.delete();
  await tryAsEachCaller('create', document => document.set(OWNED_DOCUMENT));
  await serverDocument.set(OWNED_DOCUMENT);
  await tryAsEachCaller('get', document => document.get());
  await tryAsEachCaller('list', document =>
    document.parent.where('userId', '==', OWNER_ID).get(),
  );
  await tryAsEachCaller('update', document =>
    document.update({pushContests: true}),
  );
  await tryAsEachCaller('delete', document => document.delete());
  return allowedOperations;
}

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: auth.app.options.projectId,
    firestore: {
      rules: readFileSync(
        path.join(__dirname, '../../../backend/firestore.rules'),
        'utf8',
      ),
    },
  });
  clients = {
    guest: environment.unauthenticatedContext().firestore(),
    owner: environment.authenticatedContext(OWNER_ID).firestore(),
    otherUser: environment.authenticatedContext('other-user').firestore(),
    editor: environment
      .authenticatedContext('editor', {role: 'editor'})
      .firestore(),
  };
});

afterAll(() => environment.cleanup());

describe('server-only collections', () => {
  it.each(SERVER_ONLY_COLLECTION_PATHS)(
    '%s denies every operation to every caller',
    async collectionPath => {
      await expect(listAllowedOperations(collectionPath)).resolves.toEqual([]);
    },
  );
});

describe('profiles', () => {
  beforeEach(() => firestore.doc(PROFILE_PATH).set(OWNED_DOCUMENT));

  it('allows only get and update, and only to the owner', async () => {
    await expect(listAllowedOperations('profiles')).resolves.toEqual([
      'owner get',
      'owner update',
    ]);
  });

  it('allows the owner to change every topic and both toggles', async () => {
    const changes = {
      topics: TREND_TOPICS,
      pushCityOffers: true,
      pushContests: true,
    };

    await expect(
      isAllowed(clients.owner.doc(PROFILE_PATH).update(changes)),
    ).resolves.toBe(true);
  });

  it.each([
    {role: 'editor'},
    {userId: 'other-user'},
    {cityId: 'linz'},
    {birthYear: 2005},
    {pushToken: 'token'},
    {pushContests: 'yes'},
    {pushCityOffers: null},
    {topics: 'music'},
    {topics: ['unknown']},
  ])('denies the owner the change %j', async changes => {
    await expect(
      isAllowed(clients.owner.doc(PROFILE_PATH).update(changes)),
    ).resolves.toBe(false);
  });
});
