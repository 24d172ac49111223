import {branchSchema} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {ConfirmDialog} from '../../../../shared/components/ConfirmDialog';
import {useSchemaResolver} from '../../../../shared/forms/useSchemaResolver';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {ContentField} from '../../fields/ContentField';
import {CoordinatesField} from '../../fields/CoordinatesField';
import {FieldRow} from '../../fields/FieldRow';
import {IntegerField} from '../../fields/IntegerField';
import type {BranchValues} from './offerFormSchema';

interface BranchDialogProps {
  /** Undefined for a new branch. */
  branch: BranchValues | undefined;
  onConfirm: (branch: BranchValues) => void;
  onCancel: () => void;
}

export function BranchDialog({
  branch,
  onConfirm,
  onCancel,
}: BranchDialogProps): ReactElement {
  const translate = useMessages();
  const form = useForm<BranchValues>({
    defaultValues: branch,
    resolver: useSchemaResolver(branchSchema),
  });

  return (
    <FormProvider {...form}>
      <ConfirmDialog
        maxWidth="sm"
        title={translate(branch ? 'branches.editTitle' : 'branches.add')}
        confirmLabel={translate('branches.apply')}
        onConfirm={form.handleSubmit(values =>
          onConfirm(branchSchema.cast(values)),
        )}
        onCancel={onCancel}>
        <ContentField name="name" autoFocus />
        <ContentField name="street" />
        <FieldRow>
          <IntegerField name="postcode" />
          <ContentField name="city" />
        </FieldRow>
        <CoordinatesField />
      </ConfirmDialog>
    </FormProvider>
  );
}
