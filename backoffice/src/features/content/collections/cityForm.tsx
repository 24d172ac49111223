import {citySchema} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ChoiceField} from '../fields/ChoiceField';
import {ContentField} from '../fields/ContentField';
import {CoordinatesField} from '../fields/CoordinatesField';
import {FieldRow} from '../fields/FieldRow';
import type {FormDefinition} from '../form/formDefinition';

function CityFields(): ReactElement {
  const translate = useMessages();

  return (
    <SectionCard title={translate('sections.basics')}>
      <FieldRow>
        <ContentField name="name" />
        <ChoiceField name="state" />
      </FieldRow>
      <CoordinatesField />
    </SectionCard>
  );
}

export const cityForm: FormDefinition = {
  schema: citySchema,
  Fields: CityFields,
};
