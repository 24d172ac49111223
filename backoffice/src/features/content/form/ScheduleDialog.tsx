import {instantField} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {object} from 'yup';
import {ConfirmDialog} from '../../../shared/components/ConfirmDialog';
import {useSchemaResolver} from '../../../shared/forms/useSchemaResolver';
import {useMessages} from '../../../shared/i18n/useMessages';
import {InstantField} from '../fields/InstantField';

const scheduleSchema = object({
  scheduledAt: instantField
    .required()
    .test(
      'future',
      '${path} must be in the future',
      instant => Date.parse(instant) > Date.now(),
    ),
});

interface ScheduleDialogProps {
  initialInstant: string;
  onSchedule: (instant: string) => void;
  onCancel: () => void;
}

export function ScheduleDialog({
  initialInstant,
  onSchedule,
  onCancel,
}: ScheduleDialogProps): ReactElement {
  const translate = useMessages();
  const form = useForm({
    defaultValues: {scheduledAt: initialInstant},
    resolver: useSchemaResolver<{scheduledAt: string}>(scheduleSchema),
  });

  return (
    <FormProvider {...form}>
      <ConfirmDialog
        title={translate('content.schedule.title')}
        description={translate('content.schedule.description')}
        confirmLabel={translate('content.actions.schedule')}
        onConfirm={form.handleSubmit(({scheduledAt}) =>
          onSchedule(scheduledAt),
        )}
        onCancel={onCancel}>
        <InstantField name="scheduledAt" />
      </ConfirmDialog>
    </FormProvider>
  );
}
