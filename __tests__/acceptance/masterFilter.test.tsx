import {screen} from '@testing-library/react-native';
import {createProgramme} from '../support/discoverContent';
import {pressControl, renderApp} from '../support/renderApp';

describe('the Master’s segment', () => {
  it('lists only programmes with the level master', async () => {
    const master = await createProgramme({level: 'master'});
    const university = await createProgramme({level: 'university'});
    await createProgramme({level: 'applied_sciences', name: university.name});
    await createProgramme({level: 'other', name: university.name});
    await renderApp({path: 'education'});
    await screen.findByText(university.name);

    await pressControl('Master’s', 'radio');

    expect(await screen.findByText(master.name)).toBeOnTheScreen();
    expect(screen.queryByText(university.name)).not.toBeOnTheScreen();
  });
});
