import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {pressControl, renderApp} from '../support/renderApp';

describe('zuckerl:// links', () => {
  it('put Home behind the screen that starts the app', async () => {
    await renderApp({path: 'about'});

    await pressControl('Back');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });

  it('open a screen while the app runs', async () => {
    await renderApp();

    await act(async () =>
      DeviceEventEmitter.emit('url', {url: 'zuckerl://about'}),
    );

    expect(
      await screen.findByRole('heading', {name: 'About Zuckerl'}),
    ).toBeVisible();
  });

  it('lead to Home when the path is unknown', async () => {
    await renderApp({path: 'no-such-screen'});

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });

  it('open after the onboarding on a fresh install', async () => {
    await renderApp({path: 'about', preferences: null});

    await pressControl('Skip');
    await pressControl('Graz, Steiermark', 'radio');
    await pressControl('Continue with Graz');
    await pressControl('Skip');
    await pressControl('Not now');

    expect(
      await screen.findByRole('heading', {name: 'About Zuckerl'}),
    ).toBeVisible();
  });
});
