import {staffInvitationSchema, type CallableInput} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {ConfirmDialog} from '../../shared/components/ConfirmDialog';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {FormTextField} from '../../shared/forms/FormTextField';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useLanguage, useMessages} from '../../shared/i18n/useMessages';
import {RoleFields} from './RoleFields';
import {useInvitation} from './useInvitation';

type Invitation = CallableInput<'inviteStaff'>;

export function InvitationDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const translate = useMessages();
  const language = useLanguage();
  const form = useForm<Invitation>({
    defaultValues: {email: '', role: 'partner', partnerId: '', language},
    resolver: useSchemaResolver(staffInvitationSchema),
  });
  const {mutate: inviteStaff, error, isPending} = useInvitation();

  return (
    <FormProvider {...form}>
      <ConfirmDialog
        title={translate('staff.invitation.title')}
        description={translate('staff.invitation.description')}
        confirmLabel={translate('staff.invitation.send')}
        isPending={isPending}
        onConfirm={form.handleSubmit(invitation =>
          inviteStaff(invitation, {onSuccess: onClose}),
        )}
        onCancel={onClose}>
        <FormTextField
          name="email"
          type="email"
          autoFocus
          autoComplete="off"
          label={translate('common.email')}
        />
        <RoleFields />
        <ErrorAlert
          error={error}
          reasonMessages={{
            'not-verified': translate('staff.invitation.notVerified'),
          }}
        />
      </ConfirmDialog>
    </FormProvider>
  );
}
