import {splitIntoBatches} from '../../../backend/src/content/writeLimits';
import {buildBranch, buildPartner} from '../../support/builders';
import {buildRefusal} from '../../support/testBackend';
import {createEditorBackend} from './editorBackend';

const SIZE_REFUSAL = buildRefusal('invalid-request', {
  field: 'branches',
  rule: 'size',
});

/** Each branch has about 1,300 bytes. */
function buildLargeBranches(
  branchCount: number,
): ReturnType<typeof buildBranch>[] {
  const longText = '€'.repeat(200);
  return Array.from({length: branchCount}, (_, index) =>
    buildBranch({name: String(index), street: longText, city: longText}),
  );
}

describe("an offer above Firestore's document size", () => {
  it('is rejected by saveContent with invalid-request', async () => {
    const {createOffer} = await createEditorBackend();

    await expect(
      createOffer({branches: buildLargeBranches(900)}),
    ).rejects.toMatchObject(SIZE_REFUSAL);
  });

  it('is rejected by importContent with invalid-request', async () => {
    const {createOffer, importRows} = await createEditorBackend();
    const {id} = await createOffer();

    await expect(
      importRows('branches', buildLargeBranches(900), id),
    ).rejects.toMatchObject(SIZE_REFUSAL);
  });
});

describe('splitIntoBatches', () => {
  it('starts a new batch before one exceeds 2 MB', () => {
    const records = Array.from({length: 5}, () => ({
      text: 'x'.repeat(800_000),
    }));

    expect(splitIntoBatches(records).map(batch => batch.length)).toEqual([
      2, 2, 1,
    ]);
  });
});

describe("a partner's new name", () => {
  it('reaches offers that need more than one transaction', async () => {
    const {saveContent, createOffer, listRecords} = await createEditorBackend();
    const partner = await saveContent('partners', buildPartner());
    for (let index = 0; index < 3; index++) {
      await createOffer({
        partnerId: partner.id,
        branches: buildLargeBranches(600),
      });
    }

    await saveContent('partners', {...partner, name: 'Renamed'});

    const filters = [{field: 'partnerName', value: 'Renamed'}];
    expect(await listRecords('offers', {filters})).toHaveLength(3);
  });
});
