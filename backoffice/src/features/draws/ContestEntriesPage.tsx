import type {Contest} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useParams} from 'react-router-dom';
import {useCallableQuery} from '../../shared/api/useCallable';
import {PageHeader} from '../../shared/components/PageHeader';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {useMessages} from '../../shared/i18n/useMessages';
import {ContestEntries} from './ContestEntries';

export default function ContestEntriesPage(): ReactElement {
  const translate = useMessages();
  const {id: recordId = ''} = useParams();
  const {data, error, refetch} = useCallableQuery('getContentRecord', {
    collectionName: 'contests',
    recordId,
  });
  const contest = data as Contest | undefined;

  return (
    <>
      <PageHeader
        title={contest?.title ?? translate('draws.title')}
        description={contest?.prize}
        backPath="/contests"
      />
      <QueryStateView query={{data: contest, error, refetch}}>
        {loadedContest => (
          <ContestEntries key={loadedContest.id} contest={loadedContest} />
        )}
      </QueryStateView>
    </>
  );
}
