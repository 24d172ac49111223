import type {UseMutationResult} from '@tanstack/react-query';
import type {CallableInput, StaffMember} from '@zuckerl/contracts';
import {useNotify} from 'react-admin';
import {useCallableMutation} from '../../shared/api/useCallable';
import {useMessages} from '../../shared/i18n/useMessages';
import {useStaffReload} from './useStaffReload';

export function useInvitation(): UseMutationResult<
  StaffMember,
  Error,
  CallableInput<'inviteStaff'>
> {
  const translate = useMessages();
  const notify = useNotify();

  return useCallableMutation('inviteStaff', {
    onSuccess: ({email}) => notify(translate('staff.invitation.sent', {email})),
    onSettled: useStaffReload(),
  });
}
