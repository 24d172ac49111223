import {
  CONTENT_COLLECTION_NAMES,
  type ContentCollectionName,
  type ContentRecord,
} from '@zuckerl/contracts';
import {
  buildCareerTip,
  buildCity,
  buildContest,
  buildJob,
  buildPartner,
  buildPoll,
  buildProgramme,
  buildTrendItem,
  createUniqueText,
} from '../../support/builders';
import {createOffer, saveContent} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {
  clickButton,
  openAsEditor,
  readOpenRecord,
  waitForText,
} from './contentPages';

const recordFactories: Record<
  ContentCollectionName,
  () => Promise<ContentRecord>
> = {
  offers: () => createOffer(),
  contests: () =>
    saveContent(
      'contests',
      buildContest({scope: 'city', cityId: 'graz', minAge: 15}),
    ),
  polls: () => saveContent('polls', buildPoll()),
  trendItems: () => saveContent('trendItems', buildTrendItem()),
  careerTips: () => saveContent('careerTips', buildCareerTip()),
  jobs: () => saveContent('jobs', buildJob()),
  programmes: () => saveContent('programmes', buildProgramme()),
  partners: () => saveContent('partners', buildPartner()),
  cities: () =>
    saveContent('cities', buildCity({name: createUniqueText('City')})),
};

for (const collectionName of CONTENT_COLLECTION_NAMES) {
  test(`preserves every field of ${collectionName} on save`, async ({page}) => {
    const record = await recordFactories[collectionName]();
    await openAsEditor(page, `/${collectionName}/${record.id}`);

    await clickButton(page, 'Save');
    await waitForText(page, 'Changes saved.');

    expect(await readOpenRecord(page, collectionName)).toEqual({
      ...record,
      revision: 2,
    });
  });
}
