import OpenInNew from '@mui/icons-material/OpenInNew';
import {Box, Card, Typography} from '@mui/material';
import {trendItemSchema, type TrendItem} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ChoiceField} from '../fields/ChoiceField';
import {ContentField} from '../fields/ContentField';
import {FieldRow} from '../fields/FieldRow';
import type {FormDefinition} from '../form/formDefinition';
import {ImageSection} from '../images/ImageSection';
import {PreviewCaption, PreviewTitle} from '../preview/PreviewText';
import {RemoteImage} from '../../../shared/components/RemoteImage';

function TrendItemFields(): ReactElement {
  const translate = useMessages();

  return (
    <>
      <SectionCard title={translate('sections.basics')}>
        <ContentField name="title" />
        <ContentField name="body" multiline minRows={4} />
        <FieldRow>
          <ChoiceField name="topic" />
          <ContentField name="linkUrl" type="url" />
        </FieldRow>
      </SectionCard>
      <ImageSection isOptional />
    </>
  );
}

function TrendItemPreview(): ReactElement {
  const translate = useMessages();
  const {title, body, topic, imageUrl} = useWatch<TrendItem>();

  return (
    <Card>
      <RemoteImage url={imageUrl} width="100%" height={176} />
      <Box sx={{px: 2, py: 1.5}}>
        {topic && (
          <PreviewCaption>{translate(`choices.topic.${topic}`)}</PreviewCaption>
        )}
        <PreviewTitle text={title} variant="h3" />
        <Typography
          color="textSecondary"
          sx={{overflowWrap: 'anywhere', whiteSpace: 'pre-line'}}>
          {body}
        </Typography>
        <Typography
          variant="subtitle2"
          color="primary"
          sx={{display: 'flex', alignItems: 'center', gap: 0.5, mt: 1}}>
          {translate('preview.readMore')}
          <OpenInNew fontSize="inherit" />
        </Typography>
      </Box>
    </Card>
  );
}

export const trendItemForm: FormDefinition = {
  schema: trendItemSchema,
  Fields: TrendItemFields,
  Preview: TrendItemPreview,
};
