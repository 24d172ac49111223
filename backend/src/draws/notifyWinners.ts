import type {CallableInput, Contest, Draw, Entrant} from '@zuckerl/contracts';
import {chunk} from 'es-toolkit';
import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {readContent} from '../content/contentStore';
import {createNotFoundRefusal} from '../content/visibility';
import {getEntryDocument, type StoredEntry} from '../contests/entryStore';
import {tryWrite} from '../core/conditionalWrites';
import type {ServerContext} from '../core/serverContext';
import {readProfile} from '../profiles/profileStore';
import {readWinners} from './entrants';
import {requireDraw} from './getDraw';
import {renderWinnerMail} from './winnerMail';

/** Each mail opens a connection, and SMTP servers limit the connections of one client. */
const PARALLEL_MAIL_COUNT = 5;
/** Longer than a delivery with all its SMTP timeouts. */
const MAIL_LEASE_MS = 2 * 60 * 1000;

/** Of several parallel callers, at most one gets true. */
async function acquireMailLease(
  entryDocument: DocumentReference<StoredEntry>,
  currentTime: Date,
): Promise<boolean> {
  const snapshot = await entryDocument.get();
  const {isWinner, notifiedAt, mailLeaseExpiresAt = ''} = snapshot.data() ?? {};
  if (
    !isWinner ||
    notifiedAt ||
    mailLeaseExpiresAt > currentTime.toISOString()
  ) {
    return false;
  }
  const expiryTime = new Date(currentTime.getTime() + MAIL_LEASE_MS);
  return tryWrite(
    entryDocument.update(
      {mailLeaseExpiresAt: expiryTime.toISOString()},
      {lastUpdateTime: snapshot.updateTime},
    ),
  );
}

async function mailWinner(
  {firestore, configuration, mailSender, getCurrentTime}: ServerContext,
  contest: Contest,
  {userId, email, notifiedAt}: Entrant,
): Promise<void> {
  if (!email || notifiedAt) {
    return;
  }
  const contactEmail = configuration.requireSetting('CONTACT_EMAIL');
  const language = (await readProfile(firestore, userId))?.language ?? 'de';
  const entryDocument = getEntryDocument(firestore, contest.id, userId);
  if (!(await acquireMailLease(entryDocument, getCurrentTime()))) {
    return;
  }
  try {
    await mailSender.sendMail(
      email,
      renderWinnerMail(contest, language, contactEmail),
    );
    await entryDocument.update({notifiedAt: getCurrentTime().toISOString()});
  } finally {
    await entryDocument.update({mailLeaseExpiresAt: FieldValue.delete()});
  }
}

/** Attempts every outstanding mail, then throws the first failure. */
export async function mailWinners(
  context: ServerContext,
  contest: Contest,
): Promise<void> {
  const winners = await readWinners(context, contest.id);
  const results: PromiseSettledResult<void>[] = [];
  for (const batch of chunk(winners, PARALLEL_MAIL_COUNT)) {
    const deliveries = batch.map(winner =>
      mailWinner(context, contest, winner),
    );
    results.push(...(await Promise.allSettled(deliveries)));
  }
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

export async function notifyWinners(
  context: ServerContext,
  {contestId}: CallableInput<'notifyWinners'>,
): Promise<Draw> {
  const contest = await readContent(context.firestore, 'contests', contestId);
  if (!contest) {
    throw createNotFoundRefusal('contests', contestId);
  }
  await mailWinners(context, contest);
  return requireDraw(context, contestId);
}
