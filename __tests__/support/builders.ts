import {randomUUID} from 'node:crypto';
import type {Branch, ContentInput} from '@zuckerl/contracts';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Before and after any clock that a test runs with. */
export const DISTANT_PAST = '2000-01-01T00:00:00.000Z';
export const DISTANT_FUTURE = '2099-01-01T00:00:00.000Z';

/** The reserved domain `invalid` never resolves. */
const IMAGE_URL = 'https://images.invalid/cover.webp';
const PUBLISHED = {publishedAt: DISTANT_PAST, isArchived: false};

/** Makes text unique among the tests that share one emulator project. */
export function createUniqueText(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function buildBranch(
  overrides: Partial<Branch> = {},
): Omit<Branch, 'id'> {
  return {
    name: 'Lend',
    street: 'Lendplatz 14',
    postcode: '8020',
    city: 'Graz',
    lat: 47.0745,
    lng: 15.4302,
    ...overrides,
  };
}

export function buildOffer(
  overrides: Partial<ContentInput<'offers'>> = {},
): ContentInput<'offers'> {
  return {
    ...PUBLISHED,
    partnerId: 'partner',
    title: 'Two for one',
    discountText: '2 for 1',
    category: 'food',
    kind: 'in_store',
    imageUrl: IMAGE_URL,
    validFrom: '2000-01-01',
    validTo: '2099-01-01',
    conditions: 'Dine-in only.',
    maxRedemptionsPerUser: 1,
    branches: [buildBranch()],
    cityIds: ['graz'],
    ...overrides,
  };
}

export function buildContest(
  overrides: Partial<ContentInput<'contests'>> = {},
): ContentInput<'contests'> {
  return {
    ...PUBLISHED,
    title: 'Ski weekend',
    prize: 'Two nights',
    imageUrl: IMAGE_URL,
    conditions: 'No cash payment.',
    startsAt: DISTANT_PAST,
    endsAt: DISTANT_FUTURE,
    drawAt: '2099-01-05',
    scope: 'austria',
    ...overrides,
  };
}

export function buildPoll(
  overrides: Partial<ContentInput<'polls'>> = {},
): ContentInput<'polls'> {
  return {
    ...PUBLISHED,
    question: 'Tram or bike?',
    options: [
      {id: 'tram', label: 'Tram'},
      {id: 'bike', label: 'Bike'},
    ],
    opensAt: DISTANT_PAST,
    closesAt: DISTANT_FUTURE,
    ...overrides,
  };
}

export function buildTrendItem(
  overrides: Partial<ContentInput<'trendItems'>> = {},
): ContentInput<'trendItems'> {
  return {
    ...PUBLISHED,
    topic: 'music',
    title: 'Five bands',
    body: 'On tour now.',
    linkUrl: 'https://trends.invalid/bands',
    ...overrides,
  };
}

export function buildCareerTip(
  overrides: Partial<ContentInput<'careerTips'>> = {},
): ContentInput<'careerTips'> {
  return {
    ...PUBLISHED,
    title: 'Write a CV',
    body: 'Keep it to one page.',
    ...overrides,
  };
}

export function buildJob(
  overrides: Partial<ContentInput<'jobs'>> = {},
): ContentInput<'jobs'> {
  return {
    ...PUBLISHED,
    title: 'Lifeguard',
    employer: 'Freibad',
    type: 'holiday',
    region: 'Steiermark',
    description: 'Watch the pool.',
    salaryText: '€1,900 a month',
    applyUrl: 'https://jobs.invalid/apply',
    validTo: '2099-01-01',
    ...overrides,
  };
}

export function buildProgramme(
  overrides: Partial<ContentInput<'programmes'>> = {},
): ContentInput<'programmes'> {
  return {
    ...PUBLISHED,
    name: 'Informatik',
    institution: 'Hochschule Murtal',
    level: 'university',
    city: 'Graz',
    durationSemesters: 6,
    language: 'Deutsch',
    url: 'https://study.invalid/informatik',
    ...overrides,
  };
}

export function buildPartner(
  overrides: Partial<ContentInput<'partners'>> = {},
): ContentInput<'partners'> {
  return {...PUBLISHED, name: 'Forno', ...overrides};
}

export function buildCity(
  overrides: Partial<ContentInput<'cities'>> = {},
): ContentInput<'cities'> {
  return {
    ...PUBLISHED,
    name: 'Graz',
    state: 'Steiermark',
    lat: 47.0667,
    lng: 15.45,
    ...overrides,
  };
}
