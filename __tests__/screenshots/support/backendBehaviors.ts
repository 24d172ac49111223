import type {Page, Route} from '@playwright/test';
import {FUNCTIONS_REGION, LIMITS} from '@zuckerl/contracts';

const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `);
}

export const LONG_TITLE = repeatToLength(
  'Überraschendes Donaudampfschifffahrtswochenende für dich und alle deine Leute',
  LIMITS.titleLength,
);
const LONG_NAME = 'Österreichische Bäckerei und Konditorei am Hauptplatz GmbH';

const WORST_CASE_FIELDS = new Map([
  ['title', LONG_TITLE],
  ['offerTitle', LONG_TITLE],
  ['question', LONG_TITLE],
  ['prize', LONG_TITLE],
  ['name', LONG_NAME],
  ['label', LONG_NAME],
  ['partnerName', LONG_NAME],
  ['employer', LONG_NAME],
  ['institution', LONG_NAME],
  ['discountText', repeatToLength('−20 % auf alles außer Tiernahrung', 120)],
  ['imageUrl', 'https://images.invalid/cover.webp'],
]);

/** Rewrites the response, because saved records would appear in the other scenarios' lists. */
async function replaceFields(
  route: Route,
  valuesByField: Map<string, unknown>,
): Promise<void> {
  const response = await route.fetch();
  const json = JSON.parse(
    await response.text(),
    (fieldName, value) => valuesByField.get(fieldName) ?? value,
  );
  await route.fulfill({response, json});
}

const ROUTE_HANDLERS = {
  loading: () => Promise.resolve(),
  offline: route => route.abort('internetdisconnected'),
  empty: route =>
    route.fulfill({
      headers: CORS_HEADERS,
      json: {result: {items: [], nextCursor: null, totalCount: 0}},
    }),
  error: route =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: {error: {status: 'INTERNAL', details: {reason: 'server-error'}}},
    }),
  'worst-case': route => replaceFields(route, WORST_CASE_FIELDS),
  'early-access': route =>
    replaceFields(route, new Map([['isEarlyAccess', true]])),
} satisfies Record<string, (route: Route) => Promise<void>>;

export type BackendBehavior = keyof typeof ROUTE_HANDLERS;

/** The cities and the staff sign-in stay intact. `empty` applies only to the `list…` callables. */
export async function simulateBackend(
  page: Page,
  behavior: BackendBehavior,
): Promise<void> {
  const namePrefix = behavior === 'empty' ? 'list' : '';
  await page.route(
    new RegExp(
      `/${FUNCTIONS_REGION}/(?!listCities|getStaffIdentity)${namePrefix}`,
    ),
    ROUTE_HANDLERS[behavior],
  );
}
