import {Button, Stack} from '@mui/material';
import type {ContentCollectionName, ContentRecord} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {useCallableQuery} from '../../../shared/api/useCallable';
import {PageHeader} from '../../../shared/components/PageHeader';
import {useFormatters} from '../../../shared/i18n/formatters';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentStateTag} from '../../../shared/components/ContentStateTag';
import {getRecordTitle} from '../../../shared/api/getRecordTitle';
import {getPublicationStatus} from '../publication';
import {getRecordLinks} from '../recordLinks';

interface FormHeaderProps {
  collectionName: ContentCollectionName;
  record?: ContentRecord;
}

function PublicationSummary({
  collectionName,
  record,
}: Required<FormHeaderProps>): ReactElement {
  const translate = useMessages();
  const {formatDateTime} = useFormatters();
  // Only list items carry the state that the server derives.
  const {data} = useCallableQuery('listContentRecords', {
    collectionName,
    recordIds: [record.id],
  });
  const state = data?.items[0]?.contentState;

  return (
    <Stack
      direction="row"
      sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1, minHeight: 24}}>
      {state && <ContentStateTag state={state} />}
      {translate(`content.statuses.${getPublicationStatus(record)}`, {
        time: record.publishedAt
          ? formatDateTime(record.publishedAt)
          : undefined,
      })}
    </Stack>
  );
}

export function FormHeader({
  collectionName,
  record,
}: FormHeaderProps): ReactElement {
  const translate = useMessages();

  return (
    <PageHeader
      title={
        record
          ? getRecordTitle(record)
          : translate(`collections.${collectionName}.create`)
      }
      backPath={`/${collectionName}`}
      description={
        record && (
          <PublicationSummary collectionName={collectionName} record={record} />
        )
      }
      actions={
        record &&
        getRecordLinks(collectionName, record).map(({labelKey, Icon, path}) => (
          <Button
            key={path}
            component={Link}
            to={path}
            variant="outlined"
            startIcon={<Icon />}>
            {translate(labelKey)}
          </Button>
        ))
      }
    />
  );
}
