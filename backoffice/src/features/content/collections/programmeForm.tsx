import PlaceOutlined from '@mui/icons-material/PlaceOutlined';
import Schedule from '@mui/icons-material/Schedule';
import TranslateIcon from '@mui/icons-material/Translate';
import {programmeSchema, type Programme} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ChoiceField} from '../fields/ChoiceField';
import {ContentField} from '../fields/ContentField';
import {FieldRow} from '../fields/FieldRow';
import {IntegerField} from '../fields/IntegerField';
import type {FormDefinition} from '../form/formDefinition';
import {PROGRAMME_ILLUSTRATIONS} from '../illustrations';
import {IllustratedCard} from '../preview/IllustratedCard';
import {PreviewCaption} from '../preview/PreviewText';

function ProgrammeFields(): ReactElement {
  const translate = useMessages();

  return (
    <SectionCard title={translate('sections.basics')}>
      <ContentField name="name" />
      <ContentField name="institution" />
      <FieldRow>
        <ChoiceField name="level" />
        <ContentField name="city" />
      </FieldRow>
      <FieldRow>
        <IntegerField name="durationSemesters" isOptional />
        <ContentField name="language" />
      </FieldRow>
      <ContentField name="url" type="url" />
    </SectionCard>
  );
}

function ProgrammePreview(): ReactElement {
  const translate = useMessages();
  const {name, institution, level, city, durationSemesters, language} =
    useWatch<Programme>();
  const semesterCount = Number(durationSemesters);

  return (
    <IllustratedCard
      illustrationUrl={PROGRAMME_ILLUSTRATIONS[level || 'other']}
      title={name}
      caption={institution}
      footer={
        <>
          {city && <PreviewCaption Icon={PlaceOutlined}>{city}</PreviewCaption>}
          {semesterCount > 0 && (
            <PreviewCaption Icon={Schedule}>
              {translate('preview.semesters', {smart_count: semesterCount})}
            </PreviewCaption>
          )}
          {language && (
            <PreviewCaption Icon={TranslateIcon}>{language}</PreviewCaption>
          )}
        </>
      }
    />
  );
}

export const programmeForm: FormDefinition = {
  schema: programmeSchema,
  Fields: ProgrammeFields,
  Preview: ProgrammePreview,
  createDefaults: () => ({language: 'Deutsch'}),
};
