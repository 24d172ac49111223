import {Alert, Button, Card} from '@mui/material';
import type {ContentCollectionName, ContentListItem} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Pagination, useListContext} from 'react-admin';
import {QueryStateView} from '../../../shared/components/QueryStateView';
import {StatusMessage} from '../../../shared/components/StatusMessage';
import {describeError} from '../../../shared/i18n/describeErrors';
import {useMessages} from '../../../shared/i18n/useMessages';
import magnifierUrl from '../../../shared/illustrations/magnifying-glass-tilted-left.webp';
import {ContentTable} from './ContentTable';

function EmptyList(): ReactElement {
  const translate = useMessages();
  const {filterValues, setFilters} = useListContext();

  if (Object.keys(filterValues).length === 0) {
    return (
      <StatusMessage
        title={translate('content.list.emptyTitle')}
        description={translate('content.list.emptyDescription')}
      />
    );
  }
  return (
    <StatusMessage
      illustrationUrl={magnifierUrl}
      title={translate('content.list.noMatchTitle')}
      description={translate('content.list.noMatchDescription')}
      action={
        <Button variant="outlined" onClick={() => setFilters({})}>
          {translate('content.list.clearFilters')}
        </Button>
      }
    />
  );
}

export function ListResults({
  collectionName,
}: {
  collectionName: ContentCollectionName;
}): ReactElement {
  const translate = useMessages();
  const list = useListContext<ContentListItem>();

  return (
    <QueryStateView query={list}>
      {records => (
        <>
          {list.error && (
            <Alert severity="error" sx={{mb: 2}}>
              {describeError(translate, list.error)}
            </Alert>
          )}
          <Card aria-busy={list.isFetching}>
            {records.length === 0 ? (
              <EmptyList />
            ) : (
              <>
                <ContentTable collectionName={collectionName} />
                <Pagination rowsPerPageOptions={[]} />
              </>
            )}
          </Card>
        </>
      )}
    </QueryStateView>
  );
}
