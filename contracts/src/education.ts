import {object} from 'yup';
import type {CallableContracts, CountedPage} from './callableContract';
import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import {
  createEnumField,
  idField,
  integerField,
  pageRequestSchema,
  searchQueryField,
  titleField,
  webUrlField,
} from './fields';

export const PROGRAMME_LEVELS = [
  'university',
  'applied_sciences',
  'other',
  'master',
] as const;
export type ProgrammeLevel = (typeof PROGRAMME_LEVELS)[number];

export interface Programme extends ContentMetadata {
  name: string;
  institution: string;
  level: ProgrammeLevel;
  city: string;
  durationSemesters?: number;
  language: string;
  url: string;
}

const levelField = createEnumField(PROGRAMME_LEVELS).required();

export const programmeSchema = contentMetadataSchema.shape({
  name: titleField.required(),
  institution: titleField.required(),
  level: levelField,
  city: titleField.required(),
  durationSemesters: integerField.min(1).max(20),
  language: titleField.required(),
  url: webUrlField.required(),
});

export interface EducationResponses {
  listProgrammes: CountedPage<Programme>;
  getProgramme: Programme;
}

export const educationCallables = {
  listProgrammes: {
    access: 'public',
    schema: pageRequestSchema.shape({
      level: levelField,
      query: searchQueryField,
    }),
  },
  getProgramme: {
    access: 'public',
    schema: object({programmeId: idField.required()}),
  },
} satisfies CallableContracts<EducationResponses>;
