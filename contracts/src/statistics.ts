import type {CallableContracts} from './callableContract';
import type {Contest} from './contests';
import {emptyRequestSchema} from './fields';
import type {Offer} from './offers';

export const STATISTICS_DAY_COUNT = 30;

export interface CodeCounts {
  issuedCount: number;
  scannedCount: number;
}

/** The counts cover the last `STATISTICS_DAY_COUNT` Vienna days, including today. */
export interface Statistics {
  /** One element a day, oldest first. */
  days: (CodeCounts & {date: string})[];
  topOffers: (CodeCounts & {
    offerId: string;
    title: string;
    partnerName: string;
  })[];
  partners: (CodeCounts & {partnerId: string; name: string})[];
  offersEndingSoon: Pick<Offer, 'id' | 'title' | 'partnerName' | 'validTo'>[];
  contestsAwaitingDraw: Pick<Contest, 'id' | 'title' | 'endsAt' | 'drawAt'>[];
}

export interface StatisticsResponses {
  getStatistics: Statistics;
}

export const statisticsCallables = {
  getStatistics: {access: 'editor', schema: emptyRequestSchema},
} satisfies CallableContracts<StatisticsResponses>;
