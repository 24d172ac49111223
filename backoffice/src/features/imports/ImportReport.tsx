import CheckRounded from '@mui/icons-material/CheckRounded';
import {Alert, Avatar, Button, Card, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {MetricTiles} from '../../shared/components/MetricTiles';
import {SectionCard} from '../../shared/components/SectionCard';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {RowTable} from './RowTable';
import type {ImportProgress, ImportTarget} from './sendRows';

interface ImportReportProps {
  target: ImportTarget;
  result: ImportProgress;
  onRestart: () => void;
}

export function ImportReport({
  target: {kind, offerId},
  result: {createdCount, duplicateCount, rejectedRows},
  onRestart,
}: ImportReportProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const hasRejectedRows = rejectedRows.length > 0;

  return (
    <Stack sx={{gap: 2.5}}>
      <Card
        role="status"
        sx={{
          display: 'flex',
          alignItems: 'center',
          flexWrap: 'wrap',
          gap: 1.5,
          p: {xs: 2, sm: 3},
        }}>
        <Avatar
          sx={{bgcolor: 'brand.successContainer', color: 'brand.success'}}>
          <CheckRounded />
        </Avatar>
        <Typography variant="h3" component="h2" sx={{flex: '1 1 200px'}}>
          {translate('imports.result.title')}
        </Typography>
        <Button variant="outlined" onClick={onRestart}>
          {translate('imports.result.restart')}
        </Button>
        <Button
          component={Link}
          to={kind === 'branches' ? `/offers/${offerId}` : `/${kind}`}
          variant="contained">
          {translate(`imports.result.open.${kind}`)}
        </Button>
      </Card>
      <MetricTiles
        metrics={[
          {
            label: translate('imports.result.created'),
            value: formatNumber(createdCount),
            color: 'success',
          },
          {
            label: translate('imports.result.duplicates'),
            value: formatNumber(duplicateCount),
          },
          {
            label: translate('imports.result.rejected'),
            value: formatNumber(rejectedRows.length),
            color: hasRejectedRows ? 'error' : undefined,
          },
        ]}
      />
      {kind === 'branches' && createdCount > 0 && (
        <Alert severity="info">{translate('imports.result.checkCities')}</Alert>
      )}
      {hasRejectedRows && (
        <SectionCard
          title={translate('imports.result.rejectedTitle')}
          description={translate('imports.result.rejectedDescription')}>
          <RowTable kind={kind} rows={rejectedRows} />
        </SectionCard>
      )}
    </Stack>
  );
}
