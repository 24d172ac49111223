// The compact form in which demo content is written. demoContent.ts expands it to editors' input.
import type {
  CareerTip,
  Contest,
  FederalState,
  Job,
  Offer,
  Programme,
  TrendItem,
} from '@zuckerl/contracts';

/** A number of days from today; negative in the past. */
export type DayOffset = number;

export interface Definition {
  id: string;
  /** Null for a draft. */
  publishDay: DayOffset | null;
  isArchived?: boolean;
}

/** `address` has the form "<street>, <postcode> <city>". */
export type BranchDefinition = [
  name: string,
  address: string,
  lat: number,
  lng: number,
];

export interface OfferDefinition
  extends
    Definition,
    Pick<
      Offer,
      | 'partnerName'
      | 'title'
      | 'discountText'
      | 'category'
      | 'conditions'
      | 'onlineCode'
    > {
  coverName: string;
  endDay: DayOffset;
  maxRedemptionsPerUser?: number;
  /** Absent for an online offer. */
  branches?: BranchDefinition[];
  /** Without it, an in-store offer is listed in the cities of its branches. */
  isNationwide?: boolean;
}

export interface ContestDefinition
  extends
    Definition,
    Pick<
      Contest,
      | 'title'
      | 'prize'
      | 'conditions'
      | 'cityId'
      | 'minAge'
      | 'maxAge'
      | 'question'
    > {
  coverName: string;
  startDay: DayOffset;
  endDay: DayOffset;
}

export interface PollDefinition extends Definition {
  question: string;
  endDay: DayOffset;
  options: [label: string, voteCount: number][];
}

export interface TrendDefinition
  extends Definition, Pick<TrendItem, 'topic' | 'title' | 'body'> {
  coverName?: string;
}

export interface CareerTipDefinition
  extends Definition, Pick<CareerTip, 'title'> {
  paragraphs: string[];
}

export interface JobDefinition
  extends
    Definition,
    Pick<Job, 'title' | 'type' | 'description' | 'salaryText'> {
  endDay: DayOffset;
  /** One job is created for each entry. */
  employerByRegion: Partial<Record<FederalState, string>>;
}

export interface InstitutionDefinition
  extends Definition, Pick<Programme, 'institution' | 'city'> {
  programmes: [
    name: string,
    level: Programme['level'],
    durationSemesters?: number,
    language?: string,
  ][];
}
