import type {CallableInput} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {getCachedValue} from '../core/getCachedValue';
import type {CallContext} from '../core/endpoint';
import {readProfile} from '../profiles/profileStore';
import {isInEarlyAccess, isInPushAudience} from '../push/earlyAccess';
import {getCell} from './numberColumn';
import {loadOfferCatalog, type StoredOffer} from './offerCatalog';
import {OfferTable} from './offerTable';

export interface OfferMatches {
  table: OfferTable;
  /** By relevance for a query, and otherwise newest first. */
  offerIndexes: number[];
  /** The offers that the caller sees before their publication. */
  earlyAccessIndexes: Set<number>;
}

const tablesByOfferList = new WeakMap<readonly StoredOffer[], OfferTable>();

function findRequestedIndexes(
  table: OfferTable,
  {cityId, bounds, category, kind, offerIds}: CallableInput<'listOffers'>,
): number[] {
  let offerIndexes = table.findOfferIndexes({
    cityId: bounds || offerIds ? undefined : cityId,
    category,
    kind,
  });
  if (offerIds) {
    const requestedIndexes = new Set(
      offerIds.map(offerId => table.indexesById.get(offerId)),
    );
    offerIndexes = offerIndexes.filter(index => requestedIndexes.has(index));
  }
  if (bounds) {
    offerIndexes = offerIndexes.filter(
      index =>
        table.branchTable.findFirstBranchIndex(index, bounds) !== undefined,
    );
  }
  return offerIndexes;
}

/** Reads the caller's profile only when one of `unpublishedIndexes` is in early access. */
async function findEarlyAccessIndexes(
  {firestore, caller}: CallContext<'listOffers'>,
  table: OfferTable,
  unpublishedIndexes: number[],
  currentTime: Date,
): Promise<Set<number>> {
  const pushedIndexes = unpublishedIndexes.filter(index =>
    isInEarlyAccess(table.getOffer(index), currentTime),
  );
  const profile =
    pushedIndexes.length > 0
      ? await readProfile(firestore, caller.userId)
      : null;
  return new Set(
    pushedIndexes.filter(index =>
      isInPushAudience(profile, table.getOffer(index)),
    ),
  );
}

/** The offers that match `request` and that the caller may see now. */
export async function findOfferMatches(
  context: CallContext<'listOffers'>,
  request: CallableInput<'listOffers'>,
): Promise<OfferMatches> {
  const catalog = await loadOfferCatalog(context);
  const table = getCachedValue(
    tablesByOfferList,
    catalog.getRecords(),
    offers => new OfferTable(offers),
  );
  const currentTime = context.getCurrentTime();
  const currentTimeMs = currentTime.getTime();
  const currentDay = Date.parse(getViennaDate(currentTime));
  const isValid = (index: number): boolean =>
    getCell(table.firstDays, index) <= currentDay &&
    currentDay <= getCell(table.lastDays, index);
  const isPublished = (index: number): boolean =>
    getCell(table.publicationTimes, index) <= currentTimeMs;

  const validIndexes = findRequestedIndexes(table, request).filter(isValid);
  const earlyAccessIndexes = await findEarlyAccessIndexes(
    context,
    table,
    validIndexes.filter(index => !isPublished(index)),
    currentTime,
  );
  const visibleIndexes = validIndexes.filter(
    index => isPublished(index) || earlyAccessIndexes.has(index),
  );
  return {
    table,
    offerIndexes: catalog.filterByQuery(visibleIndexes, request.query),
    earlyAccessIndexes,
  };
}
