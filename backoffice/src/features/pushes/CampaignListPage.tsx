import Add from '@mui/icons-material/Add';
import {Avatar, Box, Button, Card, Stack, Typography} from '@mui/material';
import type {PushCampaign} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {useApi} from '../../shared/api/servicesContext';
import {usePagedQuery} from '../../shared/api/usePagedQuery';
import {COLLECTION_ICONS} from '../../shared/components/collectionIcons';
import {DividedList} from '../../shared/components/DividedList';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {LoadMoreButton} from '../../shared/components/LoadMoreButton';
import {PageHeader} from '../../shared/components/PageHeader';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {RowText} from '../../shared/components/RowText';
import {StatusMessage} from '../../shared/components/StatusMessage';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import bellUrl from '../../shared/illustrations/bell.webp';
import {getPollInterval} from './campaignProgress';
import {CampaignTags} from './CampaignTags';

function CampaignRow({campaign}: {campaign: PushCampaign}): ReactElement {
  const translate = useMessages();
  const {formatDateTime, formatNumber} = useFormatters();
  const Icon = COLLECTION_ICONS[campaign.collectionName];

  return (
    <Box component="li" sx={{flexWrap: 'wrap'}}>
      <Avatar
        sx={{
          width: 48,
          height: 48,
          borderRadius: '12px',
          bgcolor: 'brand.primaryContainer',
          color: 'brand.primaryText',
        }}>
        <Icon
          titleAccess={translate(
            `pushes.collections.${campaign.collectionName}`,
          )}
        />
      </Avatar>
      <RowText
        title={campaign.title}
        caption={campaign.message}
        path={`/pushes/${campaign.id}`}
      />
      <Stack direction="row" sx={{gap: 1}}>
        <CampaignTags campaign={campaign} />
      </Stack>
      <Box sx={{minWidth: 132, ml: 'auto', textAlign: 'right'}}>
        <Typography variant="subtitle2">
          {translate('pushes.sentOfAudience', {
            sentCount: formatNumber(campaign.sentCount),
            audienceSize: formatNumber(campaign.audienceSize),
          })}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {formatDateTime(campaign.createdAt)}
        </Typography>
      </Box>
    </Box>
  );
}

export function CampaignListPage(): ReactElement {
  const translate = useMessages();
  const api = useApi();
  const query = usePagedQuery({
    queryKey: ['listPushCampaigns'],
    loadPage: (cursor?: string) => api.call('listPushCampaigns', {cursor}),
    refetchInterval: ({state}) =>
      getPollInterval(state.data?.pages[0]?.items ?? []),
  });

  return (
    <>
      <PageHeader
        title={translate('pushes.title')}
        description={translate('pushes.description')}
        actions={
          <Button
            component={Link}
            to="/pushes/create"
            variant="contained"
            startIcon={<Add />}>
            {translate('pushes.create')}
          </Button>
        }
      />
      <QueryStateView query={query}>
        {({items: campaigns}) => (
          <Stack sx={{gap: 2.5}}>
            <Card sx={{p: {xs: 2, sm: 3}}}>
              {campaigns.length === 0 ? (
                <StatusMessage
                  illustrationUrl={bellUrl}
                  title={translate('pushes.emptyTitle')}
                  description={translate('pushes.emptyDescription')}
                />
              ) : (
                <DividedList>
                  {campaigns.map(campaign => (
                    <CampaignRow key={campaign.id} campaign={campaign} />
                  ))}
                </DividedList>
              )}
            </Card>
            <ErrorAlert error={query.error} onRetry={query.refetch} />
            <LoadMoreButton
              label={translate('pushes.loadMore')}
              query={query}
            />
          </Stack>
        )}
      </QueryStateView>
    </>
  );
}
