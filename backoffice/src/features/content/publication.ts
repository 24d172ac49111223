import {
  isPublished,
  type ContentCollectionName,
  type ContentMetadata,
} from '@zuckerl/contracts';

export type Publication = Pick<ContentMetadata, 'publishedAt' | 'isArchived'>;

/** What the editor chose. Unlike `ContentState`, it ignores the record's validity period. */
export type PublicationStatus =
  'draft' | 'scheduled' | 'published' | 'archived';

export const DRAFT_PUBLICATION: Publication = {
  publishedAt: null,
  isArchived: false,
};

export function getPublicationStatus(
  publication: Publication,
): PublicationStatus {
  if (publication.isArchived) {
    return 'archived';
  }
  if (publication.publishedAt === null) {
    return 'draft';
  }
  return isPublished(publication, new Date()) ? 'published' : 'scheduled';
}

/** Partners and cities have no drafts; saving publishes them. */
export function hasDrafts(collectionName: ContentCollectionName): boolean {
  return collectionName !== 'partners' && collectionName !== 'cities';
}

/** Names the effect of a save, for its confirmation message. */
export function getSaveOutcome(
  previous: Publication,
  next: Publication,
): PublicationStatus | 'restored' | 'saved' {
  const previousStatus = getPublicationStatus(previous);
  const nextStatus = getPublicationStatus(next);
  if (previousStatus === nextStatus) {
    return 'saved';
  }
  return previousStatus === 'archived' ? 'restored' : nextStatus;
}

/** The instant counts only for a schedule, because each "Publish" click sends a new one. */
export function isSamePublication(
  first: Publication,
  second: Publication,
): boolean {
  const status = getPublicationStatus(first);
  return (
    status === getPublicationStatus(second) &&
    (status !== 'scheduled' || first.publishedAt === second.publishedAt)
  );
}
