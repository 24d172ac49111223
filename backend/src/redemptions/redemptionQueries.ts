import type {
  CallableInput,
  CountedPage,
  Redemption,
  Scan,
} from '@zuckerl/contracts';
import {getViennaDate, getViennaDayStart} from '@zuckerl/contracts/viennaTime';
import {createNotFoundRefusal} from '../content/visibility';
import type {CallContext} from '../core/endpoint';
import {readCountedPage} from '../core/paging';
import {
  convertToRedemption,
  convertToScan,
  type UsedRedemption,
} from './redemptionResponses';
import {getRedemptionCollection} from './redemptionStore';

export async function getRedemption(
  {firestore, caller, getCurrentTime}: CallContext<'getRedemption'>,
  {redemptionId}: CallableInput<'getRedemption'>,
): Promise<Redemption> {
  const redemption = (
    await getRedemptionCollection(firestore).doc(redemptionId).get()
  ).data();
  if (redemption?.userId !== caller.userId) {
    throw createNotFoundRefusal('redemptions', redemptionId);
  }
  return convertToRedemption(redemption, caller.userId, getCurrentTime());
}

export async function listRedemptions(
  {firestore, caller, getCurrentTime}: CallContext<'listRedemptions'>,
  {cursor}: CallableInput<'listRedemptions'>,
): Promise<CountedPage<Redemption>> {
  const page = await readCountedPage(
    getRedemptionCollection(firestore).where('userId', '==', caller.userId),
    {sortFields: ['createdAt'], direction: 'desc', cursor},
  );
  const currentTime = getCurrentTime();
  return {
    ...page,
    items: page.items.map(redemption =>
      convertToRedemption(redemption, caller.userId, currentTime),
    ),
  };
}

export async function listTodaysScans(
  {firestore, caller, getCurrentTime}: CallContext<'listTodaysScans'>,
  {cursor}: CallableInput<'listTodaysScans'>,
): Promise<CountedPage<Scan>> {
  const dayStart = getViennaDayStart(getViennaDate(getCurrentTime()));
  const page = await readCountedPage(
    getRedemptionCollection(firestore)
      .where('partnerId', '==', caller.partnerId)
      .where('usedAt', '>=', dayStart.toISOString()),
    {sortFields: ['usedAt'], direction: 'desc', cursor},
  );
  return {...page, items: (page.items as UsedRedemption[]).map(convertToScan)};
}
