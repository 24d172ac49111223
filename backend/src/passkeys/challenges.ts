import type {PasskeyChallenge} from '@zuckerl/contracts';
import {
  Timestamp,
  type CollectionReference,
  type Firestore,
} from 'firebase-admin/firestore';
import {consumeDocument} from '../core/conditionalWrites';
import {getCollection} from '../core/getCollection';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';

export const CHALLENGE_LIFETIME_MS = 5 * 60 * 1000;

interface StoredChallenge {
  challenge: string;
  /** The registering user; null for a sign-in. */
  userId: string | null;
  /** The end of the challenge's validity, and the field of the TTL policy. */
  deleteAt: Timestamp;
}

interface CeremonyExpectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

export function getChallengeCollection(
  firestore: Firestore,
): CollectionReference<StoredChallenge> {
  return getCollection(firestore, 'passkeyChallenges');
}

export async function storeChallenge(
  {firestore, getCurrentTime}: ServerContext,
  options: {challenge: string},
  userId: string | null,
): Promise<PasskeyChallenge> {
  const {id} = await getChallengeCollection(firestore).add({
    challenge: options.challenge,
    userId,
    deleteAt: Timestamp.fromMillis(
      getCurrentTime().getTime() + CHALLENGE_LIFETIME_MS,
    ),
  });
  return {challengeId: id, optionsJson: JSON.stringify(options)};
}

/** Deletes the challenge, whatever the outcome of the verification that follows. */
export async function consumeChallenge(
  {firestore, configuration, getCurrentTime}: ServerContext,
  challengeId: string,
  userId: string | null,
): Promise<CeremonyExpectations> {
  const storedChallenge = await consumeDocument(
    getChallengeCollection(firestore).doc(challengeId),
  );
  if (
    storedChallenge?.userId !== userId ||
    storedChallenge.deleteAt.toDate() <= getCurrentTime()
  ) {
    throw createRefusal(
      'invalid-passkey',
      `challengeId ${challengeId} is unknown, used or expired`,
    );
  }
  return {
    expectedChallenge: storedChallenge.challenge,
    expectedOrigin: configuration
      .requireSetting('PASSKEY_ORIGINS')
      .split(',')
      .map(origin => origin.trim()),
    expectedRPID: configuration.requireSetting('PASSKEY_RP_ID'),
  };
}
