import type {ReactElement} from 'react';
import {PublicPage} from '../../shared/components/PublicPage';
import {useMessages} from '../../shared/i18n/useMessages';

export default function AccountDeletionPage(): ReactElement {
  const translate = useMessages();

  return <PublicPage title={translate('accountDeletion.title')} />;
}
