import {SIGN_IN_CODE_LENGTH, type CallableInput} from '@zuckerl/contracts';
import {
  buildCareerTip,
  buildContest,
  buildJob,
  buildOffer,
  buildPartner,
  buildPoll,
  buildProgramme,
} from '../../support/builders';
import type {TestSmtpServer} from '../../support/smtpServer';
import {
  DEFAULT_TEST_TIME,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {
  createRegistrationRequest,
  createSignInRequest,
  registerPasskey,
} from '../passkeys/ceremonies';
import {createAuthenticator} from '../passkeys/softwareAuthenticator';
import {buildOfferTarget, PUSH_TEXT} from '../push/pushFixture';

export type Accounts = Record<'user' | 'editor' | 'partner', TestUser>;

/** The values that the server chose while seeding. Content has fixed ids. */
export interface RequestTargets {
  otherEditorId: string;
  winnerId: string;
  redemptionCode: string;
  codeSignIn: CallableInput<'verifySignInCode'>;
  passkeySignIn: CallableInput<'finishPasskeySignIn'>;
  passkeyRegistration: CallableInput<'finishPasskeyRegistration'>;
}

async function seedContent({saveContent}: TestBackend): Promise<void> {
  await saveContent('partners', buildPartner({id: 'partner'}));
  await saveContent(
    'offers',
    buildOffer({id: 'offer', partnerId: 'partner', maxRedemptionsPerUser: 100}),
  );
  await saveContent(
    'offers',
    buildOffer({id: 'nationwide', partnerId: 'partner', cityIds: []}),
  );
  await saveContent('contests', buildContest({id: 'open', question: 'Why?'}));
  await saveContent('polls', buildPoll({id: 'open'}));
  await saveContent(
    'polls',
    buildPoll({id: 'closed', closesAt: DEFAULT_TEST_TIME}),
  );
  await saveContent('jobs', buildJob({id: 'job'}));
  await saveContent('careerTips', buildCareerTip({id: 'tip'}));
  await saveContent('programmes', buildProgramme({id: 'programme'}));
}

async function seedClosedContest(
  {saveContent, call}: TestBackend,
  contestId: string,
  entrants: TestUser[],
): Promise<void> {
  const contest = await saveContent('contests', buildContest({id: contestId}));
  for (const entrant of entrants) {
    await call('enterContest', {contestId, consent: true}, entrant);
  }
  await saveContent('contests', {...contest, endsAt: DEFAULT_TEST_TIME});
}

/** Creates what the requests of `buildValidRequests` refer to. */
export async function seedRequestTargets(
  backend: TestBackend,
  smtpServer: TestSmtpServer,
  {user, editor}: Accounts,
): Promise<RequestTargets> {
  const {call} = backend;
  await seedContent(backend);
  await seedClosedContest(backend, 'closed', [user]);
  await seedClosedContest(backend, 'drawn', [user, editor]);
  const {winners} = await call(
    'drawWinners',
    {contestId: 'drawn', winnerCount: 1},
    editor,
  );
  await call(
    'saveProfile',
    {cityId: 'graz', pushToken: 'editor-token', pushPlatform: 'ios'},
    editor,
  );
  await call(
    'sendPush',
    {...buildOfferTarget({id: 'offer'}), ...PUSH_TEXT, requestId: 'campaign'},
    editor,
  );
  await call('requestSignInCode', {email: user.email});
  const authenticator = createAuthenticator();
  await registerPasskey(backend, user, authenticator);
  return {
    otherEditorId: (await backend.createUser({role: 'editor'})).uid,
    winnerId: winners[0]?.userId ?? '',
    redemptionCode: (await call('redeem', {offerId: 'offer'}, user)).code,
    codeSignIn: {
      email: user.email,
      code:
        smtpServer.mails.at(-1)?.subject?.slice(0, SIGN_IN_CODE_LENGTH) ?? '',
    },
    passkeySignIn: await createSignInRequest(backend, authenticator),
    passkeyRegistration: await createRegistrationRequest(
      backend,
      user,
      createAuthenticator(),
    ),
  };
}
