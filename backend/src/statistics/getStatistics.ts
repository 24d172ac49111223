import {
  STATISTICS_DAY_COUNT,
  type CodeCounts,
  type ContentRecords,
  type Statistics,
} from '@zuckerl/contracts';
import {addCalendarDays, getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {Firestore} from 'firebase-admin/firestore';
import {getContentCollection} from '../content/contentStore';
import type {ServerContext} from '../core/serverContext';
import {readCodeTotals} from './dailyCounters';
import {
  readContestsAwaitingDraw,
  readOffersEndingSoon,
} from './editorReminders';

const RANKING_LENGTHS = {offers: 10, partners: 200};

/** Reads the records with the most issued codes, in descending order. */
async function readRanking<Name extends keyof typeof RANKING_LENGTHS>(
  firestore: Firestore,
  collectionName: Name,
  countsById: Map<string, CodeCounts>,
): Promise<{record: ContentRecords[Name]; counts: CodeCounts}[]> {
  const ranking = [...countsById]
    .sort(
      ([, first], [, second]) =>
        second.issuedCount - first.issuedCount ||
        second.scannedCount - first.scannedCount,
    )
    .slice(0, RANKING_LENGTHS[collectionName]);
  if (ranking.length === 0) {
    return [];
  }
  const collection = getContentCollection(firestore, collectionName);
  const snapshots = await firestore.getAll(
    ...ranking.map(([recordId]) => collection.doc(recordId)),
  );
  // Content is archived and never deleted, so every counted record exists.
  return ranking.map(([, counts], index) => ({
    record: snapshots[index]?.data() as ContentRecords[Name],
    counts,
  }));
}

export async function getStatistics(
  context: ServerContext,
): Promise<Statistics> {
  const {firestore, getCurrentTime} = context;
  const firstDate = addCalendarDays(
    getViennaDate(getCurrentTime()),
    1 - STATISTICS_DAY_COUNT,
  );
  const [totals, offersEndingSoon, contestsAwaitingDraw] = await Promise.all([
    readCodeTotals(firestore, firstDate),
    readOffersEndingSoon(context),
    readContestsAwaitingDraw(context),
  ]);
  const [offerRanking, partnerRanking] = await Promise.all([
    readRanking(firestore, 'offers', totals.byOfferId),
    readRanking(firestore, 'partners', totals.byPartnerId),
  ]);
  return {
    days: Array.from({length: STATISTICS_DAY_COUNT}, (_, dayIndex) => {
      const date = addCalendarDays(firstDate, dayIndex);
      return {
        date,
        issuedCount: 0,
        scannedCount: 0,
        ...totals.byDate.get(date),
      };
    }),
    topOffers: offerRanking.map(({record, counts}) => ({
      offerId: record.id,
      title: record.title,
      partnerName: record.partnerName,
      ...counts,
    })),
    partners: partnerRanking.map(({record, counts}) => ({
      partnerId: record.id,
      name: record.name,
      ...counts,
    })),
    offersEndingSoon,
    contestsAwaitingDraw,
  };
}
