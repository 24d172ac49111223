import {object} from 'yup';
import type {CallableContracts, CountedPage, Page} from './callableContract';
import {FEDERAL_STATES, type FederalState} from './cities';
import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import {
  calendarDateField,
  createEnumField,
  idField,
  longTextField,
  pageRequestSchema,
  titleField,
  webUrlField,
} from './fields';

export const JOB_TYPES = [
  'holiday',
  'part_time',
  'apprenticeship',
  'full_time',
] as const;
export type JobType = (typeof JOB_TYPES)[number];

export interface Job extends ContentMetadata {
  title: string;
  employer: string;
  type: JobType;
  region: FederalState;
  description: string;
  /** Austrian job advertisements must state the minimum pay. */
  salaryText: string;
  applyUrl: string;
  validTo: string;
}

export interface CareerTip extends ContentMetadata {
  title: string;
  /** Plain text. A blank line separates paragraphs; "# " starts a heading and "- " a list item. */
  body: string;
}

export const jobSchema = contentMetadataSchema.shape({
  title: titleField.required(),
  employer: titleField.required(),
  type: createEnumField(JOB_TYPES).required(),
  region: createEnumField(FEDERAL_STATES).required(),
  description: longTextField.required(),
  salaryText: titleField.required(),
  applyUrl: webUrlField.required(),
  validTo: calendarDateField.required(),
});

export const careerTipSchema = contentMetadataSchema.shape({
  title: titleField.required(),
  body: longTextField.required(),
});

export interface CareerResponses {
  /** Newest first, without the expired ones. */
  listJobs: CountedPage<Job>;
  getJob: Job;
  listCareerTips: Page<CareerTip>;
  getCareerTip: CareerTip;
}

export const careerCallables = {
  listJobs: {
    access: 'public',
    schema: pageRequestSchema.shape({
      type: createEnumField(JOB_TYPES),
      region: createEnumField(FEDERAL_STATES),
    }),
  },
  getJob: {access: 'public', schema: object({jobId: idField.required()})},
  listCareerTips: {access: 'public', schema: pageRequestSchema},
  getCareerTip: {
    access: 'public',
    schema: object({careerTipId: idField.required()}),
  },
} satisfies CallableContracts<CareerResponses>;
