import {Alert} from '@mui/material';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../../shared/components/SectionCard';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {ChoiceField} from '../../fields/ChoiceField';
import {ContentField} from '../../fields/ContentField';
import {FieldRow} from '../../fields/FieldRow';
import {IntegerField} from '../../fields/IntegerField';
import {PartnerField} from '../../fields/PartnerField';
import {SegmentedField} from '../../fields/SegmentedField';
import type {FieldsProps, FormDefinition} from '../../form/formDefinition';
import {ImageSection} from '../../images/ImageSection';
import {BranchesSection} from './BranchesSection';
import {CitiesSection} from './CitiesSection';
import {offerFormSchema, type OfferValues} from './offerFormSchema';
import {OfferPreview} from './OfferPreview';

function OfferFields({recordId}: FieldsProps): ReactElement {
  const translate = useMessages();
  const [kind, branches] = useWatch<OfferValues, ['kind', 'branches']>({
    name: ['kind', 'branches'],
  });
  const isOnline = kind === 'online';

  return (
    <>
      <SectionCard title={translate('sections.basics')}>
        <ContentField name="title" />
        <FieldRow>
          <PartnerField
            canCreate
            placeholder={translate('offerForm.partnerPlaceholder')}
          />
          <ChoiceField name="category" />
        </FieldRow>
        <ContentField name="discountText" hintKey="fieldHints.discountText" />
        <ContentField name="conditions" isOptional multiline minRows={3} />
      </SectionCard>
      <ImageSection />
      <SectionCard title={translate('sections.redemption')}>
        <SegmentedField name="kind" />
        {isOnline && branches.length > 0 && (
          <Alert role="note" severity="info">
            {translate('offerForm.branchesRemoved', {
              smart_count: branches.length,
            })}
          </Alert>
        )}
        {isOnline && (
          <FieldRow>
            <ContentField name="onlineUrl" type="url" />
            <ContentField name="onlineCode" isOptional />
          </FieldRow>
        )}
        <FieldRow>
          <ContentField name="validFrom" type="date" />
          <ContentField
            name="validTo"
            type="date"
            hintKey="fieldHints.lastDay"
          />
          {!isOnline && <IntegerField name="maxRedemptionsPerUser" />}
        </FieldRow>
      </SectionCard>
      {!isOnline && <BranchesSection offerId={recordId} />}
      <CitiesSection />
    </>
  );
}

export const offerForm: FormDefinition = {
  schema: offerFormSchema,
  Fields: OfferFields,
  Preview: OfferPreview,
  createDefaults: () => ({
    kind: 'in_store',
    validFrom: getViennaDate(new Date()),
    maxRedemptionsPerUser: 1,
    branches: [],
    cityIds: [],
  }),
  convertStoredValues: ({cityIds, ...values}) => ({
    ...values,
    cityIds: Array.isArray(cityIds) && cityIds.length > 0 ? cityIds : null,
  }),
};
