import type {ReactElement} from 'react';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useCachedListItem} from '@/shared/api/useCachedListItem';
import {DetailStateView} from '@/shared/components/DetailStateView';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {ContestDetail} from '../components/ContestDetail';

export function ContestDetailScreen({
  route,
}: RootScreenProps<'ContestDetail'>): ReactElement {
  const {contestId} = route.params;
  // Always reloaded, so that it is never older than the result that "My entries" shows.
  const query = useApiQuery(
    'getContest',
    {contestId},
    {staleTime: 0, fallbackData: useCachedListItem('listContests', contestId)},
  );

  return (
    <DetailStateView query={query}>
      {contest => (
        <ContestDetail contest={contest} updatedAt={query.updatedAt} />
      )}
    </DetailStateView>
  );
}
