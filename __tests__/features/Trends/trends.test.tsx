import {screen} from '@testing-library/react-native';
import {buildTrendItem} from '../../support/builders';
import {createTrendItem} from '../../support/discoverContent';
import {createPhoneWithLists} from '../../support/discoverSteps';
import {pressControl, renderApp} from '../../support/renderApp';

describe('the trend feed', () => {
  it('filters by topic', async () => {
    const musicItem = await createTrendItem({topic: 'music'});
    const sportItem = await createTrendItem({topic: 'sport'});
    await renderApp({path: 'trends'});
    await screen.findByText(musicItem.title);

    await pressControl('Sport', 'radio');

    expect(await screen.findByText(sportItem.title)).toBeOnTheScreen();
    expect(screen.queryByText(musicItem.title)).not.toBeOnTheScreen();
  });

  it('opens the link of an item in the in-app browser', async () => {
    const item = await createTrendItem({
      linkUrl: 'https://trends.invalid/bands',
    });
    const app = await renderApp({path: 'trends'});

    await pressControl(item.title);

    expect(app.openBrowser).toHaveBeenCalledWith(
      'https://trends.invalid/bands',
    );
  });

  it('shows "Link unavailable" for an invalid URL', async () => {
    const item = buildTrendItem({id: 'bands', linkUrl: 'not a link'});
    const app = await renderApp({
      path: 'trends',
      phone: createPhoneWithLists({listTrendItems: [item]}),
    });

    await pressControl(item.title);

    expect(app.showSnackbar).toHaveBeenCalledWith('Link unavailable');
    expect(app.openBrowser).not.toHaveBeenCalled();
  });
});
