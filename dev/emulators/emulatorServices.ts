import {FUNCTIONS_REGION} from '@zuckerl/contracts';
import {initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {
  createFirebaseServices,
  type FirebaseServices,
} from '@/native/firebaseServices';
import {DEMO_PROJECT_ID, type Ports} from '../environments';

/** The app's real Firebase services, connected to the emulators. */
export function createEmulatorServices(
  {host, ports}: {host: string; ports: Ports},
  persistence: Persistence,
): FirebaseServices {
  const firebaseApp = initializeApp({
    projectId: DEMO_PROJECT_ID,
    apiKey: 'demo',
  });
  const auth = initializeAuth(firebaseApp, {persistence});
  const functions = getFunctions(firebaseApp, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, host, ports.functions);
  return createFirebaseServices(auth, functions);
}
