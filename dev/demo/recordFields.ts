import type {ContentMetadata} from '@zuckerl/contracts';
import type {Definition} from './data/definitions';
import type {DemoCalendar} from './demoCalendar';

export interface DemoContext extends DemoCalendar {
  getCoverUrl: (coverName: string) => string;
}

/** "Bäckerei Süßeck" becomes "backerei-susseck". */
export function createSlug(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^a-z0-9]+/g, '-');
}

export function buildMetadata(
  {id, publishDay, isArchived = false}: Definition,
  {getDayStart}: DemoCalendar,
): Omit<ContentMetadata, 'revision'> {
  return {
    id,
    isArchived,
    publishedAt: publishDay === null ? null : getDayStart(publishDay),
  };
}
