import {UnistylesRuntime} from 'react-native-unistyles';
import type {SnackbarAction} from '@/shared/services/appServices';

const SNACKBAR_ID = 'snackbar';
const DURATION_MS = 6_000;

export function showBrowserSnackbar(
  text: string,
  action?: SnackbarAction,
): void {
  const {colors} = UnistylesRuntime.getTheme();
  const snackbar = Object.assign(document.createElement('div'), {
    id: SNACKBAR_ID,
    role: 'status',
    textContent: text,
  });
  snackbar.style.cssText = `position:fixed;inset:auto 12px calc(80px + env(safe-area-inset-bottom));display:flex;justify-content:space-between;gap:16px;padding:14px 16px;border-radius:12px;font:14px/20px Roboto,system-ui;background:${colors.inverseSurface};color:${colors.onInverseSurface}`;

  if (action) {
    const button = Object.assign(document.createElement('button'), {
      textContent: action.label,
    });
    button.style.cssText = 'all:unset;font-weight:700;cursor:pointer';
    button.addEventListener('click', () => {
      snackbar.remove();
      action.onPress();
    });
    snackbar.append(button);
  } else {
    snackbar.style.pointerEvents = 'none';
  }

  document.getElementById(SNACKBAR_ID)?.remove();
  document.body.append(snackbar);
  setTimeout(() => snackbar.remove(), DURATION_MS);
}
