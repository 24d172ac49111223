import {
  CALLABLE_NAMES,
  callableContracts,
  type CallableName,
} from '@zuckerl/contracts';
import {createTestBackend, type TestUser} from '../../support/testBackend';
import {collectOutcomes} from '../support/outcomes';

const EDITOR_CALLABLES: CallableName[] = [
  'drawWinners',
  'getContentRecord',
  'getDraw',
  'getPollStatistics',
  'getPushAudience',
  'getPushCampaign',
  'getStatistics',
  'importContent',
  'inviteStaff',
  'listContentRecords',
  'listEntrants',
  'listPushCampaigns',
  'listStaff',
  'notifyWinners',
  'redrawWinner',
  'resumePushCampaign',
  'saveContent',
  'sendPush',
  'sendTestPush',
  'setEntriesExcluded',
  'setUserRole',
  'uploadImage',
];
const PARTNER_CALLABLES: CallableName[] = ['listTodaysScans', 'scanRedemption'];

/** The role check precedes validation, so an empty request that is validated has passed it. */
const AUTHORIZED = expect.stringMatching(/^(accepted|invalid-request)$/);

describe('staff callables', () => {
  const backend = createTestBackend();
  let accounts: TestUser[];

  beforeAll(async () => {
    accounts = await Promise.all([
      backend.createUser(),
      backend.createUser({role: 'partner', partnerId: 'forno'}),
      backend.createUser({role: 'editor'}),
    ]);
  });

  async function callAsEachRole(
    name: CallableName,
  ): Promise<Record<string, string | undefined>> {
    const [guest, user, partner, editor] = await collectOutcomes(
      [undefined, ...accounts].map(account =>
        backend.callUnchecked(name, {}, account),
      ),
    );
    return {guest, user, partner, editor};
  }

  it('are all in the table', () => {
    const staffCallables = CALLABLE_NAMES.filter(name =>
      ['editor', 'partner'].includes(callableContracts[name].access),
    );

    expect([...EDITOR_CALLABLES, ...PARTNER_CALLABLES].sort()).toEqual(
      staffCallables.sort(),
    );
  });

  it.each(EDITOR_CALLABLES)('%s admits only an editor', async name => {
    await expect(callAsEachRole(name)).resolves.toEqual({
      guest: 'unauthenticated',
      user: 'forbidden',
      partner: 'forbidden',
      editor: AUTHORIZED,
    });
  });

  it.each(PARTNER_CALLABLES)('%s admits only a partner', async name => {
    await expect(callAsEachRole(name)).resolves.toEqual({
      guest: 'unauthenticated',
      user: 'forbidden',
      partner: AUTHORIZED,
      editor: 'forbidden',
    });
  });
});
