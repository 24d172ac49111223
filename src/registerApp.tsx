import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import type {AppServices} from '@/shared/services/appServices';
import {App} from './App';

/** Starts the app with an entry point's services. The splash screen stays until the first screen is ready. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
