import type {OfferCategory} from '@zuckerl/contracts';
import type {IconName} from '../components/Icon';

/** A category's colour is the theme colour of the same name. */
export const CATEGORY_ICONS: Record<OfferCategory, IconName> = {
  food: 'silverware-fork-knife',
  fashion: 'hanger',
  nightlife: 'music',
  cinema: 'movie-open',
  sport: 'basketball',
  other: 'tag',
};
