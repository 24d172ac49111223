import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import {isoBase64URL} from '@simplewebauthn/server/helpers';
import type {
  CallableInput,
  CallableResponse,
  PasskeyChallenge,
} from '@zuckerl/contracts';
import {tryWrite} from '../core/conditionalWrites';
import {findUser} from '../core/findUser';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {requireEnabledUser} from '../core/userRecord';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  storeChallenge,
} from './challenges';
import {parseCredential, requireVerified} from './credentials';
import {getPasskeyDocument} from './passkeyStore';

export async function startPasskeySignIn(
  context: ServerContext,
): Promise<PasskeyChallenge> {
  const options = await generateAuthenticationOptions({
    rpID: context.configuration.requireSetting('PASSKEY_RP_ID'),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  return storeChallenge(context, options, null);
}

export async function finishPasskeySignIn(
  context: ServerContext,
  {challengeId, credentialJson}: CallableInput<'finishPasskeySignIn'>,
): Promise<CallableResponse<'finishPasskeySignIn'>> {
  const {firestore, auth, getCurrentTime} = context;
  const expectations = await consumeChallenge(context, challengeId, null);
  const response = parseCredential<AuthenticationResponseJSON>(credentialJson);
  const snapshot = await getPasskeyDocument(firestore, response.id).get();
  const passkey = snapshot.data();
  const user = passkey && (await findUser(auth.getUser(passkey.userId)));
  if (!passkey || !user) {
    throw createRefusal('invalid-passkey', 'the credential is not registered');
  }

  const {authenticationInfo} = await requireVerified(
    verifyAuthenticationResponse({
      ...expectations,
      response,
      credential: {
        id: passkey.credentialId,
        publicKey: isoBase64URL.toBuffer(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    }),
  );
  requireEnabledUser(user);
  // The precondition keeps two parallel assertions from passing against one signature count.
  const isUseRecorded = await tryWrite(
    snapshot.ref.update(
      {
        signatureCount: authenticationInfo.newCounter,
        lastUsedAt: getCurrentTime().toISOString(),
      },
      {lastUpdateTime: snapshot.updateTime},
    ),
  );
  if (!isUseRecorded) {
    throw createRefusal(
      'invalid-passkey',
      'the credential was used or removed by another request',
    );
  }
  return {customToken: await auth.createCustomToken(user.uid)};
}
