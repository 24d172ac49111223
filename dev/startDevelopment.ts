// Usage, as the command of runWithEmulators.ts: startDevelopment.ts preview|phone
import concurrently, {type ConcurrentlyCommandInput} from 'concurrently';
import {seedEmulators} from './demo/seedEmulators';
import {
  getActiveEnvironment,
  type ActiveEnvironment,
} from './emulators/activeEnvironment';
import {forwardPort} from './emulators/forwardPort';
import {LOOPBACK_HOST} from './environments';
import {TEST_LOGINS} from './testLogins';

const LABEL_WIDTH = 20;

interface AppServer {
  label: string;
  url: string;
  command: ConcurrentlyCommandInput;
}

function createAppServer(
  target: string | undefined,
  {host, ports}: ActiveEnvironment,
): AppServer {
  switch (target) {
    case 'preview':
      return {
        label: 'App preview',
        // Passkeys need a host name.
        url: `http://localhost:${ports.preview}`,
        command: {
          name: 'app',
          command: `expo start dev/preview --web --localhost --port ${ports.preview}`,
          env: {BROWSER: 'none'},
        },
      };
    case 'phone':
      return {
        label: 'Development build',
        url: `http://${host}:${ports.preview}`,
        command: {
          name: 'app',
          command: `expo start dev/phone --dev-client --scheme zuckerl --port ${ports.preview}`,
          env: {REACT_NATIVE_PACKAGER_HOSTNAME: host},
        },
      };
    default:
      throw new Error(
        `the target must be preview or phone, but is ${String(target)}`,
      );
  }
}

function printSection(
  title: string,
  rows: [label: string, value: string][],
): void {
  const lines = rows.map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`,
  );
  console.log(['', title, ...lines].join('\n'));
}

function printSummary(
  appServer: AppServer,
  {host, ports}: ActiveEnvironment,
): void {
  printSection('Zuckerl is running. Ctrl-C stops everything.', [
    [appServer.label, appServer.url],
    ['Back office', `http://${host}:${ports.backoffice}`],
    ['Mail inbox', `http://${LOOPBACK_HOST}:${ports.inbox}`],
  ]);
  printSection(
    'Test logins',
    Object.entries(TEST_LOGINS).map(([role, {email, password}]) => [
      role,
      `${email} / ${password}`,
    ]),
  );
}

async function startDevelopment(): Promise<void> {
  const environment = getActiveEnvironment();
  const appServer = createAppServer(process.argv[2], environment);
  const {host, ports} = environment;
  if (host !== LOOPBACK_HOST) {
    await forwardPort({host, port: ports.auth}, ports.auth);
    await forwardPort({host, port: ports.functions}, ports.functions);
  }
  const {commands, result} = concurrently(
    [
      {
        name: 'stand-ins',
        command: 'tsx dev/standInServer/startStandInServer.ts',
      },
      {name: 'back office', command: 'vite dev/backoffice'},
      appServer.command,
    ],
    {killOthersOn: ['success', 'failure'], prefixColors: ['auto']},
  );

  console.log('Loading the demo data…');
  seedEmulators(environment).then(
    () => printSummary(appServer, environment),
    (error: unknown) => {
      console.error('Loading the demo data failed:', error);
      process.exitCode = 1;
      commands.forEach(command => command.kill());
    },
  );

  // concurrently has already logged which command failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
  // Also ends a load of the demo data that is still running.
  process.exit();
}

void startDevelopment();
