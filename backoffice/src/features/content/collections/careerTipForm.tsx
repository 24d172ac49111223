import {careerTipSchema, type CareerTip} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentField} from '../fields/ContentField';
import type {FormDefinition} from '../form/formDefinition';
import {IllustratedCard} from '../preview/IllustratedCard';
import lightBulbUrl from '../illustrations/light-bulb.webp';

const LINE_MARKER_PATTERN = /^[#-] /gm;

function CareerTipFields(): ReactElement {
  const translate = useMessages();

  return (
    <SectionCard title={translate('sections.basics')}>
      <ContentField name="title" />
      <ContentField
        name="body"
        multiline
        minRows={12}
        hintKey="fieldHints.articleBody"
      />
    </SectionCard>
  );
}

function CareerTipPreview(): ReactElement {
  const {title, body} = useWatch<CareerTip>();

  return (
    <IllustratedCard
      illustrationUrl={lightBulbUrl}
      title={title}
      caption={body?.replace(LINE_MARKER_PATTERN, '')}
    />
  );
}

export const careerTipForm: FormDefinition = {
  schema: careerTipSchema,
  Fields: CareerTipFields,
  Preview: CareerTipPreview,
};
