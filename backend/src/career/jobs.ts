import type {CallableInput, CountedPage, Job} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {cacheContentQuery} from '../content/cacheContentQuery';
import {omitStorageFields} from '../content/contentStore';
import {
  createNotFoundRefusal,
  queryPublished,
  readPublished,
} from '../content/visibility';
import {readCountedPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';

async function readJobPage(
  context: ServerContext,
  {type, region, cursor}: CallableInput<'listJobs'>,
): Promise<CountedPage<Job>> {
  const currentDate = getViennaDate(context.getCurrentTime());
  let query = queryPublished(context, 'jobs').where(
    'validTo',
    '>=',
    currentDate,
  );
  if (type) {
    query = query.where('type', '==', type);
  }
  if (region) {
    query = query.where('region', '==', region);
  }
  const page = await readCountedPage(query, {
    sortFields: ['publishedAt', 'validTo'],
    direction: 'desc',
    cursor,
  });
  return {...page, items: page.items.map(omitStorageFields)};
}

export const listJobs = cacheContentQuery('jobs', readJobPage);

export async function getJob(
  context: ServerContext,
  {jobId}: CallableInput<'getJob'>,
): Promise<Job> {
  const job = await readPublished(context, 'jobs', jobId);
  if (job.validTo < getViennaDate(context.getCurrentTime())) {
    throw createNotFoundRefusal('jobs', jobId);
  }
  return omitStorageFields(job);
}
