import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../support/renderApp';

describe('a fresh install', () => {
  it('leads to Home, and Profile shows the chosen city', async () => {
    await renderApp({preferences: null});

    await pressControl('Skip');
    await pressControl('Graz, Steiermark', 'radio');
    await pressControl('Continue with Graz');
    await pressControl('Skip');
    await pressControl('Not now');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
    await pressControl('Profile', 'tab');
    expect(
      await screen.findByRole('button', {name: 'City, Graz'}),
    ).toBeVisible();
  });
});
