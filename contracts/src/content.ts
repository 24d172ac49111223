import {mixed, object, type InferType} from 'yup';
import type {CallableContracts, CountedPage} from './callableContract';
import {careerTipSchema, jobSchema, type CareerTip, type Job} from './career';
import {citySchema, type City} from './cities';
import {
  CONTENT_STATES,
  type ContentMetadata,
  type ContentState,
} from './contentMetadata';
import {contestSchema, type Contest} from './contests';
import {programmeSchema, type Programme} from './education';
import {
  createEnumField,
  createListField,
  idField,
  integerField,
  pageRequestSchema,
  searchQueryField,
  textField,
  titleField,
} from './fields';
import {LIMITS} from './limits';
import {offerSchema, type Offer} from './offers';
import {partnerSchema, type Partner} from './partners';
import {pollSchema, type Poll} from './polls';
import {trendItemSchema, type TrendItem} from './trends';

export interface ContentRecords {
  offers: Offer;
  contests: Contest;
  polls: Poll;
  trendItems: TrendItem;
  careerTips: CareerTip;
  jobs: Job;
  programmes: Programme;
  partners: Partner;
  cities: City & ContentMetadata;
}

export type ContentCollectionName = keyof ContentRecords;
export type ContentRecord = ContentRecords[ContentCollectionName];

export const contentSchemas = {
  offers: offerSchema,
  contests: contestSchema,
  polls: pollSchema,
  trendItems: trendItemSchema,
  careerTips: careerTipSchema,
  jobs: jobSchema,
  programmes: programmeSchema,
  partners: partnerSchema,
  cities: citySchema,
};

export const CONTENT_COLLECTION_NAMES = Object.keys(
  contentSchemas,
) as ContentCollectionName[];

/** An editor's input for a collection after validation. */
export type ContentInput<Name extends ContentCollectionName> = InferType<
  (typeof contentSchemas)[Name]
>;

/** A row of an editor's list. Offers carry `branchCount` instead of their branches. */
export type ContentListItem<
  Name extends ContentCollectionName = ContentCollectionName,
> = {
  [Key in Name]: Omit<ContentRecords[Key], 'branches'> & {
    contentState: ContentState;
    branchCount?: number;
  };
}[Name];

export const IMPORT_KINDS = ['branches', 'jobs', 'programmes'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** `createdCount + duplicateCount + rejectedRows.length` equals the number of rows sent. */
export interface ImportResult {
  createdCount: number;
  duplicateCount: number;
  rejectedRows: {
    rowNumber: number;
    field: string;
    rule: string;
    limit?: number;
  }[];
}

export interface ContentResponses {
  saveContent: ContentRecord;
  getContentRecord: ContentRecord;
  /** The cursor is the decimal index of the page's first row, so a table can jump to any page. */
  listContentRecords: CountedPage<ContentListItem>;
  importContent: ImportResult;
  uploadImage: {imageUrl: string};
}

const collectionNameField = createEnumField(
  CONTENT_COLLECTION_NAMES,
).required();

/** Any JSON object; the handler validates it with the schema of its collection. */
const recordField = mixed(
  (value): value is object =>
    typeof value === 'object' && !Array.isArray(value),
)
  .typeError('${path} must be an object')
  .required();

export const contentCallables = {
  saveContent: {
    access: 'editor',
    schema: object({collectionName: collectionNameField, record: recordField}),
  },
  getContentRecord: {
    access: 'editor',
    schema: object({
      collectionName: collectionNameField,
      recordId: idField.required(),
    }),
  },
  listContentRecords: {
    access: 'editor',
    schema: pageRequestSchema.shape({
      collectionName: collectionNameField,
      query: searchQueryField,
      /** Without it, archived records are left out unless `recordIds` names them. */
      contentState: createEnumField(CONTENT_STATES),
      recordIds: createListField(idField.required(), LIMITS.cityIdCount),
      /** Each keeps the records whose top-level `field` equals `value`. */
      filters: createListField(
        object({field: idField.required(), value: titleField.required()}),
        10,
      ),
      sortField: idField,
      sortDirection: createEnumField(['asc', 'desc'] as const),
    }),
  },
  importContent: {
    access: 'editor',
    schema: object({
      kind: createEnumField(IMPORT_KINDS).required(),
      /** The offer that receives the branches. */
      offerId: idField.when('kind', {
        is: 'branches',
        then: field => field.required(),
      }),
      rows: createListField(
        object({
          rowNumber: integerField.min(1).required(),
          record: recordField,
        }),
        LIMITS.importRowCount,
      ).required(),
    }),
  },
  uploadImage: {
    access: 'editor',
    schema: object({
      contentType: createEnumField([
        'image/webp',
        'image/jpeg',
      ] as const).required(),
      base64Data: textField
        .max(Math.ceil(LIMITS.imageByteCount / 3) * 4)
        .required(),
    }),
  },
} satisfies CallableContracts<ContentResponses>;
