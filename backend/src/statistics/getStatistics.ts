import {
  STATISTICS_DAY_COUNT,
  type CodeCounts,
  type Partner,
  type Statistics,
} from '@zuckerl/contracts';
import {addCalendarDays, getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {Firestore} from 'firebase-admin/firestore';
import {joinContent} from '../content/contentStore';
import {loadEditorCatalog} from '../content/editorCatalog';
import type {ServerContext} from '../core/serverContext';
import {loadCodeTotals} from './codeTotals';
import {loadContestsAwaitingDraw} from './contestsAwaitingDraw';
import {loadOffersEndingSoon} from './offersEndingSoon';

const TOP_OFFER_COUNT = 10;
const TOP_PARTNER_COUNT = 200;

function compareMostIssuedFirst(first: CodeCounts, second: CodeCounts): number {
  return (
    second.issuedCount - first.issuedCount ||
    second.scannedCount - first.scannedCount
  );
}

async function readTopOffers(
  firestore: Firestore,
  countsByOfferId: Map<string, CodeCounts>,
): Promise<Statistics['topOffers']> {
  const ranking = [...countsByOfferId]
    .sort(([, first], [, second]) => compareMostIssuedFirst(first, second))
    .slice(0, TOP_OFFER_COUNT)
    .map(([offerId, counts]) => ({offerId, ...counts}));
  const rows = await joinContent(
    firestore,
    'offers',
    ranking,
    ({offerId}) => offerId,
  );
  return rows.map(([counts, {title, partnerName}]) => ({
    ...counts,
    title,
    partnerName,
  }));
}

function rankPartners(
  partners: readonly Partner[],
  countsByPartnerId: Map<string, CodeCounts>,
): Statistics['partners'] {
  return partners
    .flatMap(({id, name}) => {
      const counts = countsByPartnerId.get(id);
      return counts ? {partnerId: id, name, ...counts} : [];
    })
    .sort(compareMostIssuedFirst)
    .slice(0, TOP_PARTNER_COUNT);
}

export async function getStatistics(
  context: ServerContext,
): Promise<Statistics> {
  const {firestore, getCurrentTime} = context;
  const currentDate = getViennaDate(getCurrentTime());
  const firstDate = addCalendarDays(currentDate, 1 - STATISTICS_DAY_COUNT);
  const [totals, partnerCatalog, offersEndingSoon, contestsAwaitingDraw] =
    await Promise.all([
      loadCodeTotals(firestore, firstDate, currentDate),
      loadEditorCatalog(context, 'partners'),
      loadOffersEndingSoon(context),
      loadContestsAwaitingDraw(context),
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
    topOffers: await readTopOffers(firestore, totals.byOfferId),
    partners: rankPartners(partnerCatalog.getRecords(), totals.byPartnerId),
    offersEndingSoon,
    contestsAwaitingDraw,
  };
}
