import type {CallableContracts} from './callableContract';
import type {Contest} from './contests';
import {emptyRequestSchema} from './fields';
import type {Offer} from './offers';

export const STATISTICS_DAY_COUNT = 30;

export interface CodeCounts {
  issuedCount: number;
  /** A scan counts on the day its code was issued, so this never exceeds `issuedCount`. */
  scannedCount: number;
}

/** The counts cover the last `STATISTICS_DAY_COUNT` Vienna days, including today. */
export interface Statistics {
  /** One element a day, oldest first. */
  days: (CodeCounts & {date: string})[];
  /** The 10 offers with the most issued codes, in descending order. */
  topOffers: (CodeCounts & {
    offerId: string;
    title: string;
    partnerName: string;
  })[];
  /** The 200 partners with the most issued codes, in descending order. */
  partners: (CodeCounts & {partnerId: string; name: string})[];
  /** The first 10 published offers that end within 7 days. */
  offersEndingSoon: Pick<Offer, 'id' | 'title' | 'partnerName' | 'validTo'>[];
  contestsAwaitingDraw: Pick<Contest, 'id' | 'title' | 'endsAt' | 'drawAt'>[];
}

export interface StatisticsResponses {
  getStatistics: Statistics;
}

export const statisticsCallables = {
  getStatistics: {access: 'editor', schema: emptyRequestSchema},
} satisfies CallableContracts<StatisticsResponses>;
