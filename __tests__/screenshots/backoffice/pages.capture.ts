import {CONTENT_COLLECTION_NAMES} from '@zuckerl/contracts';
import {scenario} from '../support/backofficeScenario';
import {OFFER_ID} from '../support/demoContent';
import {PHONE_DISPLAYS} from '../support/displays';

const LIST_ROUTES = {
  offers: '/offers',
  entries: '/contests/ski-weekend/entries',
  pushes: '/pushes',
  staff: '/staff',
};
const ALL_ROUTES = {
  dashboard: '/',
  offer: `/offers/${OFFER_ID}`,
  ...LIST_ROUTES,
};

for (const backend of [
  undefined,
  'loading',
  'empty',
  'error',
  'offline',
  'worst-case',
] as const) {
  const stateName = backend ?? 'content';
  scenario(`pages ${stateName}`, async ({openBackoffice}) => {
    const backoffice = await openBackoffice('/', {backend});
    const routes = backend === 'empty' ? LIST_ROUTES : ALL_ROUTES;
    for (const [pageName, route] of Object.entries(routes)) {
      await backoffice.openRoute(route);
      if (backend === 'loading') {
        await backoffice.page.locator('.MuiSkeleton-root').first().waitFor();
      }
      await backoffice.captureState(`${pageName}-${stateName}`);
    }
  });
}

scenario('pages on a phone', async ({openBackoffice}) => {
  const backoffice = await openBackoffice('/', {displays: PHONE_DISPLAYS});
  const routes = {...ALL_ROUTES, import: '/import', push: '/pushes/create'};
  for (const [pageName, route] of Object.entries(routes)) {
    await backoffice.openRoute(route);
    await backoffice.captureState(`${pageName}-content`);
  }
});

scenario('collections', async ({openBackoffice}) => {
  const backoffice = await openBackoffice('/offers/missing');
  await backoffice.captureState('record-not-found');
  for (const collectionName of CONTENT_COLLECTION_NAMES) {
    await backoffice.openRoute(`/${collectionName}`);
    await backoffice.captureState(`${collectionName}-list`);
    await backoffice.openRoute(`/${collectionName}/create`);
    await backoffice.captureState(`${collectionName}-form`);
  }
});
