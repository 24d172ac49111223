import {Alert} from '@mui/material';
import {integerField, LIMITS} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {object} from 'yup';
import {useCallableMutation} from '../../shared/api/useCallable';
import {ConfirmDialog} from '../../shared/components/ConfirmDialog';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {FormTextField} from '../../shared/forms/FormTextField';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {useDrawReload} from './useEntrants';

interface DrawDialogProps {
  contestId: string;
  eligibleCount: number;
  onClose: () => void;
}

export function DrawDialog({
  contestId,
  eligibleCount,
  onClose,
}: DrawDialogProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const schema = object({
    winnerCount: integerField
      .min(1)
      .max(Math.min(eligibleCount, LIMITS.winnerCount))
      .required(),
  });
  const form = useForm({
    defaultValues: {winnerCount: '1'},
    resolver: useSchemaResolver<{winnerCount: string}>(schema),
  });
  const {
    mutate: drawWinners,
    error,
    isPending,
  } = useCallableMutation('drawWinners', {onSettled: useDrawReload(contestId)});

  return (
    <FormProvider {...form}>
      <ConfirmDialog
        title={translate('draws.draw.confirmTitle')}
        description={translate('draws.draw.confirmDescription', {
          smart_count: eligibleCount,
          count: formatNumber(eligibleCount),
        })}
        confirmLabel={translate('draws.draw.confirm')}
        isPending={isPending}
        onConfirm={form.handleSubmit(values =>
          drawWinners({contestId, ...schema.cast(values)}),
        )}
        onCancel={onClose}>
        <FormTextField
          name="winnerCount"
          autoFocus
          autoComplete="off"
          label={translate('draws.draw.winnerCount')}
          slotProps={{htmlInput: {inputMode: 'numeric'}}}
        />
        <Alert severity="info">{translate('draws.draw.warning')}</Alert>
        <ErrorAlert error={error} />
      </ConfirmDialog>
    </FormProvider>
  );
}
