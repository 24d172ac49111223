import {AccessibilityInfo, Alert, Keyboard, Platform} from 'react-native';
import {Snackbar} from 'react-native-snackbar';
import {UnistylesRuntime} from 'react-native-unistyles';
import type {
  ConfirmationRequest,
  SnackbarAction,
} from '@/shared/services/appServices';
import {darkTheme, lightTheme} from '@/shared/styles/themes';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 7_000;
/** Clears the tab bar and a sticky footer's button. */
const BOTTOM_BAR_CLEARANCE = 72;

export function showSnackbar(text: string, action?: SnackbarAction): void {
  const {isDark, colors} = UnistylesRuntime.getTheme();
  const inverseTheme = isDark ? lightTheme : darkTheme;
  // The snackbar stands at the bottom of the window, where the keyboard would cover it.
  Keyboard.dismiss();
  Snackbar.show({
    text,
    numberOfLines: 4,
    // iOS measures marginBottom from the window's edge; Android adds the system inset itself.
    marginBottom:
      BOTTOM_BAR_CLEARANCE +
      (Platform.OS === 'ios' ? UnistylesRuntime.insets.bottom : 0),
    duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    backgroundColor: colors.inverseSurface,
    textColor: colors.onInverseSurface,
    action: action && {
      text: action.label,
      textColor: inverseTheme.colors.primaryText,
      onPress: action.onPress,
    },
  });
  // Android's snackbar announces itself.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmationRequest): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        {text: cancelLabel, style: 'cancel', onPress: () => resolve(false)},
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      {cancelable: true, onDismiss: () => resolve(false)},
    );
  });
}
