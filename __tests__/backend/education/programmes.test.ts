import type {CallableInput, ContentInput} from '@zuckerl/contracts';
import {buildProgramme, DISTANT_FUTURE} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';

const HIDDEN_STATES = [
  {publishedAt: null},
  {publishedAt: DISTANT_FUTURE},
  {isArchived: true},
];

async function listNames(
  programmes: Partial<ContentInput<'programmes'>>[],
  request: Partial<CallableInput<'listProgrammes'>> = {},
): Promise<string[]> {
  const backend = createTestBackend();
  for (const overrides of programmes) {
    await backend.saveContent('programmes', buildProgramme(overrides));
  }
  const {items} = await backend.call('listProgrammes', {
    level: 'university',
    ...request,
  });
  return items.map(programme => programme.name);
}

describe('listProgrammes', () => {
  it('returns a counted page without storage fields', async () => {
    const backend = createTestBackend();
    const programme = await backend.saveContent('programmes', buildProgramme());

    await expect(
      backend.call('listProgrammes', {level: programme.level}),
    ).resolves.toEqual({items: [programme], nextCursor: null, totalCount: 1});
  });

  it('lists only the requested level', async () => {
    const names = await listNames(
      [{name: 'Data Science', level: 'master'}, {level: 'university'}],
      {level: 'master'},
    );

    expect(names).toEqual(['Data Science']);
  });

  it('sorts names in German alphabetical order', async () => {
    const names = await listNames([
      {name: 'Physik'},
      {name: 'Ökologie'},
      {name: 'Musik'},
    ]);

    expect(names).toEqual(['Musik', 'Ökologie', 'Physik']);
  });

  it.each([
    ['name', 'technik'],
    ['institution', 'traisental'],
    ['city', 'poelten'],
  ])('searches the %s', async (_field, query) => {
    const names = await listNames(
      [
        {
          name: 'Medientechnik',
          institution: 'FH Traisental',
          city: 'St. Pölten',
        },
        {name: 'Musik'},
      ],
      {query},
    );

    expect(names).toEqual(['Medientechnik']);
  });

  it('omits drafts and scheduled and archived programmes', async () => {
    expect(await listNames(HIDDEN_STATES)).toEqual([]);
  });

  it('continues at the cursor', async () => {
    expect(
      await listNames([{name: 'Musik'}, {name: 'Physik'}], {cursor: '1'}),
    ).toEqual(['Physik']);
  });
});

describe('getProgramme', () => {
  it('returns a published programme', async () => {
    const backend = createTestBackend();
    const programme = await backend.saveContent('programmes', buildProgramme());

    await expect(
      backend.call('getProgramme', {programmeId: programme.id}),
    ).resolves.toEqual(programme);
  });

  it.each(HIDDEN_STATES)(
    'rejects a programme with %j with not-found',
    async overrides => {
      const backend = createTestBackend();
      const {id} = await backend.saveContent(
        'programmes',
        buildProgramme(overrides),
      );

      await expect(
        backend.call('getProgramme', {programmeId: id}),
      ).rejects.toMatchObject(buildRefusal('not-found'));
    },
  );
});
