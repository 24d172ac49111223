import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

describe('the root error boundary', () => {
  it('offers a restart after a crash', async () => {
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    const phone = createTestPhone();
    phone.setSystemAppearance.mockImplementationOnce(() => {
      throw new Error('native module failed');
    });
    await renderApp({phone});
    errorLog.mockRestore();

    await pressControl('Restart');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });
});
