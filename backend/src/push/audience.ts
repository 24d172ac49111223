import type {PushTarget, UserProfile} from '@zuckerl/contracts';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {countDocuments} from '../core/paging';
import {getProfileCollection} from '../profiles/profileStore';

/** FCM accepts at most 500 messages in one request. */
const PUSH_BATCH_SIZE = 500;
/** Firestore allows 30 `in` values, and 100 filters and sort orders; each city counts as 3 filters. */
const MAX_IN_VALUE_COUNT = 30;

export interface Audience extends Pick<PushTarget, 'collectionName'> {
  /** Empty for a contest and for a nationwide offer. */
  cityIds: string[];
}

export interface AudienceCursor {
  queryIndex: number;
  lastPushToken: string;
}

export const INITIAL_AUDIENCE_CURSOR: AudienceCursor = {
  queryIndex: 0,
  lastPushToken: '',
};

interface AudiencePage {
  profileDocuments: QueryDocumentSnapshot[];
  nextCursor: AudienceCursor | null;
}

/** The query form of `isInPushAudience`, as disjoint queries. A null token matches no string range. */
function buildAudienceQueries(
  firestore: Firestore,
  {collectionName, cityIds}: Audience,
  lastPushToken = '',
): Query<UserProfile>[] {
  const query = getProfileCollection(firestore)
    .where(
      collectionName === 'offers' ? 'pushCityOffers' : 'pushContests',
      '==',
      true,
    )
    .where('pushToken', '>', lastPushToken)
    .orderBy('pushToken');
  if (cityIds.length === 0) {
    return [query];
  }
  const uniqueCityIds = [...new Set(cityIds)];
  const queries: Query<UserProfile>[] = [];
  while (uniqueCityIds.length > 0) {
    queries.push(
      query.where('cityId', 'in', uniqueCityIds.splice(0, MAX_IN_VALUE_COUNT)),
    );
  }
  return queries;
}

export async function countAudience(
  firestore: Firestore,
  audience: Audience,
): Promise<number> {
  const counts = await Promise.all(
    buildAudienceQueries(firestore, audience).map(countDocuments),
  );
  return counts.reduce((total, count) => total + count, 0);
}

export async function readAudiencePage(
  firestore: Firestore,
  audience: Audience,
  {queryIndex, lastPushToken}: AudienceCursor,
): Promise<AudiencePage> {
  const queries = buildAudienceQueries(firestore, audience, lastPushToken);
  const snapshot = await queries[queryIndex]
    ?.select('pushToken', 'pushPlatform')
    .limit(PUSH_BATCH_SIZE)
    .get();
  const profileDocuments = snapshot?.docs ?? [];
  const lastDocumentOfFullPage = profileDocuments[PUSH_BATCH_SIZE - 1];
  if (lastDocumentOfFullPage) {
    return {
      profileDocuments,
      nextCursor: {
        queryIndex,
        lastPushToken: String(lastDocumentOfFullPage.get('pushToken')),
      },
    };
  }
  const hasNextQuery = queryIndex + 1 < queries.length;
  return {
    profileDocuments,
    nextCursor: hasNextQuery
      ? {queryIndex: queryIndex + 1, lastPushToken: ''}
      : null,
  };
}
