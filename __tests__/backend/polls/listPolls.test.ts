import {buildPoll} from '../../support/builders';
import {createTestBackend, DEFAULT_TEST_TIME} from '../../support/testBackend';
import {HIDDEN_STATES, readIdsByPage, saveCopies} from '../support/content';
import {createPollFixture} from './pollFixture';

describe('listPolls', () => {
  it('lists open polls, newest first, then past ones', async () => {
    const backend = createTestBackend();
    await backend.saveContent(
      'polls',
      buildPoll({
        question: 'Past',
        opensAt: '2027-06-14T00:00Z',
        closesAt: DEFAULT_TEST_TIME,
      }),
    );
    await backend.saveContent(
      'polls',
      buildPoll({question: 'Older', opensAt: '2027-06-01T00:00Z'}),
    );
    await backend.saveContent(
      'polls',
      buildPoll({question: 'Newer', opensAt: '2027-06-10T00:00Z'}),
    );

    const {items} = await backend.call('listPolls', {});

    expect(items.map(poll => poll.question)).toEqual([
      'Newer',
      'Older',
      'Past',
    ]);
  });

  it.each([
    ...HIDDEN_STATES,
    {state: 'upcoming', metadata: {opensAt: '2027-06-16T00:00Z'}},
  ])('leaves out a poll in state $state', async ({metadata}) => {
    const {backend} = await createPollFixture(metadata);

    await expect(backend.call('listPolls', {})).resolves.toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it("marks the caller's choice", async () => {
    const {backend, poll, user, castVote} = await createPollFixture();
    await castVote('bike');

    const {items} = await backend.call('listPolls', {}, user);

    expect(items).toEqual([{...poll, votedOptionId: 'bike'}]);
  });

  it('gives no counts to a guest or a non-voter', async () => {
    const {backend, poll, user, castVote} = await createPollFixture();
    await castVote('bike', await backend.createUser());
    const expectedPage = {
      items: [{...poll, votedOptionId: null}],
      nextCursor: null,
    };

    await expect(backend.call('listPolls', {})).resolves.toEqual(expectedPage);
    await expect(backend.call('listPolls', {}, user)).resolves.toEqual(
      expectedPage,
    );
  });

  it('ends without an empty page when the last page is full', async () => {
    const backend = createTestBackend();
    await saveCopies(backend, 'polls', buildPoll(), 2);
    await saveCopies(
      backend,
      'polls',
      buildPoll({closesAt: DEFAULT_TEST_TIME}),
      58,
    );

    const idsByPage = await readIdsByPage(cursor =>
      backend.call('listPolls', {cursor}),
    );

    expect(idsByPage.map(ids => ids.length)).toEqual([30, 30]);
  });
});
