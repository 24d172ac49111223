import {Box, Stack} from '@mui/material';
import {STATISTICS_DAY_COUNT} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useCallableQuery} from '../../shared/api/useCallable';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {ListSkeleton} from '../../shared/components/ListSkeleton';
import {PageHeader} from '../../shared/components/PageHeader';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {useMessages} from '../../shared/i18n/useMessages';
import {CodeTotals} from './CodeTotals';
import {DailyCodeChart} from './DailyCodeChart';
import {PartnerScanRates} from './PartnerScanRates';
import {ContestsAwaitingDraw, OffersEndingSoon} from './Reminders';
import {TopOffers} from './TopOffers';

export default function DashboardPage(): ReactElement {
  const translate = useMessages();
  const query = useCallableQuery('getStatistics', {});

  return (
    <>
      <PageHeader
        title={translate('dashboard.title')}
        description={translate('dashboard.description', {
          dayCount: STATISTICS_DAY_COUNT,
        })}
      />
      <QueryStateView
        query={query}
        skeleton={<ListSkeleton rowCount={3} rowHeight={200} />}>
        {statistics => (
          <Stack sx={{gap: 2.5}}>
            <ErrorAlert error={query.error} onRetry={query.refetch} />
            <CodeTotals days={statistics.days} />
            <DailyCodeChart days={statistics.days} />
            <Box
              sx={{
                display: 'grid',
                gridTemplateColumns: {
                  xs: 'minmax(0, 1fr)',
                  lg: 'repeat(2, minmax(0, 1fr))',
                },
                gap: 2.5,
              }}>
              <ContestsAwaitingDraw
                contests={statistics.contestsAwaitingDraw}
              />
              <OffersEndingSoon offers={statistics.offersEndingSoon} />
              <TopOffers offers={statistics.topOffers} />
              <PartnerScanRates partners={statistics.partners} />
            </Box>
          </Stack>
        )}
      </QueryStateView>
    </>
  );
}
