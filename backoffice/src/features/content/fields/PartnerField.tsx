import {PAGE_SIZE, type Partner} from '@zuckerl/contracts';
import type {PropsWithChildren, ReactElement} from 'react';
import {
  AutocompleteInput,
  ChoicesContextProvider,
  ReferenceInput,
  useChoicesContext,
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

/** `AutocompleteInput` shows the `message` of a failed request, so this replaces it with the user's text. */
function LocalizedChoices({children}: PropsWithChildren): ReactElement {
  const translate = useMessages();
  const choices = useChoicesContext();
  const localizedChoices = choices.error
    ? {...choices, error: new Error(describeError(translate, choices.error))}
    : choices;

  return (
    <ChoicesContextProvider value={localizedChoices}>
      {children}
    </ChoicesContextProvider>
  );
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
      <LocalizedChoices>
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
      </LocalizedChoices>
    </ReferenceInput>
  );
}
