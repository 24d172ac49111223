import {Alert, Button, LinearProgress, Typography} from '@mui/material';
import type {PushCampaign} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Link, useParams} from 'react-router-dom';
import {
  useCallableMutation,
  useCallableQuery,
} from '../../shared/api/useCallable';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {MetricTiles} from '../../shared/components/MetricTiles';
import {PageHeader} from '../../shared/components/PageHeader';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {SectionCard} from '../../shared/components/SectionCard';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {getPollInterval, getProgressPercentage} from './campaignProgress';
import {CampaignTags} from './CampaignTags';
import {PreviewLayout} from './PreviewLayout';

function CampaignFailure({
  campaign,
  onSettled,
}: {
  campaign: PushCampaign;
  onSettled: () => Promise<unknown>;
}): ReactElement {
  const translate = useMessages();
  const {
    mutate: resumeCampaign,
    error,
    isPending,
  } = useCallableMutation('resumePushCampaign', {onSettled});

  return (
    <>
      <Alert severity="error">
        {translate('pushes.campaign.interrupted')}
        <Typography
          lang="en"
          variant="caption"
          component="p"
          sx={{mt: 0.5, fontFamily: 'monospace', overflowWrap: 'anywhere'}}>
          {campaign.failureMessage}
        </Typography>
      </Alert>
      <ErrorAlert
        error={error}
        reasonMessages={{closed: translate('pushes.audience.closed')}}
      />
      <Button
        variant="contained"
        loading={isPending}
        onClick={() => resumeCampaign({campaignId: campaign.id})}
        sx={{alignSelf: 'flex-end'}}>
        {translate('pushes.campaign.resume')}
      </Button>
    </>
  );
}

export function CampaignPage(): ReactElement {
  const translate = useMessages();
  const {formatDateTime, formatNumber} = useFormatters();
  const {campaignId = ''} = useParams();
  const query = useCallableQuery(
    'getPushCampaign',
    {campaignId},
    {
      refetchInterval: ({state}) =>
        getPollInterval(state.data ? [state.data] : []),
    },
  );

  return (
    <>
      <PageHeader
        title={query.data?.title ?? translate('pushes.title')}
        backPath="/pushes"
        actions={
          query.data && (
            <Button
              component={Link}
              to={`/${query.data.collectionName}/${query.data.recordId}`}
              variant="outlined">
              {translate(`pushes.campaign.open.${query.data.collectionName}`)}
            </Button>
          )
        }
      />
      <QueryStateView query={query}>
        {campaign => (
          <PreviewLayout title={campaign.title} message={campaign.message}>
            <ErrorAlert error={query.error} onRetry={query.refetch} />
            <SectionCard
              title={translate('pushes.campaign.progress')}
              description={formatDateTime(campaign.createdAt)}
              actions={<CampaignTags campaign={campaign} />}>
              <LinearProgress
                aria-label={translate('pushes.campaign.progress')}
                variant="determinate"
                color={campaign.status === 'completed' ? 'success' : 'primary'}
                value={getProgressPercentage(campaign)}
              />
              {campaign.status === 'failed' && (
                <CampaignFailure
                  campaign={campaign}
                  onSettled={() => query.refetch()}
                />
              )}
            </SectionCard>
            <MetricTiles
              metrics={[
                {
                  label: translate('pushes.campaign.audience'),
                  value: formatNumber(campaign.audienceSize),
                },
                {
                  label: translate('pushes.campaign.sent'),
                  value: formatNumber(campaign.sentCount),
                },
                {
                  label: translate('pushes.campaign.failed'),
                  value: formatNumber(campaign.failedCount),
                },
              ]}
            />
          </PreviewLayout>
        )}
      </QueryStateView>
    </>
  );
}
