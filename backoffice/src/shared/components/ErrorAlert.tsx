import {Alert, Button} from '@mui/material';
import {getErrorReason, type ApiErrorReason} from '@zuckerl/contracts';
import type {ReactNode} from 'react';
import {describeError} from '../i18n/describeErrors';
import {useMessages} from '../i18n/useMessages';

interface ErrorAlertProps {
  error: unknown;
  /** Replaces the general message of a reason. */
  reasonMessages?: Partial<Record<ApiErrorReason, string>>;
  onRetry?: () => unknown;
}

/** Renders nothing without an `error`. */
export function ErrorAlert({
  error,
  reasonMessages,
  onRetry,
}: ErrorAlertProps): ReactNode {
  const translate = useMessages();

  if (!error) {
    return null;
  }
  return (
    <Alert severity="error">
      {reasonMessages?.[getErrorReason(error)] ??
        describeError(translate, error)}
      {onRetry && (
        <Button
          color="error"
          size="small"
          onClick={() => onRetry()}
          sx={{display: 'flex', ml: -1, mb: -0.5, px: 1}}>
          {translate('common.retry')}
        </Button>
      )}
    </Alert>
  );
}
