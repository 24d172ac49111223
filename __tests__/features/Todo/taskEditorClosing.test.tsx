import {BottomSheetModal} from '@gorhom/bottom-sheet';
import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {pressControl, typeText} from '../../support/renderApp';
import {renderTodoScreen} from '../../support/tasks';

describe('closing the task editor', () => {
  async function typeNewTask() {
    const app = await renderTodoScreen();
    await pressControl('Add task');
    await typeText('Title', 'Buy ticket');
    return app;
  }

  it('asks nothing without changes', async () => {
    const app = await renderTodoScreen();
    await pressControl('Add task');

    await pressControl('Close');

    expect(await screen.findByText('Add your first task')).toBeVisible();
    expect(app.requestConfirmation).not.toHaveBeenCalled();
  });

  it('discards typed text after a confirmation', async () => {
    const app = await typeNewTask();

    await pressControl('Close');

    expect(await screen.findByText('Add your first task')).toBeVisible();
    expect(app.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({title: 'Discard changes?'}),
    );
  });

  if (Platform.OS === 'android') {
    it("asks before Android's back button discards typed text", async () => {
      const app = await renderTodoScreen();
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressControl('Add task');
      await typeText('Title', 'Buy ticket');

      await act(async () =>
        addBackListener.mock.lastCall?.[1]({
          type: 'hardwareBackPress',
          timeStamp: 0,
        }),
      );

      expect(app.requestConfirmation).toHaveBeenCalledTimes(1);
    });
  }

  it('presents a swiped-away sheet again when the user keeps editing', async () => {
    const app = await typeNewTask();
    app.requestConfirmation.mockResolvedValue(false);
    const modal = screen.UNSAFE_getByType(BottomSheetModal);
    const present = jest.spyOn(modal.instance, 'present');

    await act(() => modal.props.onDismiss());

    expect(present).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy ticket');
  });

  it('ignores the late dismissal of the previous sheet', async () => {
    await renderTodoScreen();
    await pressControl('Add task');
    const {onDismiss} = screen.UNSAFE_getByType(BottomSheetModal).props;
    await pressControl('Close');
    await pressControl('Add task');

    await act(() => onDismiss());

    expect(screen.getByRole('heading', {name: 'New task'})).toBeVisible();
  });
});
