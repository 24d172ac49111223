import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createProgramme} from '../../support/discoverContent';
import {pressControl, renderApp, typeText} from '../../support/renderApp';

describe('the Education screen', () => {
  it('switches to the segment of a link while it is open', async () => {
    await renderApp({path: 'education'});
    await pressControl('Other', 'radio');

    await act(async () =>
      DeviceEventEmitter.emit('url', {url: 'zuckerl://education?level=master'}),
    );

    expect(
      await screen.findByRole('radio', {name: 'Master’s', checked: true}),
    ).toBeVisible();
  });

  it('opens the first segment for an unknown level', async () => {
    await renderApp({path: 'education?level=doctorate'});

    expect(
      await screen.findByRole('radio', {name: 'University'}),
    ).toBeChecked();
  });

  it('finds a programme by its city, typed without the umlaut', async () => {
    const matchingProgramme = await createProgramme({city: 'Mürzzuschlag'});
    const otherProgramme = await createProgramme({city: 'Graz'});
    await renderApp({path: 'education'});
    await screen.findByText(otherProgramme.name);

    await typeText('Search programmes', 'muerzzuschlag');

    await waitFor(() => {
      expect(screen.getByText(matchingProgramme.name)).toBeOnTheScreen();
      expect(screen.queryByText(otherProgramme.name)).not.toBeOnTheScreen();
    });
  });
});

describe('the programme detail', () => {
  it('shows the institution, city, duration and language', async () => {
    const programme = await createProgramme({
      institution: 'FH Donaubogen',
      city: 'Linz',
      durationSemesters: 4,
      language: 'Englisch',
    });

    await renderApp({path: `programmes/${programme.id}`});

    for (const text of ['FH Donaubogen', 'Linz', '4 semesters', 'Englisch']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  it('shows the illustration of the level', async () => {
    const programme = await createProgramme({level: 'master'});

    await renderApp({path: `programmes/${programme.id}`});

    await screen.findByText(programme.name);
    expect(
      screen.UNSAFE_getAllByProps({name: 'graduationCap'}),
    ).not.toHaveLength(0);
  });

  it('opens the website in the in-app browser', async () => {
    const programme = await createProgramme({
      url: 'https://study.invalid/design',
    });
    const app = await renderApp({path: 'education'});
    await pressControl(programme.name);

    await pressControl('Open website');

    expect(app.openBrowser).toHaveBeenCalledWith(
      'https://study.invalid/design',
    );
  });
});
