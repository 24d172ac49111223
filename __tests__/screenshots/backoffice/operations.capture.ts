import type {PushCampaign} from '@zuckerl/contracts';
import {drawMessages} from '../../../backoffice/src/features/draws/messages';
import {importMessages} from '../../../backoffice/src/features/imports/messages';
import {staffMessages} from '../../../backoffice/src/features/staff/messages';
import {stubCallable} from '../../e2e/support/callableFaults';
import {scenario} from '../support/backofficeScenario';
import {OFFER_ID} from '../support/demoContent';

const FAILED_CAMPAIGN: PushCampaign = {
  id: 'failed',
  collectionName: 'offers',
  recordId: OFFER_ID,
  title: '2 für 1 bei Forno Lend',
  message: 'Nur diese Woche: zwei Pizzen bestellen, eine zahlen.',
  status: 'failed',
  isEarlyAccess: true,
  audienceSize: 12_840,
  sentCount: 5_480,
  failedCount: 20,
  failureMessage: 'the push relay answered 502',
  createdAt: new Date().toISOString(),
};

const JOBS_CSV = `title,employer,type,region,description,salary,link,valid until
Badeaufsicht,Freibad Süd,Ferialjob,Kärnten,Becken und Kassa,1.900 € brutto,https://jobs.invalid/1,2099-01-01
Barista,Café Lend,Minijob,Steiermark,Am Wochenende,600 € brutto,https://jobs.invalid/2,bald`;

scenario('draws', async ({openBackoffice, language}) => {
  const {draws} = drawMessages[language];
  const backoffice = await openBackoffice('/contests/city-bike/entries');
  await backoffice.captureState('draw-ready');
  await backoffice.pressControl(draws.draw.start);
  await backoffice.captureState('draw-dialog');
  await backoffice.page.keyboard.press('Escape');
  await backoffice.openRoute('/contests/study-laptop/entries');
  await backoffice.captureState('winners');
  await backoffice.pressControl(draws.redraw.start);
  await backoffice.captureState('redraw-dialog');
});

scenario('pushes', async ({openBackoffice}) => {
  const backoffice = await openBackoffice('/pushes/create');
  await backoffice.captureState('push-form');
  const items = ['sending', 'failed', 'completed'].map(status => ({
    ...FAILED_CAMPAIGN,
    id: status,
    status,
  }));
  await stubCallable(backoffice.page, 'listPushCampaigns', {
    result: {items, nextCursor: null},
  });
  await stubCallable(backoffice.page, 'getPushCampaign', {
    result: FAILED_CAMPAIGN,
  });
  await backoffice.openRoute('/pushes');
  await backoffice.captureState('push-list');
  await backoffice.openRoute('/pushes/failed');
  await backoffice.captureState('push-failed');
});

scenario('import', async ({openBackoffice, language}) => {
  const {imports} = importMessages[language];
  const [importOneRow = ''] = imports.send.start.split(' ||||');
  const backoffice = await openBackoffice('/import?kind=jobs');
  await backoffice.captureState('import');
  await backoffice.page.locator('[type=file]').setInputFiles({
    name: 'Jobs.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(JOBS_CSV),
  });
  await backoffice.waitForText(imports.rows.total);
  await backoffice.captureState('import-preview');
  await stubCallable(backoffice.page, 'importContent', {
    result: {createdCount: 1, duplicateCount: 0, rejectedRows: []},
  });
  await backoffice.pressControl(importOneRow);
  await backoffice.waitForText(imports.result.title);
  await backoffice.captureState('import-result');
});

scenario('invitation', async ({openBackoffice, language}) => {
  const backoffice = await openBackoffice('/staff');
  await backoffice.pressControl(staffMessages[language].staff.invitation.open);
  await backoffice.captureState('invitation-dialog');
});
