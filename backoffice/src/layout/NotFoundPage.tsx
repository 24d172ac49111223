import {Button} from '@mui/material';
import type {ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {StatusMessage} from '../shared/components/StatusMessage';
import {useDocumentTitle} from '../shared/components/useDocumentTitle';
import {useMessages} from '../shared/i18n/useMessages';
import magnifierUrl from '../shared/illustrations/magnifying-glass-tilted-left.webp';

export function NotFoundPage(): ReactElement {
  const translate = useMessages();
  useDocumentTitle(translate('common.notFound'));

  return (
    <StatusMessage
      illustrationUrl={magnifierUrl}
      title={translate('common.notFound')}
      description={translate('layout.notFound.description')}
      action={
        <Button component={Link} to="/" variant="contained">
          {translate('layout.notFound.action')}
        </Button>
      }
    />
  );
}
