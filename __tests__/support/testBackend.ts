import {randomUUID} from 'node:crypto';
import type {
  CallableInput,
  CallableName,
  CallableResponse,
  ContentCollectionName,
  ContentInput,
  ContentRecords,
  Offer,
  RefusalDetails,
  RefusalReason,
  StaffRole,
} from '@zuckerl/contracts';
import {deleteApp, getApps, initializeApp} from 'firebase-admin/app';
import {saveContent} from '../../backend/src/content/saveContent';
import type {CallerToken} from '../../backend/src/core/caller';
import type {EnvironmentVariables} from '../../backend/src/core/configuration';
import {invokeEndpoint} from '../../backend/src/core/endpoint';
import type {ServerEnvironment} from '../../backend/src/core/serverContext';
import {createServerEnvironment} from '../../backend/src/core/serverEnvironment';
import {endpoints} from '../../backend/src/endpoints';
import {
  createBackendSecrets,
  createBackendSettings,
} from '../../dev/emulators/backendVariables';
import {LOOPBACK_HOST} from '../../dev/environments';
import {buildOffer, buildPartner, createUniqueEmail} from './builders';
import {TEST_PORTS} from './testPorts';

export const DEFAULT_TEST_TIME = '2027-06-15T10:00:00.000Z';

export interface TestUser extends CallerToken {
  email: string;
}

interface TestUserOptions {
  email?: string;
  emailVerified?: boolean;
  password?: string;
  role?: StaffRole;
  partnerId?: string;
}

export interface TestBackend extends ServerEnvironment {
  /** Runs the callable's wrapper and handler in this process, so parallel calls really race. */
  call: <Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
    user?: CallerToken,
  ) => Promise<CallableResponse<Name>>;
  callUnchecked: (
    name: CallableName,
    request: unknown,
    user?: CallerToken,
  ) => Promise<unknown>;
  createUser: (options?: TestUserOptions) => Promise<TestUser>;
  saveContent: <Name extends ContentCollectionName>(
    collectionName: Name,
    record: ContentInput<Name>,
  ) => Promise<ContentRecords[Name]>;
  /** Creates a partner too, unless `partnerId` is given. */
  createOffer: (
    overrides?: Partial<ContentInput<'offers'>> & {partnerName?: string},
  ) => Promise<Offer>;
  setCurrentTime: (instant: string) => void;
}

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Creates a backend with an empty emulator project of its own and a clock that stands still. */
export function createTestBackend(
  variables: EnvironmentVariables = {},
): TestBackend {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  let currentTime = DEFAULT_TEST_TIME;
  const environment: ServerEnvironment = {
    ...createServerEnvironment(initializeApp({projectId}, projectId), {
      ...createBackendSettings(LOOPBACK_HOST, TEST_PORTS),
      ...createBackendSecrets(TEST_PORTS),
      ...variables,
    }),
    getCurrentTime: () => new Date(currentTime),
  };

  const backend: TestBackend = {
    ...environment,
    call: (name, data, token) =>
      invokeEndpoint(environment, endpoints, {name, token, data}),
    callUnchecked: (name, data, token) =>
      invokeEndpoint(environment, endpoints, {name, token, data}),
    async createUser({
      email = createUniqueEmail(),
      emailVerified = true,
      password,
      role,
      partnerId,
    } = {}) {
      const {uid} = await environment.auth.createUser({
        email,
        emailVerified,
        password,
      });
      if (role) {
        await environment.auth.setCustomUserClaims(uid, {role, partnerId});
      }
      return {uid, email, auth_time: Math.floor(Date.now() / 1000)};
    },
    async saveContent<Name extends ContentCollectionName>(
      collectionName: Name,
      record: ContentInput<Name>,
    ) {
      return (await saveContent(environment, {
        collectionName,
        record,
      })) as ContentRecords[Name];
    },
    async createOffer({partnerName = 'Forno', ...overrides} = {}) {
      const partnerId =
        overrides.partnerId ??
        (
          await backend.saveContent(
            'partners',
            buildPartner({name: partnerName}),
          )
        ).id;
      return backend.saveContent(
        'offers',
        buildOffer({...overrides, partnerId}),
      );
    },
    setCurrentTime(instant) {
      currentTime = instant;
    },
  };
  return backend;
}

/** For `await expect(call).rejects.toMatchObject(buildRefusal('closed'))`. */
export function buildRefusal(
  reason: RefusalReason,
  details: Omit<RefusalDetails, 'reason'> = {},
): {details: RefusalDetails} {
  return {details: {reason, ...details}};
}
