import {partnerSchema} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentField} from '../fields/ContentField';
import type {FormDefinition} from '../form/formDefinition';

function PartnerFields(): ReactElement {
  const translate = useMessages();

  return (
    <SectionCard title={translate('sections.basics')}>
      <ContentField name="name" hintKey="fieldHints.partnerName" />
    </SectionCard>
  );
}

export const partnerForm: FormDefinition = {
  schema: partnerSchema,
  Fields: PartnerFields,
};
