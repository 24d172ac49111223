import type {ContentCollectionName, ContentListItem} from '@zuckerl/contracts';
import type {ChoiceFieldName} from '../choices';
import type {FieldName} from '../messages/fieldMessages';

export interface ListLayout<Field = string> {
  titleField: Field & FieldName;
  subtitleFields: Field[];
  columnFields: (Field & FieldName)[];
  filterFields: (Field & ChoiceFieldName)[];
}

export const LIST_LAYOUTS: {
  [Name in ContentCollectionName]: ListLayout<keyof ContentListItem<Name>>;
} = {
  offers: {
    titleField: 'title',
    subtitleFields: ['partnerName', 'discountText'],
    columnFields: ['kind', 'cityIds', 'validTo'],
    filterFields: ['category', 'kind'],
  },
  contests: {
    titleField: 'title',
    subtitleFields: ['prize'],
    columnFields: ['endsAt', 'drawAt'],
    filterFields: ['scope'],
  },
  polls: {
    titleField: 'question',
    subtitleFields: ['options'],
    columnFields: ['opensAt', 'closesAt'],
    filterFields: [],
  },
  trendItems: {
    titleField: 'title',
    subtitleFields: ['body'],
    columnFields: ['topic', 'publishedAt'],
    filterFields: ['topic'],
  },
  careerTips: {
    titleField: 'title',
    subtitleFields: ['body'],
    columnFields: ['publishedAt'],
    filterFields: [],
  },
  jobs: {
    titleField: 'title',
    subtitleFields: ['employer'],
    columnFields: ['type', 'region', 'validTo'],
    filterFields: ['type', 'region'],
  },
  programmes: {
    titleField: 'name',
    subtitleFields: ['institution'],
    columnFields: ['level', 'city'],
    filterFields: ['level'],
  },
  partners: {
    titleField: 'name',
    subtitleFields: [],
    columnFields: [],
    filterFields: [],
  },
  cities: {
    titleField: 'name',
    subtitleFields: ['lat', 'lng'],
    columnFields: ['state'],
    filterFields: ['state'],
  },
};
