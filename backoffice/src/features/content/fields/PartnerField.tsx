import {PAGE_SIZE, type Partner} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {
  AutocompleteInput,
  ReferenceInput,
  useCreate,
  useNotify,
} from 'react-admin';
import {describeError} from '../../../shared/i18n/describeErrors';
import {useMessages} from '../../../shared/i18n/useMessages';

const SORT_BY_NAME = {field: 'name', order: 'ASC'} as const;

interface PartnerFieldProps {
  placeholder: string;
  /** Offers to create a partner with the typed name. */
  canCreate?: boolean;
}

export function PartnerField({
  placeholder,
  canCreate = false,
}: PartnerFieldProps): ReactElement {
  const translate = useMessages();
  const notify = useNotify();
  const [create] = useCreate<Partner>();

  async function createPartner(name?: string): Promise<Partner | undefined> {
    try {
      return (
        (await create(
          'partners',
          {data: {name, publishedAt: new Date().toISOString()}},
          {returnPromise: true},
        )) ?? undefined
      );
    } catch (error) {
      notify(describeError(translate, error), {type: 'error'});
      return undefined;
    }
  }

  return (
    <ReferenceInput
      source="partnerId"
      reference="partners"
      sort={SORT_BY_NAME}
      perPage={PAGE_SIZE}>
      <AutocompleteInput
        label="fields.partnerId"
        optionText="name"
        forcePopupIcon
        variant="outlined"
        size="medium"
        helperText={false}
        noOptionsText={translate('content.list.noMatchTitle')}
        createItemLabel="offerForm.createPartner"
        onCreate={canCreate ? createPartner : undefined}
        TextFieldProps={{placeholder}}
      />
    </ReferenceInput>
  );
}
