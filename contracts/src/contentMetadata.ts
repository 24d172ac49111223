import {object} from 'yup';
import {booleanField, idField, instantField, integerField} from './fields';

export interface ContentMetadata {
  id: string;
  /** Null for a draft; a future instant schedules the record. */
  publishedAt: string | null;
  isArchived: boolean;
  /** Incremented by each save. A save that names a stale revision is refused with `conflict`. */
  revision: number;
}

export const CONTENT_STATES = [
  'draft',
  'scheduled',
  'live',
  'ended',
  'archived',
] as const;
export type ContentState = (typeof CONTENT_STATES)[number];

export const contentMetadataSchema = object({
  id: idField,
  publishedAt: instantField.nullable().default(null),
  isArchived: booleanField.default(false),
  revision: integerField.min(0),
});

export function isPublished(
  {
    publishedAt,
    isArchived,
  }: Pick<ContentMetadata, 'publishedAt' | 'isArchived'>,
  currentTime: Date,
): boolean {
  return (
    !isArchived &&
    publishedAt !== null &&
    Date.parse(publishedAt) <= currentTime.getTime()
  );
}
