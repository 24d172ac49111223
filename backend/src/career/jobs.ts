import type {CallableInput, CountedPage, Job} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {omitStorageFields, type StoredContent} from '../content/contentStore';
import {
  createNotFoundRefusal,
  queryPublished,
  readPublished,
} from '../content/visibility';
import {
  readSectionedPage,
  sortSection,
  type ListSection,
} from '../contests/sectionPaging';
import {countDocuments} from '../core/paging';
import type {ServerContext} from '../core/serverContext';

export async function listJobs(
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
  const section: ListSection<StoredContent<'jobs'>> = {
    query,
    sortFields: ['publishedAt', 'validTo'],
    direction: 'desc',
  };
  const [page, totalCount] = await Promise.all([
    readSectionedPage([section], cursor),
    countDocuments(sortSection(section)),
  ]);
  return {...page, items: page.items.map(omitStorageFields), totalCount};
}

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
