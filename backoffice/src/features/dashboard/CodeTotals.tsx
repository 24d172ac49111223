import type {Statistics} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {MetricTiles} from '../../shared/components/MetricTiles';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {getScanRate, sumCodeCounts} from './scanRate';

export function CodeTotals({days}: Pick<Statistics, 'days'>): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const totalCounts = sumCodeCounts(days);
  const todaysCounts = sumCodeCounts(days.slice(-1));

  return (
    <MetricTiles
      metrics={[
        {
          label: translate('dashboard.issued'),
          value: formatNumber(totalCounts.issuedCount),
          caption: translate('dashboard.today', {
            count: formatNumber(todaysCounts.issuedCount),
          }),
        },
        {
          label: translate('dashboard.scanned'),
          value: formatNumber(totalCounts.scannedCount),
          caption: translate('dashboard.today', {
            count: formatNumber(todaysCounts.scannedCount),
          }),
        },
        {
          label: translate('dashboard.scanRate'),
          value: `${getScanRate(totalCounts)}%`,
          caption: translate('dashboard.scanRateCaption'),
        },
      ]}
    />
  );
}
