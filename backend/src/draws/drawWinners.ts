import {
  getContestStatus,
  type CallableInput,
  type Contest,
  type Draw,
} from '@zuckerl/contracts';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {readContentForUpdate, writeContent} from '../content/contentStore';
import {createNotFoundRefusal} from '../content/visibility';
import {getEntryDocument} from '../contests/entryStore';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {getDrawCollection, type StoredDraw} from './drawStore';
import {queryEntries} from './entrants';
import {requireDraw} from './getDraw';
import {mailWinners} from './notifyWinners';
import {pickRandomItems} from './pickRandomItems';

type DrawContext = CallContext<'drawWinners' | 'redrawWinner'>;

/** Reads the references of the entries that are neither excluded nor winners. */
async function readCandidates(
  firestore: Firestore,
  transaction: Transaction,
  contestId: string,
): Promise<DocumentReference[]> {
  const {docs} = await transaction.get(
    queryEntries(firestore, contestId)
      .where('isExcluded', '==', false)
      .where('isWinner', '==', false)
      .select(),
  );
  if (docs.length === 0) {
    throw createRefusal(
      'no-entries',
      `contest ${contestId} has no entry that can win`,
    );
  }
  return docs.map(document => document.ref);
}

function writeDraw(
  {firestore, caller}: DrawContext,
  transaction: Transaction,
  candidates: DocumentReference[],
  draw: Omit<StoredDraw, 'userId' | 'entryCount'>,
): void {
  const winners = pickRandomItems(candidates, draw.winnerCount);
  for (const winner of winners) {
    transaction.update(winner, {isWinner: true});
  }
  transaction.create(getDrawCollection(firestore).doc(), {
    ...draw,
    userId: caller.userId,
    entryCount: candidates.length,
    winnerCount: winners.length,
  });
}

/** Runs `selectWinners` in a transaction that locks the contest, then mails the new winners. */
async function runDraw(
  context: DrawContext,
  contestId: string,
  selectWinners: (transaction: Transaction, contest: Contest) => Promise<void>,
): Promise<Draw> {
  const drawnContest = await context.firestore.runTransaction(
    async transaction => {
      const contest = await readContentForUpdate(
        context.firestore,
        transaction,
        'contests',
        contestId,
      );
      if (!contest) {
        throw createNotFoundRefusal('contests', contestId);
      }
      await selectWinners(transaction, contest);
      return contest;
    },
  );
  try {
    await mailWinners(context, drawnContest);
  } catch (error) {
    // The draw is committed. A missing notifiedAt tells the editor to call notifyWinners.
    logger.warn(
      `mailing the winners of contest ${contestId} failed`,
      String(error),
    );
  }
  return requireDraw(context, contestId);
}

export function drawWinners(
  context: DrawContext,
  {contestId, winnerCount}: CallableInput<'drawWinners'>,
): Promise<Draw> {
  const {firestore, getCurrentTime} = context;
  return runDraw(context, contestId, async (transaction, contest) => {
    const status = getContestStatus(contest, getCurrentTime());
    if (status !== 'closed') {
      throw createRefusal(
        status === 'drawn' ? 'already-drawn' : 'not-closed',
        `contest ${contestId} has status ${status}`,
      );
    }
    const candidates = await readCandidates(firestore, transaction, contestId);
    const drawnAt = getCurrentTime().toISOString();
    await writeContent(firestore, transaction, 'contests', [
      {...contest, drawnAt},
    ]);
    writeDraw(context, transaction, candidates, {
      contestId,
      drawnAt,
      winnerCount,
    });
  });
}

export function redrawWinner(
  context: DrawContext,
  {contestId, userId, reason}: CallableInput<'redrawWinner'>,
): Promise<Draw> {
  const {firestore, getCurrentTime} = context;
  const replacedEntry = getEntryDocument(firestore, contestId, userId);
  return runDraw(context, contestId, async transaction => {
    if (!(await transaction.get(replacedEntry)).data()?.isWinner) {
      throw createRefusal(
        'conflict',
        `userId ${userId} is not a winner of contest ${contestId}`,
      );
    }
    const candidates = await readCandidates(firestore, transaction, contestId);
    transaction.update(replacedEntry, {
      isWinner: false,
      isExcluded: true,
      notifiedAt: FieldValue.delete(),
    });
    writeDraw(context, transaction, candidates, {
      contestId,
      drawnAt: getCurrentTime().toISOString(),
      winnerCount: 1,
      reason,
    });
  });
}
