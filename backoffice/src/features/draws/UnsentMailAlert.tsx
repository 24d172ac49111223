import {Alert, Button} from '@mui/material';
import type {Draw} from '@zuckerl/contracts';
import type {ReactNode} from 'react';
import {useCallableMutation} from '../../shared/api/useCallable';
import {describeError} from '../../shared/i18n/describeErrors';
import {useMessages} from '../../shared/i18n/useMessages';
import {useDrawReload} from './useEntrants';

/** Renders nothing once every winner with an email address has been mailed. */
export function UnsentMailAlert({
  draw: {contestId, winners},
}: {
  draw: Draw;
}): ReactNode {
  const translate = useMessages();
  const {
    mutate: notifyWinners,
    error,
    isPending,
  } = useCallableMutation('notifyWinners', {
    onSettled: useDrawReload(contestId),
  });
  const unsentCount = winners.filter(
    ({email, notifiedAt}) => email && !notifiedAt,
  ).length;

  return (
    unsentCount > 0 && (
      <Alert
        severity="error"
        action={
          <Button
            color="error"
            size="small"
            loading={isPending}
            onClick={() => notifyWinners({contestId})}
            sx={{mt: -0.5}}>
            {translate('draws.winners.resend')}
          </Button>
        }>
        {translate('draws.winners.mailsMissing', {smart_count: unsentCount})}{' '}
        {error && describeError(translate, error)}
      </Alert>
    )
  );
}
