import type {CallableContracts, Page} from './callableContract';
import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import {
  createEnumField,
  createListField,
  longTextField,
  pageRequestSchema,
  titleField,
  webUrlField,
} from './fields';

export const TREND_TOPICS = [
  'music',
  'sport',
  'lifestyle',
  'beauty',
  'fashion',
  'styling',
  'science',
  'blog',
] as const;
export type TrendTopic = (typeof TREND_TOPICS)[number];

export interface TrendItem extends ContentMetadata {
  topic: TrendTopic;
  title: string;
  body: string;
  linkUrl: string;
  imageUrl?: string;
}

const topicField = createEnumField(TREND_TOPICS).required();
export const topicListField = createListField(topicField, TREND_TOPICS.length);

export const trendItemSchema = contentMetadataSchema.shape({
  topic: topicField,
  title: titleField.required(),
  body: longTextField.required(),
  linkUrl: webUrlField.required(),
  imageUrl: webUrlField,
});

export interface TrendResponses {
  /** Newest first. Empty `topics` means every topic. */
  listTrendItems: Page<TrendItem>;
}

export const trendCallables = {
  listTrendItems: {
    access: 'public',
    schema: pageRequestSchema.shape({topics: topicListField}),
  },
} satisfies CallableContracts<TrendResponses>;
