import {object} from 'yup';
import type {
  CallableContracts,
  CountedPage,
  EmptyResponse,
} from './callableContract';
import type {ContestEntry} from './contests';
import {
  booleanField,
  createEnumField,
  createListField,
  idField,
  integerField,
  pageRequestSchema,
} from './fields';
import {LIMITS} from './limits';

export const REDRAW_REASONS = ['ineligible', 'no_reply'] as const;
export const MAX_ENTRANT_PAGE_SIZE = 500;
export const MAX_EXCLUSION_BATCH_SIZE = 200;

/** An entry as editors see it. The contact fields come from the Auth user and are not stored. */
export interface Entrant extends ContestEntry {
  email?: string;
  phoneNumber?: string;
  isVerified: boolean;
  /** When the winner's mail was accepted by the SMTP server. */
  notifiedAt?: string;
}

export interface Redraw {
  reason: (typeof REDRAW_REASONS)[number];
  drawnAt: string;
  /** The editor's address; null once that account is deleted. */
  drawnBy: string | null;
  entryCount: number;
}

export interface Draw extends Omit<Redraw, 'reason'> {
  contestId: string;
  /** A winner whose account was deleted remains, without answer and contact fields. */
  winners: Entrant[];
  redraws: Redraw[];
}

export interface DrawResponses {
  listEntrants: CountedPage<Entrant> & {excludedCount: number};
  /** Refused with `already-drawn` when it would exclude a winner. */
  setEntriesExcluded: EmptyResponse;
  /** Refusals: `not-closed`, `already-drawn`, `no-entries`. */
  drawWinners: Draw;
  /** Refusals: `conflict` (`userId` is not a winner), `no-entries`. */
  redrawWinner: Draw;
  /** Mails the winners whose `notifiedAt` is missing. Refusals: `delivery-failed`, `not-configured`. */
  notifyWinners: Draw;
  getDraw: Draw | null;
}

const contestRequestSchema = object({contestId: idField.required()});

export const drawCallables = {
  listEntrants: {
    access: 'editor',
    schema: pageRequestSchema.shape({
      contestId: idField.required(),
      pageSize: integerField.min(1).max(MAX_ENTRANT_PAGE_SIZE),
    }),
  },
  setEntriesExcluded: {
    access: 'editor',
    schema: contestRequestSchema.shape({
      userIds: createListField(idField.required(), MAX_EXCLUSION_BATCH_SIZE)
        .min(1)
        .required(),
      isExcluded: booleanField.required(),
    }),
  },
  drawWinners: {
    access: 'editor',
    schema: contestRequestSchema.shape({
      winnerCount: integerField.min(1).max(LIMITS.winnerCount).required(),
    }),
  },
  redrawWinner: {
    access: 'editor',
    schema: contestRequestSchema.shape({
      userId: idField.required(),
      reason: createEnumField(REDRAW_REASONS).required(),
    }),
  },
  notifyWinners: {access: 'editor', schema: contestRequestSchema},
  getDraw: {access: 'editor', schema: contestRequestSchema},
} satisfies CallableContracts<DrawResponses>;
