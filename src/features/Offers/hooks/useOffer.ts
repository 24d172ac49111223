import {
  getDistanceMeters,
  truncateConditions,
  type Branch,
  type Coordinates,
  type OfferDetail,
  type OfferSummary,
} from '@zuckerl/contracts';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import type {QueryState} from '@/shared/api/queryState';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useCachedListItem} from '@/shared/api/useCachedListItem';
import {useSelectedCity} from '@/shared/cities/useCities';
import {
  selectSavedOffer,
  type StateWithSavedOffers,
} from '../reducers/savedOffersSlice';
import {isOfferExpired} from '../utils/isOfferExpired';
import {useExpiryClock} from './useExpiryClock';
import {useUserCoordinates} from './useUserCoordinates';

export interface LoadedOffer {
  summary: OfferSummary;
  /** Undefined while only a cached list item or a saved copy is known. */
  detail: OfferDetail | undefined;
  /** Nearest to the user, or else to the city, first. Without `detail` it holds at most one. */
  branches: Branch[];
}

function sortByDistance(branches: Branch[], origin: Coordinates): Branch[] {
  return branches
    .map(branch => ({branch, meters: getDistanceMeters(origin, branch)}))
    .sort((first, second) => first.meters - second.meters)
    .map(({branch}) => branch);
}

/** The heart stores the summary on the phone, so its size is bounded like a list item's. */
function createSummary(
  detail: OfferDetail,
  nearestBranch: Branch | undefined,
): OfferSummary {
  const {
    branches,
    conditions,
    redemptionCount,
    userRedemptionCount,
    ...fields
  } = detail;
  return {
    ...fields,
    conditions: truncateConditions(conditions),
    nearestBranch: nearestBranch ?? null,
    branchCount: branches.length,
  };
}

/** An offer that expired while cached is reported as `not-found`, as the server would. */
export function useOffer(offerId: string): QueryState<LoadedOffer> {
  const query = useApiQuery('getOffer', {offerId});
  const listItem = useCachedListItem('listOffers', offerId);
  const savedCopy = useSelector((state: StateWithSavedOffers) =>
    selectSavedOffer(state, offerId),
  );
  const city = useSelectedCity();
  const origin = useUserCoordinates().userCoordinates ?? city;
  const detail = query.data;
  const cachedSummary = listItem ?? savedCopy;

  const offer = useMemo((): LoadedOffer | undefined => {
    if (detail) {
      const branches = sortByDistance(detail.branches, origin);
      return {summary: createSummary(detail, branches[0]), detail, branches};
    }
    const branches = cachedSummary?.nearestBranch
      ? [cachedSummary.nearestBranch]
      : [];
    return cachedSummary && {summary: cachedSummary, detail, branches};
  }, [cachedSummary, detail, origin]);

  const currentTime = useExpiryClock(offer && [offer.summary]);
  const hasEnded =
    query.errorReason === 'not-found' ||
    (offer !== undefined && isOfferExpired(offer.summary, currentTime));
  return hasEnded
    ? {...query, data: undefined, errorReason: 'not-found'}
    : {...query, data: offer};
}
