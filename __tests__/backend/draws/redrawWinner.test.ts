import {buildRefusal} from '../../support/testBackend';
import {CLOSING_TIME, createDrawFixture, getWinnerIds} from './drawFixture';

describe('redrawWinner', () => {
  it('replaces one winner with an entrant who has not won', async () => {
    const {backend, contestId, editor, entrants, drawWinners} =
      await createDrawFixture({entrantCount: 3});
    const [userId = ''] = getWinnerIds(await drawWinners(2));

    const draw = await backend.call(
      'redrawWinner',
      {contestId, userId, reason: 'no_reply'},
      editor,
    );

    expect(getWinnerIds(draw).sort()).toEqual(
      entrants.map(({uid}) => uid).filter(uid => uid !== userId),
    );
  });

  it('records the redraw beside the first draw', async () => {
    const {backend, contestId, editor, drawWinners} = await createDrawFixture({
      entrantCount: 3,
    });
    const [userId = ''] = getWinnerIds(await drawWinners(1));
    const drawnAt = '2027-07-01T10:00:00.000Z';
    backend.setCurrentTime(drawnAt);

    await expect(
      backend.call(
        'redrawWinner',
        {contestId, userId, reason: 'ineligible'},
        editor,
      ),
    ).resolves.toMatchObject({
      drawnAt: CLOSING_TIME,
      entryCount: 3,
      redraws: [
        {reason: 'ineligible', drawnAt, drawnBy: editor.email, entryCount: 2},
      ],
    });
  });

  it('mails only the new winner', async () => {
    const {backend, smtpServer, contestId, editor, entrants, drawWinners} =
      await createDrawFixture({entrantCount: 3});
    const [userId = ''] = getWinnerIds(await drawWinners(2));

    await backend.call(
      'redrawWinner',
      {contestId, userId, reason: 'no_reply'},
      editor,
    );

    expect(
      smtpServer.mails.flatMap(mail => mail.envelopeRecipients).sort(),
    ).toEqual(entrants.map(({email}) => email));
  });

  it('rejects a repeated request with conflict', async () => {
    const {backend, contestId, editor, drawWinners} = await createDrawFixture({
      entrantCount: 3,
    });
    const [userId = ''] = getWinnerIds(await drawWinners(1));
    const request = {contestId, userId, reason: 'no_reply'} as const;
    await backend.call('redrawWinner', request, editor);

    await expect(
      backend.call('redrawWinner', request, editor),
    ).rejects.toMatchObject(buildRefusal('conflict'));
  });

  it('never draws a replaced winner again', async () => {
    const {backend, contestId, editor, drawWinners} = await createDrawFixture({
      entrantCount: 2,
    });
    const request = {contestId, reason: 'no_reply'} as const;
    const [firstId = ''] = getWinnerIds(await drawWinners(1));
    const [secondId = ''] = getWinnerIds(
      await backend.call('redrawWinner', {...request, userId: firstId}, editor),
    );

    await expect(
      backend.call('redrawWinner', {...request, userId: secondId}, editor),
    ).rejects.toMatchObject(buildRefusal('no-entries'));
  });
});

describe('a winner who deleted their account', () => {
  it('remains in the draw without answer and address', async () => {
    const {backend, contestId, editor, entrants, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    await drawWinners(1);

    await backend.call('deleteAccount', {}, entrants[0]);

    const draw = await backend.call('getDraw', {contestId}, editor);
    expect(draw?.winners.map(({answer, email}) => ({answer, email}))).toEqual([
      {answer: undefined, email: undefined},
    ]);
  });

  it('can be replaced', async () => {
    const {backend, contestId, editor, entrants, drawWinners, setExcluded} =
      await createDrawFixture({entrantCount: 2});
    const [winner, ...otherEntrants] = entrants;
    await setExcluded(otherEntrants, true);
    await drawWinners(1);
    await setExcluded(otherEntrants, false);
    await backend.call('deleteAccount', {}, winner);
    const draw = await backend.call('getDraw', {contestId}, editor);
    const userId = draw?.winners[0]?.userId ?? '';

    const redraw = await backend.call(
      'redrawWinner',
      {contestId, userId, reason: 'no_reply'},
      editor,
    );

    expect(getWinnerIds(redraw)).toEqual(otherEntrants.map(({uid}) => uid));
  });
});
