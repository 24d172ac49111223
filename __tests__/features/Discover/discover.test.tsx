import {screen} from '@testing-library/react-native';
import {closeContest, createContest} from '../../support/discoverContent';
import {createPhoneWithLists} from '../../support/discoverSteps';
import {pressControl, renderApp} from '../../support/renderApp';

describe('Discover', () => {
  it('counts only the open contests', async () => {
    const listContests = [
      await createContest(),
      await closeContest(await createContest()),
    ];

    await renderApp({
      path: 'discover',
      phone: createPhoneWithLists({listContests}),
    });

    expect(await screen.findByText('1 open now')).toBeVisible();
  });

  it.each([
    ['Contests', 'listContests', 'No contests open right now'],
    ['Polls', 'listPolls', 'No poll open right now'],
    ['Trends', 'listTrendItems', 'No trends yet'],
    ['Career', 'listJobs', 'No jobs found'],
    ['Education', 'listProgrammes', 'No programmes found'],
  ])(
    'leads to %s, which has an empty state',
    async (title, listName, message) => {
      await renderApp({
        path: 'discover',
        phone: createPhoneWithLists({[listName]: []}),
      });

      await pressControl(title);

      expect(await screen.findByText(message)).toBeVisible();
    },
  );

  it('leads directly to the Master’s segment', async () => {
    await renderApp({path: 'discover'});

    await pressControl('Master’s');

    expect(await screen.findByRole('radio', {name: 'Master’s'})).toBeChecked();
  });
});

describe('a link to missing content', () => {
  it.each(['contests', 'jobs', 'career-tips', 'programmes'])(
    'shows the not-found state of %s',
    async pathPrefix => {
      await renderApp({path: `${pathPrefix}/missing`});

      expect(await screen.findByText('No longer available')).toBeVisible();
    },
  );
});
