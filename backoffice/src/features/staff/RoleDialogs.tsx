import {staffInvitationSchema, type StaffMember} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useNotify} from 'react-admin';
import {FormProvider, useForm} from 'react-hook-form';
import {useCallableMutation} from '../../shared/api/useCallable';
import {ConfirmDialog} from '../../shared/components/ConfirmDialog';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useMessages} from '../../shared/i18n/useMessages';
import {RoleFields, type RoleValues} from './RoleFields';
import {useStaffReload} from './useStaffReload';

const roleSchema = staffInvitationSchema.pick(['role', 'partnerId']);

interface RoleDialogProps {
  member: StaffMember;
  onClose: () => void;
}

export function RoleChangeDialog({
  member: {userId, email, role, partnerId = ''},
  onClose,
}: RoleDialogProps): ReactElement {
  const translate = useMessages();
  const notify = useNotify();
  const form = useForm<RoleValues>({
    defaultValues: {role, partnerId},
    resolver: useSchemaResolver(roleSchema),
  });
  const {
    mutate: setUserRole,
    error,
    isPending,
  } = useCallableMutation('setUserRole', {
    onSuccess: () => notify(translate('staff.roleChange.saved')),
    onSettled: useStaffReload(),
  });

  return (
    <FormProvider {...form}>
      <ConfirmDialog
        title={translate('staff.roleChange.title')}
        description={email}
        confirmLabel={translate('staff.roleChange.save')}
        isPending={isPending}
        onConfirm={form.handleSubmit(values =>
          setUserRole({userId, ...values}, {onSuccess: onClose}),
        )}
        onCancel={onClose}>
        <RoleFields />
        <ErrorAlert error={error} />
      </ConfirmDialog>
    </FormProvider>
  );
}

export function RevocationDialog({
  member: {userId, email},
  onClose,
}: RoleDialogProps): ReactElement {
  const translate = useMessages();
  const notify = useNotify();
  const {
    mutate: setUserRole,
    error,
    isPending,
  } = useCallableMutation('setUserRole', {
    onSuccess: () => notify(translate('staff.revocation.done')),
    onSettled: useStaffReload(),
  });

  return (
    <ConfirmDialog
      isDestructive
      title={translate('staff.revocation.title')}
      description={translate('staff.revocation.description', {email})}
      confirmLabel={translate('staff.revocation.action')}
      isPending={isPending}
      onConfirm={() => setUserRole({userId, role: null}, {onSuccess: onClose})}
      onCancel={onClose}>
      <ErrorAlert error={error} />
    </ConfirmDialog>
  );
}
