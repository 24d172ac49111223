import type {Statistics} from '@zuckerl/contracts';
import {
  addCalendarDays,
  getViennaDate,
  getViennaDayEnd,
} from '@zuckerl/contracts/viennaTime';
import type {Firestore} from 'firebase-admin/firestore';
import {
  getContentCollection,
  getVersionDocument,
} from '../content/contentStore';
import {queryPublished} from '../content/visibility';
import type {ServerContext} from '../core/serverContext';

const ENDING_SOON_DAY_COUNT = 7;
const MAX_ENDING_OFFER_COUNT = 10;

type EndingOffers = Statistics['offersEndingSoon'];

const caches = new WeakMap<
  Firestore,
  {offers: EndingOffers; lastWriteTime: string | undefined; expiryTime: number}
>();

async function queryOffersEndingSoon(
  context: ServerContext,
  currentDate: string,
): Promise<EndingOffers> {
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

/** Without a write, the list changes only at midnight and when a scheduled offer is published. */
async function readExpiryTime(
  firestore: Firestore,
  currentTime: Date,
): Promise<number> {
  const {docs} = await getContentCollection(firestore, 'offers')
    .where('publishedAt', '>', currentTime.toISOString())
    .orderBy('publishedAt')
    .limit(1)
    .get();
  return Math.min(
    getViennaDayEnd(getViennaDate(currentTime)).getTime(),
    ...docs.map(document => Date.parse(String(document.get('publishedAt')))),
  );
}

export async function loadOffersEndingSoon(
  context: ServerContext,
): Promise<EndingOffers> {
  const {firestore, getCurrentTime} = context;
  const {updateTime} = await getVersionDocument(firestore, 'offers').get();
  const lastWriteTime = updateTime?.valueOf();
  const currentTime = getCurrentTime();
  const cache = caches.get(firestore);
  if (
    cache &&
    cache.lastWriteTime === lastWriteTime &&
    currentTime.getTime() < cache.expiryTime
  ) {
    return cache.offers;
  }
  const [offers, expiryTime] = await Promise.all([
    queryOffersEndingSoon(context, getViennaDate(currentTime)),
    readExpiryTime(firestore, currentTime),
  ]);
  caches.set(firestore, {offers, lastWriteTime, expiryTime});
  return offers;
}
