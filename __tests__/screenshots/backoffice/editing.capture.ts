import path from 'node:path';
import {offerMessages} from '../../../backoffice/src/features/content/messages/offerMessages';
import {pageMessages} from '../../../backoffice/src/features/content/messages/pageMessages';
import {commonMessages} from '../../../backoffice/src/shared/i18n/commonMessages';
import {buildCareerTip} from '../../support/builders';
import {saveContent} from '../../support/emulatorBackend';
import {scenario} from '../support/backofficeScenario';

const COVER_PATH = path.join(__dirname, '../../../dev/covers/pizza.webp');

scenario('offer form', async ({openBackoffice, language}) => {
  const {common} = commonMessages[language];
  const {actions} = pageMessages[language].content;
  const backoffice = await openBackoffice('/offers/create');
  await backoffice.pressControl(actions.publish);
  await backoffice.captureState('form-invalid');
  await backoffice.pressControl(actions.schedule);
  await backoffice.captureState('schedule-dialog');
  await backoffice.pressControl(common.cancel);
  await backoffice.pressControl(offerMessages[language].branches.add);
  await backoffice.captureState('branch-dialog');
  await backoffice.pressControl(common.cancel);
  await backoffice.page.locator('[type=file]').setInputFiles(COVER_PATH);
  await backoffice.page.getByRole('slider').waitFor();
  await backoffice.captureState('crop-dialog');
});

scenario('conflict', async ({openBackoffice, language}) => {
  const {content, conflict} = pageMessages[language];
  const tip = await saveContent(
    'careerTips',
    buildCareerTip({isArchived: true}),
  );
  const backoffice = await openBackoffice(`/careerTips/${tip.id}`);
  await backoffice.page.locator('[name=title]').fill('Dein erster Lebenslauf');
  await saveContent('careerTips', {...tip, title: 'Lebenslauf in 5 Schritten'});
  await backoffice.pressControl(content.actions.save);
  await backoffice.waitForText(conflict.title);
  await backoffice.captureState('conflict-dialog');
});
