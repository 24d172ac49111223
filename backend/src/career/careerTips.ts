import type {CallableInput, CareerTip, Page} from '@zuckerl/contracts';
import {cacheContentQuery} from '../content/cacheContentQuery';
import {omitStorageFields} from '../content/contentStore';
import {queryPublished, readPublished} from '../content/visibility';
import {readPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';

async function readCareerTipPage(
  context: ServerContext,
  {cursor}: CallableInput<'listCareerTips'>,
): Promise<Page<CareerTip>> {
  const page = await readPage(queryPublished(context, 'careerTips'), {
    sortFields: ['publishedAt'],
    direction: 'desc',
    cursor,
  });
  return {...page, items: page.items.map(omitStorageFields)};
}

export const listCareerTips = cacheContentQuery(
  'careerTips',
  readCareerTipPage,
);

export async function getCareerTip(
  context: ServerContext,
  {careerTipId}: CallableInput<'getCareerTip'>,
): Promise<CareerTip> {
  return omitStorageFields(
    await readPublished(context, 'careerTips', careerTipId),
  );
}
