import {EventEmitter, once} from 'node:events';
import {Query} from 'firebase-admin/firestore';
import {createCatalogLoader} from '../../../backend/src/catalog/catalogLoader';
import {getVersionDocument} from '../../../backend/src/content/contentStore';
import {buildJob} from '../../support/builders';
import {createTestBackend, type TestBackend} from '../../support/testBackend';
import {countReads} from '../support/countReads';

const loadJobCatalog = createCatalogLoader('jobs', {
  compareRecords: (first, second) => first.title.localeCompare(second.title),
  expiryField: 'validTo',
});

async function loadTitles(backend: TestBackend): Promise<string[]> {
  return (await loadJobCatalog(backend)).getRecords().map(job => job.title);
}

/** Each job's id is its title. */
async function createBackendWithJobs(titles: string[]): Promise<TestBackend> {
  const backend = createTestBackend();
  for (const title of titles) {
    await backend.saveContent('jobs', buildJob({id: title, title}));
  }
  return backend;
}

afterEach(() => jest.restoreAllMocks());

describe('createCatalogLoader', () => {
  it('reads only the version document when nothing changed', async () => {
    const backend = await createBackendWithJobs(['A', 'B', 'C']);
    await loadTitles(backend);

    expect(await countReads(() => loadTitles(backend))).toBe(1);
  });

  it('reads the version and the changed document after a save', async () => {
    const backend = await createBackendWithJobs(['A', 'B', 'C']);
    await loadTitles(backend);
    await backend.saveContent('jobs', buildJob({id: 'A', revision: 1}));

    expect(await countReads(() => loadTitles(backend))).toBe(2);
  });

  it('replaces a changed record and sorts it again', async () => {
    const backend = await createBackendWithJobs(['A', 'B']);
    await loadTitles(backend);

    await backend.saveContent(
      'jobs',
      buildJob({id: 'A', revision: 1, title: 'Z'}),
    );

    expect(await loadTitles(backend)).toEqual(['B', 'Z']);
  });

  it('shares one load between concurrent calls', async () => {
    const backend = await createBackendWithJobs(['A', 'B', 'C']);
    const callCount = 10;

    const readCount = await countReads(() =>
      Promise.all(Array.from({length: callCount}, () => loadTitles(backend))),
    );

    expect(readCount).toBe(callCount + 3);
  });

  it('loads again after a failed load', async () => {
    const backend = await createBackendWithJobs(['A']);
    jest
      .spyOn(Query.prototype, 'get')
      .mockRejectedValueOnce(new Error('unavailable'));

    await expect(loadTitles(backend)).rejects.toThrow('unavailable');

    expect(await loadTitles(backend)).toEqual(['A']);
  });

  it('includes a save for a call that joins a load from before the save', async () => {
    const backend = await createBackendWithJobs(['A']);
    const staleSnapshot = await backend.firestore.collection('jobs').get();
    const loadEvents = new EventEmitter();
    jest.spyOn(Query.prototype, 'get').mockImplementationOnce(async () => {
      loadEvents.emit('start');
      await once(loadEvents, 'resume');
      return staleSnapshot;
    });
    const earlierCall = loadTitles(backend);
    await once(loadEvents, 'start');
    await backend.saveContent('jobs', buildJob({title: 'B'}));
    const versionRead = jest.spyOn(backend.firestore, 'getAll');

    const laterCall = loadTitles(backend);
    await versionRead.mock.results[0]?.value;
    loadEvents.emit('resume');
    await earlierCall;

    expect(await laterCall).toEqual(['A', 'B']);
  });

  it('does not read expired records in the first load', async () => {
    const backend = await createBackendWithJobs(['A']);
    await backend.saveContent('jobs', buildJob({validTo: '2020-01-01'}));

    expect(await countReads(() => loadTitles(backend))).toBe(2);
  });

  it('removes expired records at the next change', async () => {
    const backend = createTestBackend();
    await backend.saveContent('jobs', buildJob({validTo: '2027-06-30'}));
    await loadTitles(backend);
    backend.setCurrentTime('2027-07-01T10:00:00Z');

    await backend.saveContent('jobs', buildJob({title: 'New'}));

    expect(await loadTitles(backend)).toEqual(['New']);
  });

  it('keeps the catalogs of two databases apart', async () => {
    await loadTitles(await createBackendWithJobs(['A']));

    expect(await loadTitles(await createBackendWithJobs(['B']))).toEqual(['B']);
  });

  it('reloads a collection that was restored to an earlier version', async () => {
    const backend = await createBackendWithJobs(['A', 'B']);
    await loadTitles(backend);

    await backend.firestore.doc('jobs/B').delete();
    await getVersionDocument(backend.firestore, 'jobs').set({version: 1});

    expect(await loadTitles(backend)).toEqual(['A']);
  });

  it('reloads a collection that was deleted and filled again', async () => {
    const backend = await createBackendWithJobs(['A']);
    await loadTitles(backend);

    await backend.firestore.doc('jobs/A').delete();
    await getVersionDocument(backend.firestore, 'jobs').delete();
    await backend.saveContent('jobs', buildJob({title: 'B'}));

    expect(await loadTitles(backend)).toEqual(['B']);
  });
});
