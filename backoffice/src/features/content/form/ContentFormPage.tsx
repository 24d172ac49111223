import {useQuery} from '@tanstack/react-query';
import type {ContentCollectionName, ContentRecord} from '@zuckerl/contracts';
import type {ReactElement, ReactNode} from 'react';
import {useDataProvider} from 'react-admin';
import {useParams, useSearchParams} from 'react-router-dom';
import {ListSkeleton} from '../../../shared/components/ListSkeleton';
import {PageHeader} from '../../../shared/components/PageHeader';
import {QueryStateView} from '../../../shared/components/QueryStateView';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentForm} from './ContentForm';

interface ContentFormPageProps {
  collectionName: ContentCollectionName;
}

interface RecordLoaderProps extends ContentFormPageProps {
  id: string;
  children: (record: ContentRecord) => ReactNode;
}

/** Not `useGetOne`: react-admin fills its cache with list items, which lack an offer's branches. */
function RecordLoader({
  collectionName,
  id,
  children,
}: RecordLoaderProps): ReactElement {
  const translate = useMessages();
  const dataProvider = useDataProvider();
  const query = useQuery({
    queryKey: ['formRecord', collectionName, id],
    queryFn: () => dataProvider.getOne<ContentRecord>(collectionName, {id}),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <>
      {!query.data && (
        <PageHeader
          title={translate(`pages.${collectionName}`)}
          backPath={`/${collectionName}`}
        />
      )}
      <QueryStateView
        query={query}
        skeleton={<ListSkeleton rowCount={3} rowHeight={220} />}>
        {({data}) => children(data)}
      </QueryStateView>
    </>
  );
}

/** Edits the record `:id`, duplicates the record `?sourceId`, or else creates one. */
export default function ContentFormPage({
  collectionName,
}: ContentFormPageProps): ReactElement {
  const {id} = useParams();
  const [searchParams] = useSearchParams();
  const sourceId = id ?? searchParams.get('sourceId');

  if (!sourceId) {
    return <ContentForm collectionName={collectionName} isNew />;
  }
  return (
    <RecordLoader
      key={`${id}/${sourceId}`}
      collectionName={collectionName}
      id={sourceId}>
      {record => (
        <ContentForm
          collectionName={collectionName}
          sourceRecord={record}
          isNew={!id}
        />
      )}
    </RecordLoader>
  );
}
