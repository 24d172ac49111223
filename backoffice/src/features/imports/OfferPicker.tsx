import type {ReactElement} from 'react';
import {RecordPicker} from '../../shared/components/RecordPicker';
import {useMessages} from '../../shared/i18n/useMessages';
import {useImportTarget} from './useImportTarget';

const IN_STORE_FILTERS = [{field: 'kind', value: 'in_store'}];

export function OfferPicker({
  isRequired = false,
}: {
  isRequired?: boolean;
}): ReactElement {
  const translate = useMessages();
  const {offerId, setOfferId} = useImportTarget();

  return (
    <RecordPicker
      collectionName="offers"
      filters={IN_STORE_FILTERS}
      label={translate('imports.offer')}
      recordId={offerId}
      errorMessage={
        isRequired && !offerId ? translate('fieldRules.required') : undefined
      }
      onChange={setOfferId}
    />
  );
}
