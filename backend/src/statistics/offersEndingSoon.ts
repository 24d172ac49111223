import type {Statistics} from '@zuckerl/contracts';
import {addCalendarDays, getViennaDate} from '@zuckerl/contracts/viennaTime';
import {cacheContentQuery} from '../content/cacheContentQuery';
import {queryPublished} from '../content/visibility';
import type {ServerContext} from '../core/serverContext';

const ENDING_SOON_DAY_COUNT = 7;
const MAX_ENDING_OFFER_COUNT = 10;

async function readOffersEndingSoon(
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

export const loadOffersEndingSoon = cacheContentQuery(
  'offers',
  readOffersEndingSoon,
);
