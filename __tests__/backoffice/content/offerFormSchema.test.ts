import {collectFieldIssues, offerSchema} from '@zuckerl/contracts';
import {offerFormSchema} from '../../../backoffice/src/features/content/collections/offers/offerFormSchema';
import {buildOffer} from '../../support/builders';

describe('offerFormSchema', () => {
  it('rejects an empty city list instead of making the offer nationwide', () => {
    expect(
      collectFieldIssues(offerFormSchema, buildOffer({cityIds: []})),
    ).toEqual([{field: 'cityIds', rule: 'min', limit: 1}]);
  });

  it('converts the nationwide choice to a record without cities', () => {
    const record: unknown = offerFormSchema.validateSync({
      ...buildOffer(),
      cityIds: null,
    });

    expect(offerSchema.validateSync(record).cityIds).toEqual([]);
  });

  it('requires a branch for a published in-store offer', () => {
    expect(
      collectFieldIssues(offerFormSchema, buildOffer({branches: []})),
    ).toEqual([{field: 'branches', rule: 'min', limit: 1}]);
  });

  it('accepts a draft without branches', () => {
    expect(
      collectFieldIssues(
        offerFormSchema,
        buildOffer({branches: [], publishedAt: null}),
      ),
    ).toEqual([]);
  });

  it('ignores an invalid shop link of an in-store offer', () => {
    expect(
      collectFieldIssues(
        offerFormSchema,
        buildOffer({kind: 'in_store', onlineUrl: 'shop'}),
      ),
    ).toEqual([]);
  });
});
