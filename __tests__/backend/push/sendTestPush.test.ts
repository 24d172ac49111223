import {buildRefusal} from '../../support/testBackend';
import {
  buildOfferTarget,
  createPushFixture,
  PUSH_TEXT,
  type PushFixture,
} from './pushFixture';

async function sendTestPush({backend, editor}: PushFixture): Promise<unknown> {
  const target = buildOfferTarget(await backend.createOffer());
  return backend.call('sendTestPush', {...target, ...PUSH_TEXT}, editor);
}

describe('sendTestPush', () => {
  it("sends only to the caller's token", async () => {
    const fixture = await createPushFixture();
    await fixture.createProfiles([
      {userId: fixture.editor.uid, pushToken: 'editor-token'},
      {userId: 'other'},
    ]);

    await sendTestPush(fixture);

    expect(fixture.relay.tokens).toEqual(['editor-token']);
  });

  it('is refused with not-found when the caller has no token', async () => {
    await expect(sendTestPush(await createPushFixture())).rejects.toMatchObject(
      buildRefusal('not-found'),
    );
  });

  it("reports the relay's reason for a rejected token", async () => {
    const fixture = await createPushFixture();
    await fixture.createProfiles([
      {userId: fixture.editor.uid, pushToken: 'editor-token'},
    ]);
    fixture.relay.errorsByToken = {'editor-token': 'BadDeviceToken'};

    await expect(sendTestPush(fixture)).rejects.toMatchObject({
      ...buildRefusal('delivery-failed'),
      message: expect.stringContaining('BadDeviceToken'),
    });
  });
});
