// Each measurement covers a launch of the whole app and the scenario after it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, render, screen} from '@testing-library/react-native';
import {configure, measureRenders} from 'reassure';
import {App} from '@/App';
import {createOffer} from '../support/emulatorBackend';
import {getHeartName} from '../support/offerControls';
import {issueCode} from '../support/redemptionCodes';
import {prepareLaunch, pressControl, typeText} from '../support/renderApp';
import {cancelPendingTimeouts} from '../support/standIns/pendingTimeouts';
import {buildStoredPreferences} from '../support/storedState';
import {buildTask, storeTasks} from '../support/tasks';
import {createTestPhone} from '../support/testPhone';

const RUN_COUNT = 5;
const COUNTDOWN_PATTERN = /^\d\d:\d\d$/;

// The synchronous `cleanup` returns before the app is unmounted, which overlaps the next run.
configure({testingLibrary: {render, cleanup: cleanupAsync}});

async function measureLaunch(
  launchOptions: Parameters<typeof prepareLaunch>[1],
  scenario: () => Promise<unknown>,
): Promise<void> {
  await AsyncStorage.setItem(...buildStoredPreferences());
  const services = await prepareLaunch(createTestPhone(), launchOptions);
  const initialEntries = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  );

  await measureRenders(<App services={services} />, {
    runs: RUN_COUNT,
    scenario,
    async afterEach() {
      cancelPendingTimeouts();
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(initialEntries as [string, string][]);
    },
  });
}

/** Creates a page of offers and returns the name of the first card's heart. */
async function createOfferPage(): Promise<string> {
  for (let index = 1; index < 30; index++) {
    await createOffer();
  }
  return getHeartName(await createOffer());
}

it('opens 30 offers', async () => {
  const heartName = await createOfferPage();

  await measureLaunch({path: 'offers'}, () =>
    screen.findByLabelText(heartName),
  );
});

it('opens 30 offers and types a letter', async () => {
  const heartName = await createOfferPage();

  await measureLaunch({path: 'offers'}, async () => {
    await screen.findByLabelText(heartName);
    await typeText(/^Search offers/, 'p');
  });
});

it('opens 30 offers and saves one', async () => {
  const heartName = await createOfferPage();

  await measureLaunch({path: 'offers'}, () =>
    pressControl(heartName, 'switch'),
  );
});

it.each([20, 1_000])('opens %d tasks and completes one', async taskCount => {
  const undatedTasks = Array.from({length: taskCount - 1}, () => buildTask());
  await storeTasks([
    buildTask({title: 'Call Lena', dueAt: '2099-01-01T10:00:00.000Z'}),
    ...undatedTasks,
  ]);

  await measureLaunch({path: 'todo'}, () =>
    pressControl(/Call Lena/, 'checkbox'),
  );
});

it('opens a ticket and counts down three seconds', async () => {
  const {account, redemption} = await issueCode();

  await measureLaunch(
    {path: `redemptions/${redemption.id}`, account},
    async () => {
      for (let tickIndex = 0; tickIndex < 3; tickIndex++) {
        const countdownText = String(
          (await screen.findByText(COUNTDOWN_PATTERN)).props.children,
        );
        await screen.findByText(
          new RegExp(`^(?!${countdownText})\\d\\d:\\d\\d$`),
        );
      }
    },
  );
});
