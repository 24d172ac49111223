import {buildJob} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {HIDDEN_STATES, readIdsByPage, saveCopies} from '../support/content';

describe('jobs', () => {
  it.each([
    {filter: {}, expectedTitles: ['Barista', 'Guide', 'Lifeguard']},
    {filter: {type: 'holiday'}, expectedTitles: ['Guide', 'Lifeguard']},
    {filter: {region: 'Tirol'}, expectedTitles: ['Barista', 'Guide']},
    {filter: {type: 'holiday', region: 'Tirol'}, expectedTitles: ['Guide']},
  ] as const)(
    'are listed newest first for the filter $filter',
    async ({filter, expectedTitles}) => {
      const backend = createTestBackend();
      await backend.saveContent(
        'jobs',
        buildJob({
          title: 'Lifeguard',
          type: 'holiday',
          region: 'Wien',
          publishedAt: '2027-06-01T00:00Z',
        }),
      );
      await backend.saveContent(
        'jobs',
        buildJob({
          title: 'Guide',
          type: 'holiday',
          region: 'Tirol',
          publishedAt: '2027-06-02T00:00Z',
        }),
      );
      await backend.saveContent(
        'jobs',
        buildJob({
          title: 'Barista',
          type: 'part_time',
          region: 'Tirol',
          publishedAt: '2027-06-03T00:00Z',
        }),
      );

      const {items, totalCount} = await backend.call('listJobs', filter);

      expect(items.map(job => job.title)).toEqual(expectedTitles);
      expect(totalCount).toBe(expectedTitles.length);
    },
  );

  it('are paged without a gap or a repeat', async () => {
    const backend = createTestBackend();
    const jobIds = await saveCopies(backend, 'jobs', buildJob(), 31);

    const idsByPage = await readIdsByPage(cursor =>
      backend.call('listJobs', {cursor}),
    );

    expect(idsByPage.flat().sort()).toEqual(jobIds.sort());
  });

  it('are available until 23:59 Vienna time on validTo', async () => {
    const backend = createTestBackend();
    const job = await backend.saveContent(
      'jobs',
      buildJob({validTo: '2027-06-15'}),
    );
    backend.setCurrentTime('2027-06-15T23:59+02:00');

    await expect(backend.call('listJobs', {})).resolves.toEqual({
      items: [job],
      totalCount: 1,
      nextCursor: null,
    });
    await expect(backend.call('getJob', {jobId: job.id})).resolves.toEqual(job);
  });

  it.each([
    ...HIDDEN_STATES,
    {state: 'expired', metadata: {validTo: '2027-06-15'}},
  ])('are hidden in state $state', async ({metadata}) => {
    const backend = createTestBackend();
    const job = await backend.saveContent('jobs', buildJob(metadata));
    backend.setCurrentTime('2027-06-16T00:00+02:00');

    await expect(backend.call('listJobs', {})).resolves.toMatchObject({
      items: [],
      totalCount: 0,
    });
    await expect(backend.call('getJob', {jobId: job.id})).rejects.toMatchObject(
      buildRefusal('not-found'),
    );
  });
});
