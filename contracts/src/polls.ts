import {object} from 'yup';
import type {CallableContracts, Page} from './callableContract';
import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import {
  createListField,
  idField,
  instantField,
  pageRequestSchema,
  titleField,
} from './fields';
import {LIMITS} from './limits';
import {createOrderTest} from './orderTest';

export interface PollOption {
  id: string;
  label: string;
}

export interface Poll extends ContentMetadata {
  question: string;
  options: PollOption[];
  opensAt: string;
  closesAt: string;
}

/** Never carries counts. */
export interface PublicPoll extends Poll {
  /** The caller's own choice. */
  votedOptionId: string | null;
}

export interface PollResults {
  options: (PollOption & {votes: number; percentage: number})[];
  totalVotes: number;
  votedOptionId: string | null;
}

export function isPollOpen(
  {opensAt, closesAt}: Pick<Poll, 'opensAt' | 'closesAt'>,
  currentTime: Date,
): boolean {
  return (
    Date.parse(opensAt) <= currentTime.getTime() &&
    currentTime.getTime() < Date.parse(closesAt)
  );
}

export const pollSchema = contentMetadataSchema.shape({
  question: titleField.required(),
  options: createListField(
    object({id: idField, label: titleField.required()}),
    LIMITS.maxPollOptionCount,
  )
    .min(LIMITS.minPollOptionCount)
    .required(),
  opensAt: instantField.required(),
  closesAt: instantField.required().test(createOrderTest('opensAt')),
});

export interface PollResponses {
  /** Open polls, then past ones. A poll that has not opened is not listed. */
  listPolls: Page<PublicPoll>;
  vote: PollResults;
  /** Refused with `forbidden` while the poll is open and the caller has not voted. */
  getPollResults: PollResults;
  /** The current counts of any poll, for editors. */
  getPollStatistics: PollResults;
}

const pollRequestSchema = object({pollId: idField.required()});

export const pollCallables = {
  listPolls: {access: 'public', schema: pageRequestSchema},
  vote: {
    access: 'account',
    schema: pollRequestSchema.shape({optionId: idField.required()}),
  },
  getPollResults: {access: 'token', schema: pollRequestSchema},
  getPollStatistics: {access: 'editor', schema: pollRequestSchema},
} satisfies CallableContracts<PollResponses>;
