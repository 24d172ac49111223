import CardGiftcard from '@mui/icons-material/CardGiftcard';
import {Box, Card, Stack} from '@mui/material';
import {contestSchema, type Contest} from '@zuckerl/contracts';
import {startOfMinute} from 'date-fns/startOfMinute';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../shared/components/SectionCard';
import {Tag} from '../../../shared/components/Tag';
import {useFormatters} from '../../../shared/i18n/formatters';
import {useMessages} from '../../../shared/i18n/useMessages';
import {CityField} from '../fields/CityField';
import {ContentField} from '../fields/ContentField';
import {FieldRow} from '../fields/FieldRow';
import {InstantField} from '../fields/InstantField';
import {IntegerField} from '../fields/IntegerField';
import {SegmentedField} from '../fields/SegmentedField';
import type {FormDefinition} from '../form/formDefinition';
import {ImageSection} from '../images/ImageSection';
import {PreviewCaption, PreviewTitle} from '../preview/PreviewText';
import {RemoteImage} from '../../../shared/components/RemoteImage';
import {useCities} from '../useCities';

function ContestFields(): ReactElement {
  const translate = useMessages();
  const scope = useWatch<Contest, 'scope'>({name: 'scope'});

  return (
    <>
      <SectionCard title={translate('sections.basics')}>
        <ContentField name="title" />
        <ContentField name="prize" />
        <ContentField
          name="question"
          isOptional
          hintKey="fieldHints.contestQuestion"
        />
        <ContentField name="conditions" isOptional multiline minRows={3} />
      </SectionCard>
      <ImageSection />
      <SectionCard title={translate('sections.period')}>
        <FieldRow>
          <InstantField name="startsAt" />
          <InstantField name="endsAt" />
        </FieldRow>
        <ContentField name="drawAt" type="date" hintKey="fieldHints.drawAt" />
      </SectionCard>
      <SectionCard title={translate('sections.eligibility')}>
        <SegmentedField name="scope" />
        {scope === 'city' && <CityField name="cityId" />}
        <FieldRow>
          <IntegerField name="minAge" isOptional />
          <IntegerField name="maxAge" isOptional />
        </FieldRow>
      </SectionCard>
    </>
  );
}

function ContestPreview(): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();
  const {getCityName} = useCities();
  const {title, prize, imageUrl, endsAt, scope, cityId} = useWatch<Contest>();
  const area =
    scope === 'city'
      ? getCityName(cityId ?? '')
      : translate('choices.scope.austria');

  return (
    <Card>
      <RemoteImage url={imageUrl} width="100%" height={164} />
      <Box sx={{px: 2, py: 1.5}}>
        <Stack direction="row" sx={{gap: 0.75, mb: 1}}>
          {endsAt && (
            <Tag tone="primary">
              {translate('preview.until', {date: formatDate(endsAt)})}
            </Tag>
          )}
          {area && <Tag>{area}</Tag>}
        </Stack>
        <PreviewTitle text={title} variant="h3" />
        <PreviewCaption Icon={CardGiftcard} lineCount={2}>
          {prize}
        </PreviewCaption>
      </Box>
    </Card>
  );
}

export const contestForm: FormDefinition = {
  schema: contestSchema,
  Fields: ContestFields,
  Preview: ContestPreview,
  createDefaults: () => ({
    scope: 'austria',
    startsAt: startOfMinute(new Date()).toISOString(),
  }),
};
