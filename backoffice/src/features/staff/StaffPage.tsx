import type {ReactElement} from 'react';
import {PageHeader} from '../../shared/components/PageHeader';
import {useMessages} from '../../shared/i18n/useMessages';

export default function StaffPage(): ReactElement {
  const translate = useMessages();

  return <PageHeader title={translate('staff.title')} />;
}
