import {Button} from '@mui/material';
import type {ReactElement} from 'react';
import {PublicPage} from '../shared/components/PublicPage';
import {useMessages} from '../shared/i18n/useMessages';

/** Shown for a render error, and when a page's chunk cannot be loaded. */
export function CrashPage(): ReactElement {
  const translate = useMessages();

  return (
    <PublicPage
      title={translate('layout.crash.title')}
      description={translate('layout.crash.description')}>
      <Button
        variant="contained"
        size="large"
        onClick={() => window.location.reload()}>
        {translate('layout.crash.action')}
      </Button>
    </PublicPage>
  );
}
