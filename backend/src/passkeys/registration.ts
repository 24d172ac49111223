import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import {isoBase64URL, isoUint8Array} from '@simplewebauthn/server/helpers';
import type {
  CallableInput,
  Passkey,
  PasskeyChallenge,
} from '@zuckerl/contracts';
import type {UserRecord} from 'firebase-admin/auth';
import {tryWrite} from '../core/conditionalWrites';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocuments} from '../core/ownedDocuments';
import {createRefusal} from '../core/refusal';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  storeChallenge,
} from './challenges';
import {parseCredential, requireVerified} from './credentials';
import {
  describePasskey,
  getPasskeyCollection,
  getPasskeyDocument,
  type StoredPasskey,
} from './passkeyStore';

function requireVerifiedContact({
  email,
  emailVerified,
  phoneNumber,
}: UserRecord): string {
  const contact = emailVerified && email ? email : phoneNumber;
  if (!contact) {
    throw createRefusal(
      'not-verified',
      'a passkey requires a verified email address or phone number',
    );
  }
  return contact;
}

export async function startPasskeyRegistration(
  context: CallContext<'startPasskeyRegistration'>,
): Promise<PasskeyChallenge> {
  const {firestore, configuration, caller} = context;
  const userName = requireVerifiedContact(caller.user);
  const passkeys = await readOwnedDocuments(
    getPasskeyCollection(firestore),
    caller.userId,
  );
  const options = await generateRegistrationOptions({
    rpName: 'Zuckerl',
    rpID: configuration.requireSetting('PASSKEY_RP_ID'),
    userID: isoUint8Array.fromUTF8String(caller.userId),
    userName,
    userDisplayName: userName,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({credentialId}) => ({id: credentialId})),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return storeChallenge(context, options, caller.userId);
}

export async function finishPasskeyRegistration(
  context: CallContext<'finishPasskeyRegistration'>,
  {
    challengeId,
    credentialJson,
    name,
  }: CallableInput<'finishPasskeyRegistration'>,
): Promise<Passkey> {
  const {firestore, getCurrentTime, caller} = context;
  const expectations = await consumeChallenge(
    context,
    challengeId,
    caller.userId,
  );
  const response = parseCredential<RegistrationResponseJSON>(credentialJson);
  const {registrationInfo} = await requireVerified(
    verifyRegistrationResponse({...expectations, response}),
  );

  const {id: credentialId, publicKey, counter} = registrationInfo.credential;
  const document = getPasskeyDocument(firestore, credentialId);
  const passkey: StoredPasskey = {
    id: document.id,
    userId: caller.userId,
    name,
    credentialId,
    publicKey: isoBase64URL.fromBuffer(publicKey),
    signatureCount: counter,
    createdAt: getCurrentTime().toISOString(),
  };
  if (!(await tryWrite(document.create(passkey)))) {
    throw createRefusal(
      'invalid-passkey',
      'the credential is already registered',
    );
  }
  return describePasskey(passkey);
}
