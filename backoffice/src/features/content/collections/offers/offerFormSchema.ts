import {LIMITS, offerSchema, type ContentInput} from '@zuckerl/contracts';
import {array, mixed, type AnyObject, type ArraySchema} from 'yup';

export type BranchValues = ContentInput<'offers'>['branches'][number];

export interface OfferValues extends Omit<ContentInput<'offers'>, 'cityIds'> {
  /** Null is the explicit choice "Nationwide"; the server stores it as an empty list. */
  cityIds: string[] | null;
}

const branchListField = offerSchema.fields.branches as ArraySchema<
  unknown[],
  AnyObject
>;

export const offerFormSchema = offerSchema
  .shape({
    // BranchDialog validates each branch. Validating 2,000 of them here would delay every keystroke.
    branches: branchListField.of(mixed()),
    cityIds: array().nullable().min(1).max(LIMITS.cityIdCount),
  })
  // Drops the hidden fields of the other kind, whose errors the editor could not see.
  .transform((values: OfferValues) =>
    values.kind === 'online'
      ? {...values, maxRedemptionsPerUser: undefined, branches: []}
      : {...values, onlineUrl: undefined, onlineCode: undefined},
  );
