import type {ContentCollectionName} from '@zuckerl/contracts';
import type {ServerEnvironment} from '../../backend/src/core/serverContext';
import {createDemoAccounts, type DemoEditor} from './demoAccounts';
import {createDemoActivity} from './demoActivity';
import {buildDemoContent} from './demoContent';
import {createDemoHistory} from './demoHistory';

/** Fills an empty project. `editor` saves the content, so it is validated like any editor's input. */
export async function loadDemoData(
  environment: ServerEnvironment,
  editor: DemoEditor,
  coverBaseUrl: string,
): Promise<void> {
  const content = buildDemoContent(environment.getCurrentTime(), coverBaseUrl);

  // One record at a time, because each save locks the collection's version document.
  async function saveCollection(
    collectionName: ContentCollectionName,
  ): Promise<void> {
    for (const record of content[collectionName]) {
      await editor.call('saveContent', {collectionName, record});
    }
  }

  await saveCollection('partners');
  const [accounts] = await Promise.all([
    createDemoAccounts(environment, editor),
    saveCollection('offers'),
    saveCollection('contests'),
    saveCollection('polls'),
  ]);
  await Promise.all([
    createDemoActivity({...accounts, ...createDemoHistory(environment)}),
    saveCollection('cities'),
    saveCollection('trendItems'),
    saveCollection('careerTips'),
    saveCollection('jobs'),
    saveCollection('programmes'),
  ]);
}
