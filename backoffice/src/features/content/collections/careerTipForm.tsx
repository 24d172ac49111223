import {Typography} from '@mui/material';
import {careerTipSchema, type CareerTip} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {clampLines} from '../../../shared/components/clampLines';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentField} from '../fields/ContentField';
import type {FormDefinition} from '../form/formDefinition';
import {IllustratedCard} from '../preview/IllustratedCard';
import lightBulbUrl from '../illustrations/light-bulb.webp';

/** Matches the first line that is neither a heading nor a list item. */
const INTRODUCTION_PATTERN = /^(?![#-] ).+/m;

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
      footer={
        <Typography color="textSecondary" sx={clampLines(2)}>
          {body?.match(INTRODUCTION_PATTERN)?.[0]}
        </Typography>
      }
    />
  );
}

export const careerTipForm: FormDefinition = {
  schema: careerTipSchema,
  Fields: CareerTipFields,
  Preview: CareerTipPreview,
};
