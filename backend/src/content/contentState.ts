import {type ContentRecord, type ContentState} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {createPublishedFilter} from './visibility';

export type StateGetter = (record: ContentRecord) => ContentState;

/** Creates a function that derives a record's state at `currentTime`. */
export function createStateGetter(currentTime: Date): StateGetter {
  const currentInstant = currentTime.toISOString();
  const currentDate = getViennaDate(currentTime);
  const isPublished = createPublishedFilter(currentTime);

  function hasEnded(record: ContentRecord): boolean {
    return (
      ('validTo' in record && record.validTo < currentDate) ||
      ('endsAt' in record && record.endsAt <= currentInstant) ||
      ('closesAt' in record && record.closesAt <= currentInstant)
    );
  }

  /** The app lists an upcoming contest, but no offer or poll before its start. */
  function isHiddenUntilStart(record: ContentRecord): boolean {
    return (
      ('validFrom' in record && record.validFrom > currentDate) ||
      ('opensAt' in record && record.opensAt > currentInstant)
    );
  }

  return function getState(record) {
    if (record.isArchived) {
      return 'archived';
    }
    if (record.publishedAt === null) {
      return 'draft';
    }
    if (hasEnded(record)) {
      return 'ended';
    }
    return isPublished(record) && !isHiddenUntilStart(record)
      ? 'live'
      : 'scheduled';
  };
}
