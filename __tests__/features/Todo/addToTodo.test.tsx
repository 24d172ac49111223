import {screen, waitFor} from '@testing-library/react-native';
import {buildContest, buildJob, createUniqueText} from '../../support/builders';
import {createOffer, saveContent} from '../../support/emulatorBackend';
import {pressControl, renderApp} from '../../support/renderApp';
import {
  buildTask,
  createPhoneWithNotifications,
  storeTasks,
} from '../../support/tasks';

const SOURCES = [
  {kind: 'offer', createRecord: () => createOffer({validTo: '2098-01-20'})},
  {
    kind: 'contest',
    createRecord: () =>
      saveContent(
        'contests',
        buildContest({
          title: createUniqueText('Contest'),
          endsAt: '2098-01-20T19:00:00.000Z',
        }),
      ),
  },
  {
    kind: 'job',
    createRecord: () =>
      saveContent(
        'jobs',
        buildJob({title: createUniqueText('Job'), validTo: '2098-01-20'}),
      ),
  },
];

describe.each(SOURCES)(
  '"Add to to-do" on the $kind screen',
  ({kind, createRecord}) => {
    async function saveTaskFromSource() {
      const record = await createRecord();
      const app = await renderApp({
        path: `${kind}s/${record.id}`,
        phone: createPhoneWithNotifications(),
      });
      await pressControl('Add to to-do');
      await pressControl('Save task');
      return {app, record};
    }

    it('saves a task that is due at 17:00 on the day before the deadline', async () => {
      const {app} = await saveTaskFromSource();

      await waitFor(() =>
        expect(app.reminderScheduler.listReminders()).toMatchObject([
          {
            body: 'Due at 17:00',
            fireAt: new Date('2098-01-19T16:45').toISOString(),
          },
        ]),
      );
    });

    it('saves a task that links back', async () => {
      const {record} = await saveTaskFromSource();
      await pressControl('Back');
      await pressControl('To-do', 'tab');
      await screen.findByRole('checkbox');
      await pressControl(new RegExp(record.title));

      await pressControl(`Open ${kind}`);

      expect(
        await screen.findByRole('heading', {name: record.title}),
      ).toBeOnTheScreen();
    });
  },
);

describe('a source with an open task', () => {
  it('opens that task instead of a new one', async () => {
    const offer = await createOffer();
    await storeTasks([
      buildTask({
        title: 'Pizza with Jörg',
        source: {kind: 'offer', id: offer.id},
      }),
    ]);
    await renderApp({path: `offers/${offer.id}`});

    await pressControl('On your to-do list');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Pizza with Jörg',
    );
  });
});
