import type {CallableInput} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useNavigate} from 'react-router-dom';
import {useCallableMutation} from '../../shared/api/useCallable';
import {ConfirmDialog} from '../../shared/components/ConfirmDialog';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {NotificationCard} from './NotificationCard';

interface SendDialogProps {
  request: CallableInput<'sendPush'>;
  audienceSize: number;
  onCancel: () => void;
}

export function SendDialog({
  request,
  audienceSize,
  onCancel,
}: SendDialogProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const navigate = useNavigate();
  const {
    mutate: sendPush,
    error,
    isPending,
  } = useCallableMutation('sendPush', {
    onSuccess: campaign => navigate(`/pushes/${campaign.id}`, {replace: true}),
  });

  return (
    <ConfirmDialog
      title={translate('pushes.confirmation.title', {
        smart_count: audienceSize,
        count: formatNumber(audienceSize),
      })}
      description={translate('pushes.confirmation.description')}
      confirmLabel={translate('pushes.confirmation.send')}
      isPending={isPending}
      onConfirm={() => sendPush(request)}
      onCancel={onCancel}>
      <NotificationCard title={request.title} message={request.message} />
      <ErrorAlert
        error={error}
        reasonMessages={{
          closed: translate('pushes.audience.closed'),
          offline: translate('pushes.confirmation.offline'),
        }}
      />
    </ConfirmDialog>
  );
}
