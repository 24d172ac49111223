import {Alert, Button, LinearProgress, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {SectionCard} from '../../shared/components/SectionCard';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {describeImportError} from './describeProblems';

interface ImportProgressCardProps {
  processedCount: number;
  rowCount: number;
  error: Error | null;
  onResume: () => void;
  onBack: () => void;
}

export function ImportProgressCard({
  processedCount,
  rowCount,
  error,
  onResume,
  onBack,
}: ImportProgressCardProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const progressText = translate('imports.send.progress', {
    processedCount: formatNumber(processedCount),
    rowCount: formatNumber(rowCount),
  });

  return (
    <SectionCard
      title={translate(
        error ? 'imports.send.interrupted' : 'imports.send.running',
      )}
      description={progressText}>
      <LinearProgress
        aria-label={progressText}
        variant={processedCount > 0 || error ? 'determinate' : 'indeterminate'}
        value={(100 * processedCount) / rowCount}
      />
      {error && (
        <>
          <Alert severity="error">
            {describeImportError(translate, error)}
          </Alert>
          <Stack direction="row" sx={{justifyContent: 'flex-end', gap: 1}}>
            <Button onClick={onBack}>{translate('common.back')}</Button>
            <Button variant="contained" onClick={onResume}>
              {translate('imports.send.resume')}
            </Button>
          </Stack>
        </>
      )}
    </SectionCard>
  );
}
