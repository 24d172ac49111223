import {Button} from '@mui/material';
import {getErrorReason} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {describeError} from '../i18n/describeErrors';
import {useMessages} from '../i18n/useMessages';
import constructionUrl from '../illustrations/construction.webp';
import plugUrl from '../illustrations/electric-plug.webp';
import magnifierUrl from '../illustrations/magnifying-glass-tilted-left.webp';
import {StatusMessage} from './StatusMessage';

interface LoadFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function LoadFailure({error, onRetry}: LoadFailureProps): ReactElement {
  const translate = useMessages();
  const reason = getErrorReason(error);
  const description = describeError(translate, error);

  if (reason === 'not-found') {
    return (
      <StatusMessage
        illustrationUrl={magnifierUrl}
        title={translate('common.notFound')}
        description={description}
      />
    );
  }
  return (
    <StatusMessage
      illustrationUrl={reason === 'offline' ? plugUrl : constructionUrl}
      title={translate(
        reason === 'offline' ? 'common.offline' : 'common.loadFailed',
      )}
      description={description}
      action={
        <Button variant="contained" onClick={() => onRetry()}>
          {translate('common.retry')}
        </Button>
      }
    />
  );
}
