import type {Statistics} from '@zuckerl/contracts';
import {addCalendarDays, getViennaDate} from '@zuckerl/contracts/viennaTime';
import {queryPublished} from '../content/visibility';
import type {ServerContext} from '../core/serverContext';

const ENDING_SOON_DAY_COUNT = 7;
const MAX_ENDING_OFFER_COUNT = 10;
/** Firestore cannot query for a missing `drawnAt`, so this many of the latest ended contests are checked. */
const CHECKED_CONTEST_COUNT = 100;

export async function readOffersEndingSoon(
  context: ServerContext,
): Promise<Statistics['offersEndingSoon']> {
  const currentDate = getViennaDate(context.getCurrentTime());
  const {docs} = await queryPublished(context, 'offers')
    .where('validTo', '>=', currentDate)
    .where('validTo', '<=', addCalendarDays(currentDate, ENDING_SOON_DAY_COUNT))
    .orderBy('validTo')
    .orderBy('publishedAt')
    .limit(MAX_ENDING_OFFER_COUNT)
    .get();
  return docs
    .map(document => document.data())
    .map(({id, title, partnerName, validTo}) => ({
      id,
      title,
      partnerName,
      validTo,
    }));
}

export async function readContestsAwaitingDraw(
  context: ServerContext,
): Promise<Statistics['contestsAwaitingDraw']> {
  const {docs} = await queryPublished(context, 'contests')
    .where('endsAt', '<=', context.getCurrentTime().toISOString())
    .orderBy('endsAt', 'desc')
    .orderBy('publishedAt', 'desc')
    .limit(CHECKED_CONTEST_COUNT)
    .get();
  return docs
    .map(document => document.data())
    .filter(contest => !contest.drawnAt)
    .map(({id, title, endsAt, drawAt}) => ({id, title, endsAt, drawAt}))
    .sort((first, second) => first.drawAt.localeCompare(second.drawAt));
}
