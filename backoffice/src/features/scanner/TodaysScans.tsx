import {Typography} from '@mui/material';
import {formatRedemptionCode} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useApi} from '../../shared/api/servicesContext';
import {usePagedQuery} from '../../shared/api/usePagedQuery';
import {DividedList} from '../../shared/components/DividedList';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {ListSkeleton} from '../../shared/components/ListSkeleton';
import {LoadMoreButton} from '../../shared/components/LoadMoreButton';
import {RowText} from '../../shared/components/RowText';
import {SectionCard} from '../../shared/components/SectionCard';
import {Tag} from '../../shared/components/Tag';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {TODAYS_SCANS_QUERY_KEY} from './useScanner';

export function TodaysScans(): ReactElement {
  const translate = useMessages();
  const {formatNumber, formatTime} = useFormatters();
  const api = useApi();
  const query = usePagedQuery({
    queryKey: TODAYS_SCANS_QUERY_KEY,
    loadPage: cursor => api.call('listTodaysScans', {cursor}),
  });
  const {items: scans = [], totalCount = 0} = query.data ?? {};

  return (
    <SectionCard
      title={translate('scanner.today.title')}
      actions={
        totalCount > 0 && <Tag tone="success">{formatNumber(totalCount)}</Tag>
      }>
      {query.isPending && <ListSkeleton rowCount={2} rowHeight={48} />}
      <ErrorAlert error={query.error} onRetry={query.refetch} />
      {query.isSuccess && scans.length === 0 && (
        <Typography color="textSecondary">
          {translate('scanner.today.empty')}
        </Typography>
      )}
      {scans.length > 0 && (
        <DividedList>
          {scans.map(({id, code, offer, usedAt}) => (
            <li key={id}>
              <RowText
                title={offer.title}
                caption={`${formatRedemptionCode(code)} · ${offer.discountText}`}
              />
              <Typography variant="subtitle2" color="textSecondary">
                {formatTime(usedAt)}
              </Typography>
            </li>
          ))}
        </DividedList>
      )}
      <LoadMoreButton
        label={translate('scanner.today.loadMore')}
        query={query}
      />
    </SectionCard>
  );
}
