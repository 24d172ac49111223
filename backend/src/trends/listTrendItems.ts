import type {CallableInput, Page, TrendItem} from '@zuckerl/contracts';
import {cacheContentQuery} from '../content/cacheContentQuery';
import {omitStorageFields} from '../content/contentStore';
import {queryPublished} from '../content/visibility';
import {readPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';

async function readTrendItemPage(
  context: ServerContext,
  {topics = [], cursor}: CallableInput<'listTrendItems'>,
): Promise<Page<TrendItem>> {
  let query = queryPublished(context, 'trendItems');
  if (topics.length > 0) {
    query = query.where('topic', 'in', [...new Set(topics)]);
  }
  const page = await readPage(query, {
    sortFields: ['publishedAt'],
    direction: 'desc',
    cursor,
  });
  return {...page, items: page.items.map(omitStorageFields)};
}

export const listTrendItems = cacheContentQuery(
  'trendItems',
  readTrendItemPage,
);
