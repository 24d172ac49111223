import type {CallableInput, Contest, Draw, Entrant} from '@zuckerl/contracts';
import {readContent} from '../content/contentStore';
import {createNotFoundRefusal} from '../content/visibility';
import {getEntryDocument} from '../contests/entryStore';
import type {ServerContext} from '../core/serverContext';
import {readProfile} from '../profiles/profileStore';
import {readWinners} from './entrants';
import {requireDraw} from './getDraw';
import {renderWinnerMail} from './winnerMail';

/** Each mail opens a connection, and SMTP servers limit the connections of one client. */
const PARALLEL_MAIL_COUNT = 5;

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
  await mailSender.sendMail(
    email,
    renderWinnerMail(contest, language, contactEmail),
  );
  await getEntryDocument(firestore, contest.id, userId).update({
    notifiedAt: getCurrentTime().toISOString(),
  });
}

/** Attempts every outstanding mail, then throws the first failure. */
export async function mailWinners(
  context: ServerContext,
  contest: Contest,
): Promise<void> {
  const winners = await readWinners(context, contest.id);
  const results: PromiseSettledResult<void>[] = [];
  for (let index = 0; index < winners.length; index += PARALLEL_MAIL_COUNT) {
    const deliveries = winners
      .slice(index, index + PARALLEL_MAIL_COUNT)
      .map(winner => mailWinner(context, contest, winner));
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
