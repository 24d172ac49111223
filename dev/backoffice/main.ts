import {connectAuthEmulator} from 'firebase/auth';
import {connectFunctionsEmulator} from 'firebase/functions';
import {renderBackoffice} from '../../backoffice/src/renderBackoffice';
import {createFirebaseServices} from '../../backoffice/src/shared/api/firebaseServices';
import {DEMO_PROJECT_ID, type Ports} from '../environments';

/** Defined by vite.config.mts. */
declare const EMULATOR_ADDRESS: {host: string; ports: Ports};

const {host, ports} = EMULATOR_ADDRESS;
const services = createFirebaseServices({
  apiKey: 'demo',
  projectId: DEMO_PROJECT_ID,
});
connectAuthEmulator(services.auth, `http://${host}:${ports.auth}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(services.functions, host, ports.functions);

renderBackoffice(services);
