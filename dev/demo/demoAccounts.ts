import type {ApiClient} from '@zuckerl/contracts';
import {getViennaYear} from '@zuckerl/contracts/viennaTime';
import type {ServerEnvironment} from '../../backend/src/core/serverContext';
import {TEST_LOGINS} from '../testLogins';
import {TEST_USER_AGE, DEMO_PROFILE, USER_NAMES} from './data/activity';
import {createDemoHistory} from './demoHistory';

const TEST_PARTNER_ID = 'forno-lend';

export interface DemoEditor extends ApiClient {
  userId: string;
}

export interface DemoAccounts {
  editorId: string;
  testUserId: string;
  otherUserIds: string[];
  /** Returns the user id of the account that scans for `partnerId`, and creates it on first use. */
  getScannerId: (partnerId: string) => Promise<string>;
}

/** The partners must exist. Only the test logins have a password. */
export async function createDemoAccounts(
  environment: ServerEnvironment,
  editor: DemoEditor,
): Promise<DemoAccounts> {
  const currentTime = environment.getCurrentTime();
  const {createClient} = createDemoHistory(environment);
  const scannerIdByPartnerId = new Map<string, Promise<string>>();

  async function createAccount(login: {email: string}): Promise<string> {
    return (await environment.auth.createUser({...login, emailVerified: true}))
      .uid;
  }

  async function createAppUser(
    login: {email: string},
    age: number,
  ): Promise<string> {
    const userId = await createAccount(login);
    await createClient(userId, currentTime).call('saveProfile', {
      ...DEMO_PROFILE,
      birthYear: getViennaYear(currentTime) - age - 1,
    });
    return userId;
  }

  async function createScanner(partnerId: string): Promise<string> {
    const userId = await createAccount(
      partnerId === TEST_PARTNER_ID
        ? TEST_LOGINS.partner
        : {email: `kassa@${partnerId}.example`},
    );
    await editor.call('setUserRole', {userId, role: 'partner', partnerId});
    return userId;
  }

  function getScannerId(partnerId: string): Promise<string> {
    const scannerId =
      scannerIdByPartnerId.get(partnerId) ?? createScanner(partnerId);
    scannerIdByPartnerId.set(partnerId, scannerId);
    return scannerId;
  }

  // The editor has its claim already; the call adds it to the staff list.
  await editor.call('setUserRole', {userId: editor.userId, role: 'editor'});
  await getScannerId(TEST_PARTNER_ID);
  return {
    editorId: editor.userId,
    testUserId: await createAppUser(TEST_LOGINS.user, TEST_USER_AGE),
    otherUserIds: await Promise.all(
      USER_NAMES.map((name, index) =>
        createAppUser({email: `${name}@example.com`}, 17 + (index % 8)),
      ),
    ),
    getScannerId,
  };
}
