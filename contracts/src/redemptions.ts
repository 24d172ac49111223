import {object} from 'yup';
import type {CallableContracts, CountedPage} from './callableContract';
import {idField, pageRequestSchema, textField} from './fields';
import {LIMITS} from './limits';
import type {Offer} from './offers';

export const REDEMPTION_LIFETIME_MS = 10 * 60 * 1000;

export type RedemptionStatus = 'active' | 'used' | 'expired';

export interface Redemption {
  id: string;
  offerId: string;
  userId: string;
  /** Eight characters without the hyphen. */
  code: string;
  createdAt: string;
  expiresAt: string;
  status: RedemptionStatus;
  usedAt?: string;
  /** The offer as it was when the code was issued. */
  offer: Pick<
    Offer,
    'partnerName' | 'title' | 'discountText' | 'category' | 'imageUrl'
  >;
  /** The server's clock at the response, from which the phone derives its clock offset. */
  serverTime: string;
}

/** An accepted code as the partner sees it. It never identifies the user. */
export interface Scan {
  id: string;
  offerId: string;
  code: string;
  status: 'used';
  usedAt: string;
  offer: Pick<Offer, 'partnerName' | 'title' | 'discountText' | 'conditions'>;
}

export function normalizeRedemptionCode(input: string): string {
  return input.replace(/[\s-]/g, '').toUpperCase();
}

export function formatRedemptionCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function getRedemptionStatus(
  {usedAt, expiresAt}: Pick<Redemption, 'usedAt' | 'expiresAt'>,
  currentTime: Date,
): RedemptionStatus {
  if (usedAt) {
    return 'used';
  }
  return currentTime.getTime() < Date.parse(expiresAt) ? 'active' : 'expired';
}

export interface RedemptionResponses {
  redeem: Redemption;
  getRedemption: Redemption;
  /** Newest first. */
  listRedemptions: CountedPage<Redemption>;
  /** Refusals: `invalid-code` (another partner's code too), `code-used`, `code-expired`. */
  scanRedemption: Scan;
  /** The partner's scans of the current Vienna day, newest first. */
  listTodaysScans: CountedPage<Scan>;
}

export const redemptionCallables = {
  redeem: {
    access: 'account',
    // A retry with the same requestId returns the code that the first attempt issued.
    schema: object({offerId: idField.required(), requestId: idField}),
  },
  getRedemption: {
    access: 'token',
    schema: object({redemptionId: idField.required()}),
  },
  listRedemptions: {access: 'token', schema: pageRequestSchema},
  scanRedemption: {
    access: 'partner',
    schema: object({
      code: textField.max(LIMITS.idLength).required(),
      requestId: idField,
    }),
  },
  listTodaysScans: {access: 'partner', schema: pageRequestSchema},
} satisfies CallableContracts<RedemptionResponses>;
