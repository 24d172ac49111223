import {buildTrendItem} from '../../support/builders';
import {createTestBackend} from '../../support/testBackend';
import {HIDDEN_STATES, readIdsByPage, saveCopies} from '../support/content';

describe('listTrendItems', () => {
  it('lists every topic, newest first, when topics is empty', async () => {
    const backend = createTestBackend();
    const older = await backend.saveContent(
      'trendItems',
      buildTrendItem({topic: 'music', publishedAt: '2027-06-01T00:00Z'}),
    );
    const newer = await backend.saveContent(
      'trendItems',
      buildTrendItem({topic: 'sport', publishedAt: '2027-06-02T00:00Z'}),
    );

    await expect(backend.call('listTrendItems', {topics: []})).resolves.toEqual(
      {items: [newer, older], nextCursor: null},
    );
  });

  it('lists only the requested topics', async () => {
    const backend = createTestBackend();
    for (const topic of ['music', 'sport', 'science'] as const) {
      await backend.saveContent('trendItems', buildTrendItem({topic}));
    }

    const {items} = await backend.call('listTrendItems', {
      topics: ['music', 'science'],
    });

    expect(items.map(item => item.topic).sort()).toEqual(['music', 'science']);
  });

  it.each(HIDDEN_STATES)(
    'leaves out an item in state $state',
    async ({metadata}) => {
      const backend = createTestBackend();
      await backend.saveContent('trendItems', buildTrendItem(metadata));

      await expect(backend.call('listTrendItems', {})).resolves.toEqual({
        items: [],
        nextCursor: null,
      });
    },
  );

  it('pages through items that share one publishedAt', async () => {
    const backend = createTestBackend();
    const itemIds = await saveCopies(
      backend,
      'trendItems',
      buildTrendItem({topic: 'music'}),
      31,
    );

    const idsByPage = await readIdsByPage(cursor =>
      backend.call('listTrendItems', {topics: ['music'], cursor}),
    );

    expect(idsByPage.flat().sort()).toEqual(itemIds.sort());
  });
});
