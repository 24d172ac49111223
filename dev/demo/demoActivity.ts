import {STATISTICS_DAY_COUNT} from '@zuckerl/contracts';
import {addMinutes} from 'date-fns/addMinutes';
import {
  CODE_HISTORY,
  ENTRY_HISTORY,
  TEST_USER_CODES,
  TEST_USER_VOTES,
  type EntryHistory,
} from './data/activity';
import {CONTESTS} from './data/contests';
import type {
  Definition,
  OfferDefinition,
  PollDefinition,
} from './data/definitions';
import {POLLS} from './data/polls';
import type {DemoAccounts} from './demoAccounts';
import {DRAW_DELAY_DAYS} from './demoContent';
import type {DemoHistory} from './demoHistory';
import {OFFERS} from './demoOffers';
import {createSlug} from './recordFields';

type ActivityContext = DemoAccounts & DemoHistory;

function findDefinition<Item extends Definition>(
  definitions: Item[],
  id: string,
): Item {
  const definition = definitions.find(candidate => candidate.id === id);
  if (!definition) {
    throw new Error(`the demo content has no record with id ${id}`);
  }
  return definition;
}

async function redeemOffer(
  {createClient, getScannerId}: ActivityContext,
  offer: OfferDefinition,
  {userId, time, isScanned}: {userId: string; time: Date; isScanned: boolean},
): Promise<void> {
  const {code} = await createClient(userId, time).call('redeem', {
    offerId: offer.id,
  });
  if (isScanned) {
    const scannerId = await getScannerId(createSlug(offer.partnerName));
    await createClient(scannerId, addMinutes(time, 2)).call('scanRedemption', {
      code,
    });
  }
}

async function createRedemptions(context: ActivityContext): Promise<void> {
  const {otherUserIds, testUserId, pickTime} = context;
  for (const [offerId, issuedCount, scannedCount] of CODE_HISTORY) {
    const offer = findDefinition(OFFERS, offerId);
    const firstDay = Math.max(offer.publishDay ?? 0, 1 - STATISTICS_DAY_COUNT);
    const daysPerCode =
      (Math.min(offer.endDay, 0) - firstDay + 1) / issuedCount;
    await Promise.all(
      otherUserIds.slice(0, issuedCount).map((userId, index) =>
        redeemOffer(context, offer, {
          userId,
          time: pickTime(
            `${offerId} ${index}`,
            firstDay + Math.floor((index + 0.5) * daysPerCode),
          ),
          // Spreads the scannedCount scans evenly over the indexes.
          isScanned: (index * scannedCount) % issuedCount < scannedCount,
        }),
      ),
    );
  }
  for (const [offerId, day, isScanned] of TEST_USER_CODES) {
    await redeemOffer(context, findDefinition(OFFERS, offerId), {
      userId: testUserId,
      time: pickTime(offerId, day),
      isScanned,
    });
  }
}

async function createVotes(
  {otherUserIds, testUserId, createClient, pickTime}: ActivityContext,
  {id: pollId, options, publishDay, endDay}: PollDefinition,
): Promise<void> {
  const optionIds = options.flatMap(([label, voteCount]) =>
    Array<string>(voteCount).fill(createSlug(label)),
  );
  const votes = [
    ...otherUserIds.map((userId, index) => ({
      userId,
      optionId: optionIds[index],
    })),
    {userId: testUserId, optionId: TEST_USER_VOTES[pollId]},
  ];
  for (const {userId, optionId} of votes) {
    if (optionId) {
      const time = pickTime(userId, publishDay ?? 0, endDay);
      await createClient(userId, time).call('vote', {pollId, optionId});
    }
  }
}

async function createEntries(
  {editorId, otherUserIds, testUserId, createClient, pickTime}: ActivityContext,
  {contestId, entryCount, answers = [], testUserEntry, draw}: EntryHistory,
): Promise<void> {
  const {startDay, endDay} = findDefinition(CONTESTS, contestId);
  const entries = otherUserIds.slice(0, entryCount).map((userId, index) => ({
    userId,
    answer: answers[index % answers.length],
  }));
  if (testUserEntry) {
    entries.push({userId: testUserId, answer: testUserEntry.answer});
  }
  for (const {userId, answer} of entries) {
    await createClient(userId, pickTime(userId, startDay, endDay)).call(
      'enterContest',
      {contestId, answer, consent: true},
    );
  }
  if (draw) {
    const editor = createClient(
      editorId,
      pickTime(contestId, endDay + DRAW_DELAY_DAYS),
    );
    await editor.call('setEntriesExcluded', {
      contestId,
      userIds: entries
        .filter(({answer}) => answer !== draw.correctAnswer)
        .map(({userId}) => userId),
      isExcluded: true,
    });
    await editor.call('drawWinners', {
      contestId,
      winnerCount: draw.winnerCount,
    });
  }
}

/** Creates the codes, scans, votes, entries and draws of the last 30 days. */
export async function createDemoActivity(
  context: ActivityContext,
): Promise<void> {
  await Promise.all([
    createRedemptions(context),
    ...POLLS.map(poll => createVotes(context, poll)),
    ...ENTRY_HISTORY.map(history => createEntries(context, history)),
  ]);
}
