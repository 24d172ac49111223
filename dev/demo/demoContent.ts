import {
  BUNDLED_CITIES,
  type ContentCollectionName,
  type ContentInput,
  type FederalState,
} from '@zuckerl/contracts';
import {CAREER_TIPS} from './data/careerTips';
import {CONTESTS} from './data/contests';
import type {
  ContestDefinition,
  InstitutionDefinition,
  JobDefinition,
  PollDefinition,
  TrendDefinition,
} from './data/definitions';
import {INSTITUTIONS} from './data/institutions';
import {JOBS} from './data/jobs';
import {POLLS} from './data/polls';
import {TRENDS} from './data/trends';
import {createDemoCalendar} from './demoCalendar';
import {buildOffer, OFFERS} from './demoOffers';
import {buildMetadata, createSlug, type DemoContext} from './recordFields';

export type DemoContent = {
  [Name in ContentCollectionName]: ContentInput<Name>[];
};

export const DRAW_DELAY_DAYS = 3;

/** When the partners and cities were published. */
const LAUNCH_DAY = -120;

function buildContest(
  contest: ContestDefinition,
  context: DemoContext,
): ContentInput<'contests'> {
  const {coverName, publishDay, startDay, endDay, ...fields} = contest;
  return {
    ...fields,
    ...buildMetadata(contest, context),
    imageUrl: context.getCoverUrl(coverName),
    scope: contest.cityId ? 'city' : 'austria',
    startsAt: context.getDayStart(startDay),
    endsAt: context.getDeadline(endDay),
    drawAt: context.getDate(endDay + DRAW_DELAY_DAYS),
  };
}

function buildPoll(
  poll: PollDefinition,
  context: DemoContext,
): ContentInput<'polls'> {
  return {
    ...buildMetadata(poll, context),
    question: poll.question,
    options: poll.options.map(([label]) => ({id: createSlug(label), label})),
    opensAt: context.getDayStart(poll.publishDay ?? 0),
    closesAt: context.getDeadline(poll.endDay),
  };
}

function buildTrendItem(
  trend: TrendDefinition,
  context: DemoContext,
): ContentInput<'trendItems'> {
  const {coverName, publishDay, ...fields} = trend;
  return {
    ...fields,
    ...buildMetadata(trend, context),
    linkUrl: `https://example.com/magazin/${trend.id}`,
    imageUrl: coverName && context.getCoverUrl(coverName),
  };
}

function buildJobs(
  job: JobDefinition,
  context: DemoContext,
): ContentInput<'jobs'>[] {
  const {employerByRegion, publishDay, endDay, ...fields} = job;
  return Object.entries(employerByRegion).map(([region, employer], index) => {
    const id = createSlug(`${job.id} ${region}`);
    return {
      ...fields,
      // One day apart, so that a job's regional copies are not listed together.
      ...buildMetadata(
        {
          ...job,
          id,
          publishDay:
            publishDay !== null && publishDay <= 0
              ? publishDay - index
              : publishDay,
        },
        context,
      ),
      employer,
      region: region as FederalState,
      applyUrl: `https://example.com/jobs/${id}`,
      validTo: context.getDate(endDay),
    };
  });
}

function buildProgrammes(
  definition: InstitutionDefinition,
  context: DemoContext,
): ContentInput<'programmes'>[] {
  return definition.programmes.map(
    ([name, level, durationSemesters, language = 'Deutsch']) => {
      const id = createSlug(`${definition.id} ${name}`);
      return {
        ...buildMetadata({...definition, id}, context),
        name,
        institution: definition.institution,
        level,
        city: definition.city,
        durationSemesters,
        language,
        url: `https://example.org/studium/${id}`,
      };
    },
  );
}

/** Builds an editor's input for every demo record, with dates relative to `currentTime`. */
export function buildDemoContent(
  currentTime: Date,
  coverBaseUrl: string,
): DemoContent {
  const context: DemoContext = {
    ...createDemoCalendar(currentTime),
    getCoverUrl: coverName => `${coverBaseUrl}/${coverName}.webp`,
  };
  const partnerNames = new Set(OFFERS.map(({partnerName}) => partnerName));
  return {
    cities: BUNDLED_CITIES.map(city => ({
      ...city,
      ...buildMetadata({id: city.id, publishDay: LAUNCH_DAY}, context),
    })),
    partners: [...partnerNames].map(name => ({
      ...buildMetadata({id: createSlug(name), publishDay: LAUNCH_DAY}, context),
      name,
    })),
    offers: OFFERS.map(offer => buildOffer(offer, context)),
    contests: CONTESTS.map(contest => buildContest(contest, context)),
    polls: POLLS.map(poll => buildPoll(poll, context)),
    trendItems: TRENDS.map(trend => buildTrendItem(trend, context)),
    careerTips: CAREER_TIPS.map(tip => ({
      ...buildMetadata(tip, context),
      title: tip.title,
      body: tip.paragraphs.join('\n\n'),
    })),
    jobs: JOBS.flatMap(job => buildJobs(job, context)),
    programmes: INSTITUTIONS.flatMap(institution =>
      buildProgrammes(institution, context),
    ),
  };
}
