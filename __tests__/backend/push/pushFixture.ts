import type {PushCampaign, PushTarget, UserProfile} from '@zuckerl/contracts';
import {createServerContext} from '../../../backend/src/core/serverContext';
import {getProfileCollection} from '../../../backend/src/profiles/profileStore';
import {getBatchCollection} from '../../../backend/src/push/campaignStore';
import {deliverBatch} from '../../../backend/src/push/deliverBatch';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {buildProfile} from '../support/users';
import {startRelayServer, type TestRelay} from './relayServer';

export const PUSH_TEXT = {title: 'New in Graz', message: 'Two pizzas for one'};

export interface PushFixture {
  backend: TestBackend;
  relay: TestRelay;
  editor: TestUser;
  /** Each profile is in Graz with both toggles on, and its token equals its `userId`. */
  createProfiles: (
    profiles: (Partial<UserProfile> & {userId: string})[],
  ) => Promise<void>;
  listBatchIds: () => Promise<string[]>;
  /** Runs the trigger's handler; no trigger fires in a test backend's own project. */
  runTrigger: (batchId: string) => Promise<void>;
  /** Runs the trigger until no batch is left. */
  deliverCampaign: (campaignId: string) => Promise<PushCampaign>;
  startCampaign: (target: PushTarget) => Promise<PushCampaign>;
  runCampaign: (target: PushTarget) => Promise<PushCampaign>;
}

export function buildOfferTarget({id}: {id: string}): PushTarget {
  return {collectionName: 'offers', recordId: id};
}

export function buildContestTarget({id}: {id: string}): PushTarget {
  return {collectionName: 'contests', recordId: id};
}

export async function createPushFixture(): Promise<PushFixture> {
  const relay = await startRelayServer();
  const backend = createTestBackend({
    PUSH_RELAY_URL: relay.url,
    PUSH_RELAY_SECRET: 'relay-secret',
  });
  const editor = await backend.createUser({role: 'editor'});
  const {firestore} = backend;

  const fixture: PushFixture = {
    backend,
    relay,
    editor,
    async createProfiles(profiles) {
      const batch = firestore.batch();
      for (const {userId, ...overrides} of profiles) {
        batch.set(
          getProfileCollection(firestore).doc(userId),
          buildProfile(userId, {
            pushCityOffers: true,
            pushContests: true,
            ...overrides,
          }),
        );
      }
      await batch.commit();
    },
    listBatchIds: async () =>
      (await getBatchCollection(firestore).get()).docs.map(({id}) => id),
    runTrigger: batchId =>
      deliverBatch(
        createServerContext(backend, ['PUSH_RELAY_SECRET']),
        batchId,
      ),
    async deliverCampaign(campaignId) {
      const [batchId] = await fixture.listBatchIds();
      if (!batchId) {
        return backend.call('getPushCampaign', {campaignId}, editor);
      }
      await fixture.runTrigger(batchId);
      return fixture.deliverCampaign(campaignId);
    },
    startCampaign: target =>
      backend.call('sendPush', {...target, ...PUSH_TEXT}, editor),
    runCampaign: async target =>
      fixture.deliverCampaign((await fixture.startCampaign(target)).id),
  };
  return fixture;
}
