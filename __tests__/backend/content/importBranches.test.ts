import {buildBranch} from '../../support/builders';
import {buildRefusal} from '../../support/testBackend';
import {createEditorBackend} from './editorBackend';

function buildBranches(branchCount: number): object[] {
  return Array.from({length: branchCount}, (_, index) =>
    buildBranch({name: `Branch ${index}`}),
  );
}

describe('importContent of branches', () => {
  it('appends a branch with an id and advances the revision', async () => {
    const {createOffer, importRows, call} = await createEditorBackend();
    const offer = await createOffer();
    const branch = buildBranch({name: 'Gries'});

    await importRows('branches', [branch], offer.id);

    await expect(call('getOffer', {offerId: offer.id})).resolves.toMatchObject({
      revision: 2,
      branches: [...offer.branches, {...branch, id: expect.any(String)}],
    });
  });

  it('identifies a branch by name, street and postcode', async () => {
    const {createOffer, importRows} = await createEditorBackend();
    const {id} = await createOffer({branches: [buildBranch({name: 'Lend'})]});
    const branches = [
      buildBranch({name: 'Other'}),
      buildBranch({street: 'Other 1'}),
      buildBranch({postcode: '8010'}),
      buildBranch({name: ' LEND ', lat: 47.1}),
    ];

    expect(await importRows('branches', branches, id)).toMatchObject({
      createdCount: 3,
      duplicateCount: 1,
    });
  });

  it('rejects a row outside Austria', async () => {
    const {createOffer, importRows} = await createEditorBackend();
    const {id} = await createOffer();

    const {rejectedRows} = await importRows(
      'branches',
      [buildBranch({lat: 52.5})],
      id,
    );

    expect(rejectedRows).toEqual([
      {rowNumber: 1, field: 'lat', rule: 'austria'},
    ]);
  });

  it('adds each branch once when the same rows are sent in parallel', async () => {
    const {createOffer, importRows, listRecords} = await createEditorBackend();
    const {id} = await createOffer({publishedAt: null, branches: []});

    await Promise.all([
      importRows('branches', buildBranches(2), id),
      importRows('branches', buildBranches(2), id),
    ]);

    expect(await listRecords('offers')).toMatchObject([{branchCount: 2}]);
  });

  it('fills an offer up to 2,000 branches', async () => {
    const {createOffer, importRows, listRecords} = await createEditorBackend();
    const {id} = await createOffer({branches: [buildBranch()]});

    await importRows('branches', buildBranches(1_999), id);

    expect(await listRecords('offers')).toMatchObject([{branchCount: 2_000}]);
  });

  it('adds no branch when the offer would have more than 2,000', async () => {
    const {createOffer, importRows, listRecords} = await createEditorBackend();
    const {id} = await createOffer({branches: [buildBranch()]});

    await expect(
      importRows('branches', buildBranches(2_000), id),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {
        field: 'branches',
        rule: 'max',
        limit: 2_000,
      }),
    );
    expect(await listRecords('offers')).toMatchObject([{branchCount: 1}]);
  });

  it('rejects an online offer with invalid-request', async () => {
    const {createOffer, importRows} = await createEditorBackend();
    const {id} = await createOffer({
      kind: 'online',
      onlineUrl: 'https://shop.invalid',
    });

    await expect(
      importRows('branches', [buildBranch()], id),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'offerId'}),
    );
  });

  it('rejects an unknown offer with not-found', async () => {
    const {importRows} = await createEditorBackend();

    await expect(
      importRows('branches', [buildBranch()], 'unknown'),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });
});
