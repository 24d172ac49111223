import {screen} from '@testing-library/react-native';
import {
  pressControl,
  renderApp,
  restartApp,
  typeText,
  type RunningApp,
} from '../../support/renderApp';
import {createTestPhone} from '../../support/testPhone';

async function openBirthYearStep(
  phone = createTestPhone(),
): Promise<RunningApp> {
  const app = await renderApp({phone, preferences: null});
  await pressControl('Skip');
  await pressControl('Graz, Steiermark', 'radio');
  await pressControl('Continue with Graz');
  return app;
}

describe('onboarding', () => {
  it('starts in German on a German phone', async () => {
    const phone = createTestPhone();
    phone.getDeviceLanguage.mockReturnValue('de');

    await renderApp({phone, preferences: null});

    expect(screen.getByRole('heading', {name: /Kleine Zuckerl/})).toBeVisible();
  });

  it('requires a city', async () => {
    await renderApp({preferences: null});

    await pressControl('Skip');

    expect(
      await screen.findByRole('button', {name: 'Choose your city'}),
    ).toBeDisabled();
  });

  it('finds a bundled city without a network', async () => {
    const phone = createTestPhone();
    phone.network.setConnected(false);
    await renderApp({phone, preferences: null});
    await pressControl('Skip');

    await typeText('Search Austrian cities', 'villach');

    expect(
      await screen.findByRole('radio', {name: 'Villach, Kärnten'}),
    ).toBeOnTheScreen();
  });

  it('rejects a birth year with two digits', async () => {
    await openBirthYearStep();

    await typeText('Birth year', '07');
    await pressControl('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter your birth year with four digits.',
    );
  });

  it('keeps the entered birth year', async () => {
    await openBirthYearStep();

    await typeText('Birth year', '2007');
    await pressControl('Continue');
    await pressControl('Not now');
    await pressControl('Profile', 'tab');

    expect(
      await screen.findByRole('button', {name: 'Birth year, 2007'}),
    ).toBeVisible();
  });

  it('explains notifications before the system prompt', async () => {
    const app = await openBirthYearStep();

    await pressControl('Skip');

    expect(
      await screen.findByRole('heading', {name: 'Be the first to know'}),
    ).toBeVisible();
    expect(app.notificationPermission.promptCount).toBe(0);
  });

  it('turns both push switches on when the user accepts', async () => {
    await openBirthYearStep();
    await pressControl('Skip');

    await pressControl('Turn on notifications');
    await pressControl('Profile', 'tab');

    expect(await screen.findAllByRole('switch', {checked: true})).toHaveLength(
      2,
    );
  });

  it('is not shown again after a restart', async () => {
    const app = await openBirthYearStep();
    await pressControl('Skip');
    await pressControl('Not now');
    await screen.findByRole('tab', {name: 'Home'});

    await restartApp(app);

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });
});
