import type {CallableInput, CareerTip, Page} from '@zuckerl/contracts';
import {omitStorageFields} from '../content/contentStore';
import {queryPublished, readPublished} from '../content/visibility';
import {readPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';

export async function listCareerTips(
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

export async function getCareerTip(
  context: ServerContext,
  {careerTipId}: CallableInput<'getCareerTip'>,
): Promise<CareerTip> {
  return omitStorageFields(
    await readPublished(context, 'careerTips', careerTipId),
  );
}
