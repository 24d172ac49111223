import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';

/** Makes the status bar's text white while its screen is focused. Inactive screens stay mounted. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
