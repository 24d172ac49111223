import type {Draw} from '@zuckerl/contracts';
import {buildContest} from '../../support/builders';
import {startSmtpServer, type TestSmtpServer} from '../../support/smtpServer';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {createUsers} from '../support/users';

interface DrawFixture {
  backend: TestBackend;
  smtpServer: TestSmtpServer;
  contestId: string;
  editor: TestUser;
  entrants: [TestUser, ...TestUser[]];
  drawWinners: (winnerCount: number) => Promise<Draw>;
  setExcluded: (users: TestUser[], isExcluded: boolean) => Promise<unknown>;
}

export const CLOSING_TIME = '2027-06-20T10:00:00.000Z';

/** Creates a contest with at least one entry and sets the clock to `CLOSING_TIME`. */
export async function createDrawFixture({
  entrantCount,
}: {
  entrantCount: number;
}): Promise<DrawFixture> {
  const smtpServer = await startSmtpServer();
  const backend = createTestBackend({
    SMTP_URL: smtpServer.url,
    CONTACT_EMAIL: 'gewinn@example.com',
  });
  const editor = await backend.createUser({role: 'editor'});
  const {id: contestId} = await backend.saveContent(
    'contests',
    buildContest({
      title: 'Ski weekend',
      question: 'Highest peak?',
      endsAt: CLOSING_TIME,
    }),
  );
  const entrants = (await createUsers(
    backend,
    entrantCount,
  )) as DrawFixture['entrants'];
  await Promise.all(
    entrants.map(entrant =>
      backend.call(
        'enterContest',
        {contestId, answer: 'Großglockner', consent: true},
        entrant,
      ),
    ),
  );
  backend.setCurrentTime(CLOSING_TIME);
  return {
    backend,
    smtpServer,
    contestId,
    editor,
    entrants,
    drawWinners: winnerCount =>
      backend.call('drawWinners', {contestId, winnerCount}, editor),
    setExcluded: (users, isExcluded) =>
      backend.call(
        'setEntriesExcluded',
        {contestId, userIds: users.map(user => user.uid), isExcluded},
        editor,
      ),
  };
}

export function getWinnerIds({winners}: Draw): string[] {
  return winners.map(winner => winner.userId);
}
