import {CONTENT_COLLECTION_NAMES} from '@zuckerl/contracts';
import {scenario} from '../support/backofficeScenario';
import {OFFER_ID} from '../support/demoContent';

const ROUTES = {
  dashboard: '/',
  offers: '/offers',
  offer: `/offers/${OFFER_ID}`,
  entries: '/contests/ski-weekend/entries',
  pushes: '/pushes',
  staff: '/staff',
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
    for (const [pageName, route] of Object.entries(ROUTES)) {
      await backoffice.openRoute(route);
      await backoffice.captureState(`${pageName}-${stateName}`);
    }
  });
}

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
