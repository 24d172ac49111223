import type {Page, Route} from '@playwright/test';
import {FUNCTIONS_REGION, type CallableName} from '@zuckerl/contracts';

const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};

const FAULT_HANDLERS = {
  'no network': route => route.abort('internetdisconnected'),
  'a timeout': () => Promise.resolve(),
  'a server error': route =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: {
        error: {
          status: 'INTERNAL',
          message: 'injected fault',
          details: {reason: 'server-error'},
        },
      },
    }),
  'a lost response': async route => {
    await route.fetch();
    await route.abort('connectionreset');
  },
} satisfies Record<string, (route: Route) => Promise<void>>;

function getUrlPattern(name: CallableName): string {
  return `**/${FUNCTIONS_REGION}/${name}`;
}

/** Makes the next call of `name` fail. Only with "a lost response" does it reach the server. */
export async function failNextCall(
  page: Page,
  name: CallableName,
  fault: keyof typeof FAULT_HANDLERS,
): Promise<void> {
  let hasFailed = false;
  await page.route(getUrlPattern(name), route => {
    if (hasFailed) {
      return route.fallback();
    }
    hasFailed = true;
    return FAULT_HANDLERS[fault](route);
  });
}

/** Answers every call of `name` with `body`, for a state that the shared emulators cannot be put in. */
export async function stubCallable(
  page: Page,
  name: CallableName,
  body: {result: unknown} | {error: unknown},
): Promise<void> {
  await page.route(getUrlPattern(name), route =>
    route.fulfill({headers: CORS_HEADERS, json: body}),
  );
}
