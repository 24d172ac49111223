import {Box} from '@mui/material';
import {calendarDateField, jobSchema, type Job} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../shared/components/SectionCard';
import {Tag} from '../../../shared/components/Tag';
import {useFormatters} from '../../../shared/i18n/formatters';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ChoiceField} from '../fields/ChoiceField';
import {ContentField} from '../fields/ContentField';
import {FieldRow} from '../fields/FieldRow';
import type {FormDefinition} from '../form/formDefinition';
import {JOB_ILLUSTRATIONS} from '../illustrations';
import {IllustratedCard} from '../preview/IllustratedCard';
import {PreviewCaption} from '../preview/PreviewText';

function JobFields(): ReactElement {
  const translate = useMessages();

  return (
    <>
      <SectionCard title={translate('sections.basics')}>
        <ContentField name="title" />
        <ContentField name="employer" />
        <FieldRow>
          <ChoiceField name="type" />
          <ChoiceField name="region" />
        </FieldRow>
        <ContentField name="salaryText" hintKey="fieldHints.salaryText" />
        <ContentField name="description" multiline minRows={6} />
      </SectionCard>
      <SectionCard title={translate('sections.application')}>
        <FieldRow>
          <ContentField name="applyUrl" type="url" />
          <ContentField
            name="validTo"
            type="date"
            hintKey="fieldHints.lastDay"
          />
        </FieldRow>
      </SectionCard>
    </>
  );
}

function JobPreview(): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();
  const {title, employer, type, region, validTo} = useWatch<Job>();

  return (
    <IllustratedCard
      illustrationUrl={JOB_ILLUSTRATIONS[type || 'full_time']}
      title={title}
      caption={employer}
      footer={
        <>
          {type && (
            <Tag tone="primary">{translate(`choices.type.${type}`)}</Tag>
          )}
          {region && <Tag>{region}</Tag>}
          {validTo && calendarDateField.isValidSync(validTo) && (
            <Box sx={{ml: 'auto'}}>
              <PreviewCaption>
                {translate('preview.until', {date: formatDate(validTo)})}
              </PreviewCaption>
            </Box>
          )}
        </>
      }
    />
  );
}

export const jobForm: FormDefinition = {
  schema: jobSchema,
  Fields: JobFields,
  Preview: JobPreview,
};
