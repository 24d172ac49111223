import {
  buildBranch,
  buildJob,
  buildOffer,
  buildPartner,
} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';

describe('saveContent', () => {
  it('creates a record without an id at revision 1', async () => {
    const backend = createTestBackend();
    const editor = await backend.createUser({role: 'editor'});

    const job = await backend.call(
      'saveContent',
      {collectionName: 'jobs', record: buildJob({title: ' Barista '})},
      editor,
    );

    await expect(
      backend.call(
        'getContentRecord',
        {collectionName: 'jobs', recordId: job.id},
        editor,
      ),
    ).resolves.toEqual({
      ...buildJob({title: 'Barista'}),
      id: job.id,
      revision: 1,
    });
  });

  it('rejects a stale revision with conflict', async () => {
    const backend = createTestBackend();
    const job = await backend.saveContent('jobs', buildJob());
    await backend.saveContent('jobs', {...job, title: 'First editor'});

    await expect(
      backend.saveContent('jobs', {...job, title: 'Second editor'}),
    ).rejects.toMatchObject(buildRefusal('conflict'));
  });

  it('accepts one of two parallel saves of the same revision', async () => {
    const backend = createTestBackend();
    const offer = await backend.createOffer();

    const results = await Promise.allSettled([
      backend.saveContent('offers', offer),
      backend.saveContent('offers', offer),
    ]);

    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: buildRefusal('conflict')},
    ]);
  });

  it.each([
    {field: 'title', rule: 'max', overrides: {title: 'x'.repeat(201)}},
    {field: 'title', rule: 'required', overrides: {title: '   '}},
    {
      field: 'imageUrl',
      rule: 'url',
      overrides: {imageUrl: 'javascript:alert(1)'},
    },
    {field: 'validFrom', rule: 'date', overrides: {validFrom: '2027-02-30'}},
    {
      field: 'validTo',
      rule: 'order',
      overrides: {validFrom: '2027-03-02', validTo: '2027-03-01'},
    },
    {
      field: 'publishedAt',
      rule: 'instant',
      overrides: {publishedAt: 'tomorrow'},
    },
    {
      field: 'onlineUrl',
      rule: 'required',
      overrides: {kind: 'online' as const},
    },
    {field: 'branches', rule: 'min', overrides: {branches: []}},
    {
      field: 'branches[0].lat',
      rule: 'austria',
      overrides: {branches: [buildBranch({lat: 52.5})]},
    },
    {field: 'partnerId', rule: 'oneOf', overrides: {partnerId: 'unknown'}},
  ])(
    'rejects an offer whose $field violates $rule',
    async ({field, rule, overrides}) => {
      await expect(
        createTestBackend().saveContent('offers', buildOffer(overrides)),
      ).rejects.toMatchObject(buildRefusal('invalid-request', {field, rule}));
    },
  );

  it('stores a null publishedAt as a draft', async () => {
    const job = await createTestBackend().saveContent(
      'jobs',
      buildJob({publishedAt: null}),
    );

    expect(job.publishedAt).toBeNull();
  });

  it("copies a partner's new name to its offers", async () => {
    const backend = createTestBackend();
    const editor = await backend.createUser({role: 'editor'});
    const partner = await backend.saveContent(
      'partners',
      buildPartner({name: 'Forno'}),
    );
    const offer = await backend.createOffer({partnerId: partner.id});

    await backend.saveContent('partners', {...partner, name: 'Forno Lend'});

    await expect(
      backend.call(
        'getContentRecord',
        {collectionName: 'offers', recordId: offer.id},
        editor,
      ),
    ).resolves.toMatchObject({partnerName: 'Forno Lend'});
  });
});
