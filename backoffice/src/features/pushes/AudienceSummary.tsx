import GroupOutlined from '@mui/icons-material/GroupOutlined';
import {Box, Stack, Typography} from '@mui/material';
import type {UseQueryResult} from '@tanstack/react-query';
import type {CallableResponse, PushTarget} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {ListSkeleton} from '../../shared/components/ListSkeleton';
import {Tag} from '../../shared/components/Tag';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';

interface AudienceSummaryProps extends Pick<PushTarget, 'collectionName'> {
  query: UseQueryResult<CallableResponse<'getPushAudience'>>;
}

export function AudienceSummary({
  collectionName,
  query: {data, error, refetch},
}: AudienceSummaryProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();

  if (error) {
    return (
      <ErrorAlert
        error={error}
        reasonMessages={{closed: translate('pushes.audience.closed')}}
        onRetry={refetch}
      />
    );
  }
  if (!data) {
    return <ListSkeleton rowCount={1} rowHeight={78} />;
  }
  return (
    <Stack
      role="status"
      direction="row"
      sx={{
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 2,
        p: 2,
        borderRadius: '16px',
        bgcolor: 'brand.primaryContainer',
      }}>
      <GroupOutlined color="primary" />
      <Box sx={{flex: '1 1 160px'}}>
        <Typography variant="h4" component="p">
          {translate('pushes.audience.size', {
            smart_count: data.audienceSize,
            count: formatNumber(data.audienceSize),
          })}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {translate(`pushes.audience.${collectionName}`)}{' '}
          {data.isEarlyAccess && translate('pushes.audience.earlyAccess')}
        </Typography>
      </Box>
      {data.isEarlyAccess && (
        <Tag tone="inverse">{translate('pushes.earlyAccess')}</Tag>
      )}
    </Stack>
  );
}
