import {object} from 'yup';
import type {CallableContracts, CountedPage, Page} from './callableContract';
import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import type {BirthYearRange, ContestStatus} from './contestRules';
import {
  booleanField,
  calendarDateField,
  createEnumField,
  idField,
  instantField,
  integerField,
  longTextField,
  pageRequestSchema,
  textField,
  titleField,
  webUrlField,
} from './fields';
import {LIMITS} from './limits';
import {createOrderTest} from './orderTest';

export const CONTEST_SCOPES = ['austria', 'city'] as const;

export interface Contest extends ContentMetadata {
  title: string;
  prize: string;
  imageUrl: string;
  conditions: string;
  startsAt: string;
  endsAt: string;
  /** The announced calendar date of the draw. */
  drawAt: string;
  scope: (typeof CONTEST_SCOPES)[number];
  cityId?: string;
  minAge?: number;
  maxAge?: number;
  question?: string;
  /** Set by `drawWinners`; `saveContent` cannot change it. */
  drawnAt?: string;
}

/** An entry as its owner sees it. */
export interface ContestEntry {
  id: string;
  contestId: string;
  userId: string;
  answer?: string;
  consent: boolean;
  birthYear?: number;
  /** The entrant sees false until the draw. */
  isExcluded: boolean;
  isWinner: boolean;
  createdAt: string;
}

export interface PublicContest extends Contest {
  status: ContestStatus;
  /** Null when the contest has no age limit. */
  eligibleBirthYears: BirthYearRange | null;
  isEarlyAccess: boolean;
  /** The caller's own entry. */
  entry: ContestEntry | null;
}

export interface ContestEntrySummary extends ContestEntry {
  contest: Pick<
    Contest,
    | 'title'
    | 'prize'
    | 'imageUrl'
    | 'startsAt'
    | 'endsAt'
    | 'drawAt'
    | 'drawnAt'
  >;
}

const ageField = integerField.min(0).max(120);
export const contestAnswerField = textField.max(LIMITS.contestAnswerLength);

export const contestSchema = contentMetadataSchema.shape({
  title: titleField.required(),
  prize: titleField.required(),
  imageUrl: webUrlField.required(),
  conditions: longTextField.default(''),
  startsAt: instantField.required(),
  endsAt: instantField.required().test(createOrderTest('startsAt')),
  drawAt: calendarDateField
    .required()
    .test('order', '${path} must not precede endsAt', (drawAt, {parent}) => {
      const {endsAt} = parent as {endsAt: unknown};
      return typeof endsAt !== 'string' || drawAt >= endsAt.slice(0, 10);
    }),
  scope: createEnumField(CONTEST_SCOPES).required(),
  cityId: idField.when('scope', {
    is: 'city',
    then: field => field.required(),
    otherwise: field => field.strip(),
  }),
  minAge: ageField,
  maxAge: ageField.test(createOrderTest('minAge')),
  question: titleField,
});

export interface ContestResponses {
  /** Early-access contests, then open ones by deadline, upcoming ones and ended ones. */
  listContests: Page<PublicContest>;
  getContest: PublicContest;
  enterContest: ContestEntry;
  /** The caller's entries, newest first. */
  listContestEntries: CountedPage<ContestEntrySummary>;
}

export const contestCallables = {
  listContests: {
    access: 'public',
    schema: pageRequestSchema.shape({cityId: idField.required()}),
  },
  getContest: {
    access: 'public',
    schema: object({contestId: idField.required()}),
  },
  enterContest: {
    access: 'account',
    schema: object({
      contestId: idField.required(),
      answer: contestAnswerField,
      consent: booleanField,
    }),
  },
  listContestEntries: {access: 'token', schema: pageRequestSchema},
} satisfies CallableContracts<ContestResponses>;
