// Usage: runWithEmulators.ts [--phone] [--entry <backend entry>] <environment name> <shell command>
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';
import {context as createBuildContext} from 'esbuild';
import {createBundleOptions} from '../../backend/scripts/bundleOptions';
import {
  DEMO_PROJECT_ID,
  getPorts,
  LOOPBACK_HOST,
  parseEnvironmentName,
} from '../environments';
import {writeEmulatorProject} from './emulatorProject';
import {parsePhoneHost} from './phoneHost';

/** firebase-functions logs this for every call and has no log level setting. */
const CALL_LOG_MESSAGE = 'Callable request verification passed';

function printOutputLine(line: string): void {
  if (!line.includes(CALL_LOG_MESSAGE)) {
    console.log(line);
  }
}

async function runWithEmulators(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      phone: {type: 'boolean', default: false},
      entry: {type: 'string', default: path.join(__dirname, 'backendEntry.ts')},
    },
  });
  const environmentName = parseEnvironmentName(positionals[0]);
  const host = values.phone
    ? parsePhoneHost(process.env.DEV_HOST)
    : LOOPBACK_HOST;
  const {configPath, functionsDirectory} = await writeEmulatorProject(
    environmentName,
    host,
  );

  const bundler = await createBuildContext(
    createBundleOptions(functionsDirectory, values.entry),
  );
  await bundler.rebuild();
  if (environmentName === 'development') {
    await bundler.watch();
  }

  const firebaseArguments = [
    'emulators:exec',
    `--config=${configPath}`,
    `--project=${DEMO_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    // Runs all functions in one process instead of one process for each.
    `--inspect-functions=${getPorts(environmentName).inspector}`,
    '--log-verbosity=QUIET',
    positionals.slice(1).join(' '),
  ];
  const firebaseProcess = spawn('firebase', firebaseArguments, {
    stdio: ['inherit', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // Stops Google's auth library from probing for a cloud metadata server.
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The back office's Vite config imports a TypeScript module, which Vite warns about.
      VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
      EXPO_PUBLIC_DEV_ENVIRONMENT: environmentName,
      EXPO_PUBLIC_DEV_HOST: host,
    },
  });
  createInterface({input: firebaseProcess.stdout}).on('line', printOutputLine);
  // Ctrl-C reaches the Firebase CLI through the process group; this process waits for its shutdown.
  process.on('SIGINT', () => undefined);
  const [exitCode] = (await once(firebaseProcess, 'exit')) as [number | null];
  await bundler.dispose();
  process.exitCode = exitCode ?? 1;
}

runWithEmulators().catch(({syscall, message}: NodeJS.ErrnoException) => {
  console.error(
    syscall === 'spawn firebase'
      ? `the Firebase CLI must be installed and on PATH (${message})`
      : message,
  );
  // The bundler's watcher would keep the process running.
  process.exit(1);
});
