import {copyFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {
  BACKEND_DIRECTORY,
  writeBundleManifest,
} from '../../backend/scripts/bundleOptions';
import {
  getPorts,
  LOOPBACK_HOST,
  type EnvironmentName,
  type Ports,
} from '../environments';
import {createBackendSecrets, createBackendSettings} from './backendVariables';

/** Every host is loopback: Node's inspector, which runs any code, listens on the host of `functions`. */
function createFirebaseConfig(ports: Ports): object {
  return {
    functions: {source: 'functions', runtime: 'nodejs22'},
    firestore: {rules: 'firestore.rules'},
    emulators: {
      auth: {host: LOOPBACK_HOST, port: ports.auth},
      functions: {host: LOOPBACK_HOST, port: ports.functions},
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      hub: {host: LOOPBACK_HOST, port: ports.hub},
      logging: {host: LOOPBACK_HOST, port: ports.logging},
      eventarc: {host: LOOPBACK_HOST, port: ports.eventarc},
      tasks: {host: LOOPBACK_HOST, port: ports.tasks},
      ui: {enabled: false},
      // Each handler test has its own project id.
      singleProjectMode: false,
    },
  };
}

function formatEnvironmentFile(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

/** Generates a Firebase project directory for the emulators, apart from the deployed `backend/dist`. */
export async function writeEmulatorProject(
  environmentName: EnvironmentName,
  host: string,
): Promise<{configPath: string; functionsDirectory: string}> {
  const ports = getPorts(environmentName);
  // The Functions emulator does not watch a path with a segment that starts with a dot.
  const projectDirectory = path.join(__dirname, 'dist', environmentName);
  const functionsDirectory = path.join(projectDirectory, 'functions');
  const configPath = path.join(projectDirectory, 'firebase.json');

  await writeBundleManifest(functionsDirectory);
  await writeFile(
    path.join(functionsDirectory, '.env'),
    formatEnvironmentFile(createBackendSettings(host, ports)),
  );
  await writeFile(
    path.join(functionsDirectory, '.secret.local'),
    formatEnvironmentFile(createBackendSecrets(ports)),
  );
  await writeFile(
    configPath,
    JSON.stringify(createFirebaseConfig(ports), null, 2),
  );
  await copyFile(
    path.join(BACKEND_DIRECTORY, 'firestore.rules'),
    path.join(projectDirectory, 'firestore.rules'),
  );
  return {configPath, functionsDirectory};
}
