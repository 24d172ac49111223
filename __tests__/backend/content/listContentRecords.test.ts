import {
  buildCity,
  buildContest,
  buildJob,
  buildPoll,
  DISTANT_FUTURE,
  DISTANT_PAST,
} from '../../support/builders';
import {countReads} from '../support/countReads';
import {createEditorBackend} from './editorBackend';

describe('listContentRecords', () => {
  it('lists the latest change first', async () => {
    const {saveContent, listRecords} = await createEditorBackend();
    const job = await saveContent('jobs', buildJob({title: 'Edited'}));
    await saveContent('jobs', buildJob({title: 'Second'}));
    await saveContent('jobs', buildJob({title: 'Third'}));
    await saveContent('jobs', job);

    expect(await listRecords('jobs')).toMatchObject([
      {title: 'Edited'},
      {title: 'Third'},
      {title: 'Second'},
    ]);
  });

  it('gives an offer branchCount instead of its branches', async () => {
    const {createOffer, listRecords} = await createEditorBackend();
    const {branches, ...fields} = await createOffer();

    expect(await listRecords('offers')).toEqual([
      {...fields, contentState: 'live', branchCount: branches.length},
    ]);
  });

  it.each([
    [{publishedAt: null}, 'draft'],
    [{publishedAt: DISTANT_FUTURE}, 'scheduled'],
    [{validFrom: '2098-01-01'}, 'scheduled'],
    [{validTo: '2020-01-01'}, 'ended'],
    [{isArchived: true}, 'archived'],
  ] as const)(
    'lists an offer with %j in the state %s',
    async (overrides, contentState) => {
      const {createOffer, listRecords} = await createEditorBackend();
      await createOffer();
      const {id} = await createOffer(overrides);

      expect(await listRecords('offers', {contentState})).toMatchObject([
        {id, contentState},
      ]);
    },
  );

  it.each([
    [
      'a closed contest',
      'ended',
      'contests',
      buildContest({endsAt: DISTANT_PAST}),
    ],
    [
      'an upcoming contest',
      'live',
      'contests',
      buildContest({startsAt: DISTANT_FUTURE}),
    ],
    ['a closed poll', 'ended', 'polls', buildPoll({closesAt: DISTANT_PAST})],
    [
      'an upcoming poll',
      'scheduled',
      'polls',
      buildPoll({opensAt: DISTANT_FUTURE}),
    ],
  ] as const)(
    'gives %s the state %s',
    async (_description, contentState, collectionName, record) => {
      const {saveContent, listRecords} = await createEditorBackend();
      await saveContent(collectionName, record);

      expect(await listRecords(collectionName)).toMatchObject([{contentState}]);
    },
  );

  it('omits an archived record unless recordIds names it', async () => {
    const {saveContent, listRecords} = await createEditorBackend();
    const liveJob = await saveContent('jobs', buildJob());
    const archivedJob = await saveContent('jobs', buildJob({isArchived: true}));

    expect(await listRecords('jobs')).toMatchObject([liveJob]);
    expect(
      await listRecords('jobs', {recordIds: [archivedJob.id]}),
    ).toMatchObject([archivedJob]);
  });

  it('searches drafts too', async () => {
    const {saveContent, listRecords} = await createEditorBackend();
    await saveContent('jobs', buildJob());
    const draft = await saveContent(
      'jobs',
      buildJob({employer: 'Bäckerei', publishedAt: null}),
    );

    expect(await listRecords('jobs', {query: 'baecker'})).toMatchObject([
      draft,
    ]);
  });

  it('applies every filter', async () => {
    const {saveContent, listRecords} = await createEditorBackend();
    await saveContent('jobs', buildJob({type: 'holiday', region: 'Wien'}));
    await saveContent('jobs', buildJob({type: 'part_time', region: 'Tirol'}));
    const job = await saveContent(
      'jobs',
      buildJob({type: 'holiday', region: 'Tirol'}),
    );

    const filters = [
      {field: 'type', value: 'holiday'},
      {field: 'region', value: 'Tirol'},
    ];

    expect(await listRecords('jobs', {filters})).toMatchObject([job]);
  });

  it.each([
    [{sortField: 'name'}, ['Linz', 'Ötz', 'Wels']],
    [{sortField: 'lat', sortDirection: 'desc'}, ['Linz', 'Wels', 'Ötz']],
    [{sortField: 'name', cursor: '2'}, ['Wels']],
  ] as const)('sorts and pages by %j', async (request, expectedNames) => {
    const {saveContent, listRecords} = await createEditorBackend();
    await saveContent('cities', buildCity({name: 'Linz', lat: 48.3}));
    await saveContent('cities', buildCity({name: 'Ötz', lat: 47.2}));
    await saveContent('cities', buildCity({name: 'Wels', lat: 48.16}));

    expect(await listRecords('cities', request)).toMatchObject(
      expectedNames.map(name => ({name})),
    );
  });

  it('reads one document on a warm instance', async () => {
    const {createOffer, listRecords} = await createEditorBackend();
    await createOffer();
    await listRecords('offers');

    expect(await countReads(() => listRecords('offers'))).toBe(1);
  });
});
