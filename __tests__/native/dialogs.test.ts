import {Alert} from 'react-native';
import {Snackbar} from 'react-native-snackbar';
import {requestConfirmation, showSnackbar} from '@/native/dialogs';

jest.mock('react-native-snackbar', () => ({Snackbar: {show: jest.fn()}}));

const CONFIRMATION = {
  title: 'Delete?',
  message: 'For good.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

describe('showSnackbar', () => {
  it('passes the text and the action to the library', () => {
    const onPress = jest.fn();

    showSnackbar('Task deleted', {label: 'Undo', onPress});

    expect(Snackbar.show).toHaveBeenLastCalledWith(
      expect.objectContaining({
        text: 'Task deleted',
        action: expect.objectContaining({text: 'Undo', onPress}),
      }),
    );
  });
});

describe('requestConfirmation', () => {
  it.each([
    ['destructive', true],
    ['cancel', false],
  ])('resolves the %s button to %s', async (buttonStyle, expectedAnswer) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, buttons) =>
        buttons?.find(button => button.style === buttonStyle)?.onPress?.(),
      );

    await expect(requestConfirmation(CONFIRMATION)).resolves.toBe(
      expectedAnswer,
    );
  });

  it('resolves a dismissed dialog to false', async () => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, _buttons, options) =>
        options?.onDismiss?.(),
      );

    await expect(requestConfirmation(CONFIRMATION)).resolves.toBe(false);
  });
});
