import {deleteApp, initializeApp} from 'firebase-admin/app';
import {createServerEnvironment} from '../../backend/src/core/serverEnvironment';
import type {ActiveEnvironment} from '../emulators/activeEnvironment';
import {
  createBackendSecrets,
  createBackendSettings,
} from '../emulators/backendVariables';
import {createEmulatorClient} from '../emulators/emulatorClient';
import {DEMO_PROJECT_ID, LOOPBACK_HOST} from '../environments';
import {TEST_LOGINS} from '../testLogins';
import {loadDemoData} from './loadDemoData';

/** Loads the demo data and the test logins into running emulators that do not have them yet. */
export async function seedEmulators({
  host,
  ports,
}: ActiveEnvironment): Promise<void> {
  // The Admin SDK takes the emulator addresses only from the environment.
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;

  const editor = await createEmulatorClient(host, ports).createAccount({
    ...TEST_LOGINS.editor,
    role: 'editor',
  });
  const app = initializeApp({projectId: DEMO_PROJECT_ID}, 'demo-data');
  const environment = createServerEnvironment(app, {
    ...createBackendSettings(host, ports),
    ...createBackendSecrets(ports),
  });
  try {
    await loadDemoData(
      environment,
      editor,
      `http://${host}:${ports.standIns}/covers`,
    );
  } finally {
    await deleteApp(app);
  }
}
