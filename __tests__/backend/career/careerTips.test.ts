import {buildCareerTip} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {HIDDEN_STATES} from '../support/content';

describe('career tips', () => {
  it('are listed newest first', async () => {
    const backend = createTestBackend();
    const older = await backend.saveContent(
      'careerTips',
      buildCareerTip({publishedAt: '2027-06-01T00:00Z'}),
    );
    const newer = await backend.saveContent(
      'careerTips',
      buildCareerTip({publishedAt: '2027-06-02T00:00Z'}),
    );

    await expect(backend.call('listCareerTips', {})).resolves.toEqual({
      items: [newer, older],
      nextCursor: null,
    });
  });

  it('are read by id', async () => {
    const backend = createTestBackend();
    const tip = await backend.saveContent('careerTips', buildCareerTip());

    await expect(
      backend.call('getCareerTip', {careerTipId: tip.id}),
    ).resolves.toEqual(tip);
  });

  it.each(HIDDEN_STATES)('are hidden in state $state', async ({metadata}) => {
    const backend = createTestBackend();
    const tip = await backend.saveContent(
      'careerTips',
      buildCareerTip(metadata),
    );

    await expect(backend.call('listCareerTips', {})).resolves.toMatchObject({
      items: [],
    });
    await expect(
      backend.call('getCareerTip', {careerTipId: tip.id}),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });
});
