import Add from '@mui/icons-material/Add';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {Button} from '@mui/material';
import {
  IMPORT_KINDS,
  PAGE_SIZE,
  type ContentCollectionName,
} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {ListBase, type SortPayload} from 'react-admin';
import {Link} from 'react-router-dom';
import {PageHeader} from '../../../shared/components/PageHeader';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ListFilters} from './ListFilters';
import {ListResults} from './ListResults';

/** ListResults shows a failure in place, instead of react-admin's notification. */
const QUERY_OPTIONS = {onError: () => undefined};
const NAME_ORDER = {field: 'name', order: 'ASC'} as const;
const DEFAULT_SORTS: Partial<Record<ContentCollectionName, SortPayload>> = {
  cities: NAME_ORDER,
  partners: NAME_ORDER,
};

export default function ContentListPage({
  collectionName,
}: {
  collectionName: ContentCollectionName;
}): ReactElement {
  const translate = useMessages();

  return (
    <ListBase
      sort={DEFAULT_SORTS[collectionName]}
      perPage={PAGE_SIZE}
      queryOptions={QUERY_OPTIONS}>
      <PageHeader
        title={translate(`pages.${collectionName}`)}
        description={translate(`collections.${collectionName}.description`)}
        actions={
          <>
            {IMPORT_KINDS.some(kind => kind === collectionName) && (
              <Button
                component={Link}
                to={`/import?kind=${collectionName}`}
                variant="outlined"
                startIcon={<UploadFileOutlined />}>
                {translate('content.actions.import')}
              </Button>
            )}
            <Button
              component={Link}
              to={`/${collectionName}/create`}
              variant="contained"
              startIcon={<Add />}>
              {translate(`collections.${collectionName}.create`)}
            </Button>
          </>
        }
      />
      <ListFilters collectionName={collectionName} />
      <ListResults collectionName={collectionName} />
    </ListBase>
  );
}
