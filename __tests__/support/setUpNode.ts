import {LOOPBACK_HOST} from '../../dev/environments';
import {TEST_PORTS} from './testPorts';

// Keeps the Admin SDK on the test emulators, also when Jest is started on its own.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${TEST_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${TEST_PORTS.auth}`;
