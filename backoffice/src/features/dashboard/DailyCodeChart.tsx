import {Box, Stack, Typography, useTheme} from '@mui/material';
import type {Statistics} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';
import {SectionCard} from '../../shared/components/SectionCard';
import {StatusMessage} from '../../shared/components/StatusMessage';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import ticketsUrl from '../../shared/illustrations/admission-tickets.webp';

export function DailyCodeChart({days}: Pick<Statistics, 'days'>): ReactElement {
  const translate = useMessages();
  const {formatDate, formatNumber} = useFormatters();
  const {brand} = useTheme().palette;
  const title = translate('dashboard.chart.title');
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: {fill: brand.textSecondary, fontSize: 12},
  };
  const series = [
    {
      dataKey: 'issuedCount',
      name: translate('dashboard.issued'),
      fill: brand.secondary,
    },
    {
      dataKey: 'scannedCount',
      name: translate('dashboard.scanned'),
      fill: brand.primary,
    },
  ];
  const labelledDays = days.map(day => ({...day, label: formatDate(day.date)}));

  if (days.every(day => day.issuedCount === 0)) {
    return (
      <SectionCard title={title}>
        <StatusMessage
          illustrationUrl={ticketsUrl}
          title={translate('dashboard.chart.emptyTitle')}
          description={translate('dashboard.chart.emptyDescription')}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard
      title={title}
      description={translate('dashboard.chart.description')}
      actions={
        <Stack direction="row" sx={{flexWrap: 'wrap', columnGap: 2}}>
          {series.map(({name, fill}) => (
            <Stack
              key={name}
              direction="row"
              sx={{alignItems: 'center', gap: 0.75}}>
              <Box
                sx={{width: 12, height: 12, borderRadius: '4px', bgcolor: fill}}
              />
              <Typography variant="caption">{name}</Typography>
            </Stack>
          ))}
        </Stack>
      }>
      <BarChart
        responsive
        width="100%"
        height={260}
        data={labelledDays}
        barGap={0}
        barCategoryGap="16%"
        aria-label={title}>
        <CartesianGrid vertical={false} stroke={brand.divider} />
        <XAxis {...axisProps} dataKey="label" minTickGap={48} />
        <YAxis
          {...axisProps}
          width="auto"
          allowDecimals={false}
          tickFormatter={formatNumber}
        />
        <Tooltip
          separator=": "
          cursor={{fill: brand.surfaceMuted, strokeWidth: 0}}
          formatter={count => formatNumber(Number(count))}
          contentStyle={{
            border: 0,
            borderRadius: 12,
            backgroundColor: brand.inverseSurface,
            color: brand.onInverseSurface,
            fontSize: 13,
          }}
          labelStyle={{fontWeight: 600}}
          itemStyle={{padding: 0, color: brand.onInverseSurface}}
        />
        {series.map(barProps => (
          <Bar key={barProps.dataKey} {...barProps} radius={[4, 4, 0, 0]} />
        ))}
      </BarChart>
    </SectionCard>
  );
}
